import { z } from 'zod';
import type { DeviceRight } from '../core/deviceRights';
import type { EndpointTable } from '../core/endpoint';
import { idSchema } from '../core/fields';
import { definePage } from '../core/paging';
import { platforms, shells, type Platform } from '../core/platforms';
import { jobDetailSchema } from './jobs';
import { defineSource, maxScriptParameterCount, variableNameSchema, variableValueSchema } from './scripts';

/** In menu order. Each needs the permission `device.action.<key>`. */
export const actionKeys = [
  'runScript',
  'runCommand',
  'diagnoseNetwork',
  'diagnoseDisk',
  'flushDns',
  'refreshInventory',
  'wake',
  'reboot',
  'shutdown',
  'startService',
  'stopService',
  'restartService',
  'endProcess',
] as const;
export type ActionKey = (typeof actionKeys)[number];

export interface ActionDefinition {
  label: string;
  supportedOs: readonly (Platform | 'unknown')[];
  destructive: boolean;
  right: DeviceRight;
  requiredState: 'online' | 'offline';
  /** What the person who is signed in to the device will lose. */
  consequence: string | null;
}

const defaults = {
  supportedOs: platforms,
  destructive: false,
  requiredState: 'online',
  consequence: null,
} as const;
const anyOs = [...platforms, 'unknown'] as const;

export const actionDefinitions: Record<ActionKey, ActionDefinition> = {
  // The chosen script has its own systems, and is destructive or not.
  runScript: { ...defaults, label: 'Run script', right: 'runCommands' },
  runCommand: {
    ...defaults,
    label: 'Run command',
    right: 'runCommands',
    destructive: true,
    consequence: "The command runs with full system rights, and what it changes can't be undone from here.",
  },
  diagnoseNetwork: { ...defaults, label: 'Network diagnostic', right: 'inspect' },
  diagnoseDisk: { ...defaults, label: 'Disk diagnostic', right: 'inspect' },
  flushDns: { ...defaults, label: 'Flush DNS', right: 'control' },
  refreshInventory: { ...defaults, label: 'Refresh inventory', right: 'readInventory', supportedOs: anyOs },
  wake: { ...defaults, label: 'Wake', right: 'wake', supportedOs: anyOs, requiredState: 'offline' },
  reboot: {
    ...defaults,
    label: 'Reboot',
    right: 'power',
    destructive: true,
    consequence: 'Anyone signed in is signed out and loses unsaved work.',
  },
  shutdown: {
    ...defaults,
    label: 'Shut down',
    right: 'power',
    destructive: true,
    consequence:
      'Anyone signed in loses unsaved work. Someone may have to switch the device back on by hand.',
  },
  startService: { ...defaults, label: 'Start service', right: 'control' },
  stopService: {
    ...defaults,
    label: 'Stop service',
    right: 'control',
    destructive: true,
    consequence: 'Whatever depends on this service stops working until it is started again.',
  },
  restartService: {
    ...defaults,
    label: 'Restart service',
    right: 'control',
    destructive: true,
    consequence: 'Whatever depends on this service is interrupted while it restarts.',
  },
  endProcess: {
    ...defaults,
    label: 'End process',
    right: 'control',
    destructive: true,
    consequence: 'Unsaved work in this program is lost.',
  },
};

export const maxCommandLength = 8000;
/** The time limit of every action but a script, which has its own. */
export const actionTimeoutSeconds = 600;

const targetNameSchema = z.string().min(1).max(256);

/** `service` and `launchctl` build a file's path from the name, and `service` reads a leading "-" as an option. */
export const serviceNameSchema = targetNameSchema.regex(/^[^/-][^/]*$/, 'Not the name of a service');

const serviceParametersSchema = z.object({ serviceName: serviceNameSchema });
const processParametersSchema = z.object({ pid: z.uint32().min(1), processName: targetNameSchema });

/** Counts the keys first, because zod would otherwise report every wrong entry of a huge record. */
const variablesSchema = z.preprocess(
  (variables: Record<string, string>, context) => {
    if (Object.keys(variables ?? {}).length > maxScriptParameterCount) {
      context.addIssue(`Use at most ${maxScriptParameterCount} values`);
    }
    return variables;
  },
  z.record(variableNameSchema, variableValueSchema),
);

const scriptParametersSchema = z.object({
  scriptId: idSchema,
  /** The version that the person confirmed. Any other is refused with 409. */
  scriptVersion: z.int32(),
  variables: variablesSchema.optional(),
});
export const commandParametersSchema = z.object({
  shell: z.enum(shells),
  command: defineSource(maxCommandLength),
});

const serviceActionKeys = ['startService', 'stopService', 'restartService'] as const;

/** An action with the parameters that its key requires. */
export const actionInvocationSchema = z.discriminatedUnion('actionKey', [
  z.object({ actionKey: z.literal('runScript'), parameters: scriptParametersSchema }),
  z.object({ actionKey: z.literal('runCommand'), parameters: commandParametersSchema }),
  z.object({ actionKey: z.literal('endProcess'), parameters: processParametersSchema }),
  z.object({ actionKey: z.enum(serviceActionKeys), parameters: serviceParametersSchema }),
  z.object({
    actionKey: z.enum(actionKeys).exclude(['runScript', 'runCommand', 'endProcess', ...serviceActionKeys]),
    parameters: z.object({}),
  }),
]);
export type ActionInvocation = z.output<typeof actionInvocationSchema>;

/** An invocation as one object, which an endpoint's input must be. The server then narrows it by key. */
export const actionInputSchema = z.object({
  actionKey: z.enum(actionKeys),
  parameters: z
    .object({
      ...scriptParametersSchema.shape,
      ...commandParametersSchema.shape,
      ...processParametersSchema.shape,
      ...serviceParametersSchema.shape,
    })
    .partial()
    .default({}),
});
export type ActionInput = z.output<typeof actionInputSchema>;

/** "Restart service Spooler". Never command text, because everyone who sees the device sees the label. */
export function formatActionLabel({ actionKey, parameters }: ActionInput): string {
  const { label } = actionDefinitions[actionKey];
  const targetName = parameters.serviceName ?? parameters.processName;
  return targetName ? `${label} ${targetName}` : label;
}

const deviceActionSchema = z.object({
  key: z.string(),
  label: z.string(),
  supportedOs: z.array(z.string()).readonly(),
  destructive: z.boolean(),
  /** Why the action cannot run now, such as "The device is offline". */
  unavailableReason: z.string().nullable().default(null),
});
export type DeviceAction = z.output<typeof deviceActionSchema>;

export const actionEndpoints = {
  listDeviceActions: {
    method: 'GET',
    path: '/devices/:id/actions',
    summary: "The actions that the caller's role and rights permit on a device",
    permission: 'signedIn',
    input: z.object({ id: idSchema }),
    response: definePage(deviceActionSchema),
  },
  runAction: {
    method: 'POST',
    path: '/devices/:id/actions',
    summary:
      'Queue a job. Needs the permission `device.action.<actionKey>`; a duplicate is refused with 409.',
    permission: 'signedIn',
    input: actionInputSchema.extend({ id: idSchema }),
    response: jobDetailSchema,
    creates: true,
  },
} as const satisfies EndpointTable;
