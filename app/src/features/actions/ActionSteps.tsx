import { actionDefinitions, actionInvocationSchema, formatActionLabel } from '@handrail/contract';
import { useState, type ReactElement } from 'react';
import type { ActionRequest } from '../../navigation/actionLauncher';
import { ActionMenuSheet } from './ActionMenuSheet';
import { CommandSteps } from './CommandSteps';
import { ScriptSteps } from './ScriptSteps';
import type { ParameterStepsProps } from './steps';

interface ActionStepsProps extends Omit<ParameterStepsProps, 'initialParameters'> {
  request: ActionRequest;
}

/** Shows the sheet for whatever the request still lacks: the action, its parameters, or only the confirmation. */
export function ActionSteps({ request, ...stepsProps }: ActionStepsProps): ReactElement {
  const { deviceIds, parameters = {} } = request;
  const [actionKey, setActionKey] = useState(request.actionKey);
  if (actionKey === 'runScript') return <ScriptSteps {...stepsProps} initialParameters={parameters} />;
  if (actionKey === 'runCommand') {
    return (
      <CommandSteps
        {...stepsProps}
        initialParameters={parameters}
        draftKey={`device:${deviceIds[0]}:command`}
      />
    );
  }

  const { data: input } = actionInvocationSchema.safeParse({ actionKey, parameters });
  if (!input)
    return <ActionMenuSheet sheet={stepsProps.sheet} deviceIds={deviceIds} onSelect={setActionKey} />;
  return stepsProps.renderConfirmation({
    ...actionDefinitions[input.actionKey],
    label: formatActionLabel(input),
    input,
  });
}
