import {
  actionDefinitions,
  actionInvocationSchema,
  actionTimeoutSeconds,
  ApiError,
  defineVariables,
  formatActionLabel,
  listShellPlatforms,
  type ActionDefinition,
  type ActionInput,
  type ActionInvocation,
} from '@handrail/contract';
import { z } from 'zod';
import { assertPermission, type Actor } from '../../core/access/Actor';
import type { Database } from '../../core/database/database';
import { selectRecord } from '../../core/database/recordQuery';
import { parseInput } from '../../core/http/parseInput';
import type { FleetOperation } from '../../fleet/operations';

/** Everything about a job that does not depend on its device. Equal `parameters` make a duplicate. */
export interface ActionPlan extends ActionInput, Pick<ActionDefinition, 'label' | 'supportedOs'> {
  operation: FleetOperation;
  timeoutSeconds: number;
}

const serviceCommands = { startService: 'start', stopService: 'stop', restartService: 'restart' } as const;

/** Throws 403 unless the actor's role has the action, and 400 for parameters that do not fit it. */
export async function planAction(database: Database, actor: Actor, input: ActionInput): Promise<ActionPlan> {
  assertPermission(actor, `device.action.${input.actionKey}`);
  const invocation = parseInput(actionInvocationSchema, input);
  const { actionKey, parameters } = invocation;
  const plan = {
    ...invocation,
    label: formatActionLabel(invocation),
    supportedOs: actionDefinitions[actionKey].supportedOs,
    timeoutSeconds: actionTimeoutSeconds,
  };

  switch (actionKey) {
    case 'runScript':
      return planScript(database, parameters);
    case 'runCommand':
      return {
        ...plan,
        supportedOs: listShellPlatforms(parameters.shell),
        operation: { type: 'script', shell: parameters.shell, source: parameters.command, parameters: {} },
      };
    case 'startService':
    case 'stopService':
    case 'restartService':
      return {
        ...plan,
        operation: { type: 'controlService', command: serviceCommands[actionKey], ...parameters },
      };
    case 'endProcess':
      return { ...plan, operation: { type: actionKey, ...parameters } };
    default:
      return { ...plan, operation: { type: actionKey } };
  }
}

async function planScript(
  database: Database,
  parameters: Extract<ActionInvocation, { actionKey: 'runScript' }>['parameters'],
): Promise<ActionPlan> {
  const script = await selectRecord(database.selectFrom('scripts').selectAll(), parameters.scriptId);
  if (script.version !== parameters.scriptVersion) {
    throw new ApiError(409, 'staleVersion', 'This script has just been edited. Check it before you confirm.');
  }
  // Nested as in the request, so that an error names the field's whole path.
  const schema = z.object({
    parameters: z.object({ variables: defineVariables(script.parameters).prefault({}) }),
  });
  const { variables } = parseInput(schema, { parameters }).parameters;
  return {
    actionKey: 'runScript',
    parameters: { ...parameters, variables },
    label: script.name,
    supportedOs: script.supportedOs,
    timeoutSeconds: script.timeoutSeconds,
    operation: { type: 'script', shell: script.shell, source: script.source, parameters: variables },
  };
}
