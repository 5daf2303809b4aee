import type { ServiceItem, ServiceState } from '@handrail/contract';
import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { optionalText, parseRows, requiredText, splitTabSeparatedRows } from './fields';

export type Service = Omit<ServiceItem, 'deviceId'>;

/** Transitional states such as START_PENDING are unknown. */
export const serviceStateSchema: z.ZodType<ServiceState> = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.enum(['running', 'stopped', 'unknown']))
  .catch('unknown');

/** A systemd template such as "getty@" is not a service that can be started. */
const serviceName = requiredText.refine((name) => !name.endsWith('@'));

const agentServiceSchema = z.object({
  name: serviceName,
  displayName: optionalText,
  description: optionalText,
  serviceType: optionalText,
  state: serviceStateSchema,
  status: z.object({ state: serviceStateSchema }).nullable().catch(null),
});

/** Parses the agent's own listing, which has no start types and names each systemd unit twice. */
export function parseAgentServices(rows: unknown[]): Service[] {
  const services = uniqBy(parseRows(agentServiceSchema, rows), ({ name }) => name);
  // The agent marks only running units. When it marks none, its systemctl call failed.
  const hasUnitStates = services.some(({ state }) => state === 'running');
  return services.map(({ name, displayName, description, serviceType, state, status }) => {
    const isStoppedUnit = serviceType === 'systemd' && hasUnitStates && state !== 'running';
    return {
      name,
      displayName: displayName ?? description,
      state: isStoppedUnit ? 'stopped' : (status?.state ?? state),
      startType: '',
    };
  });
}

const scriptServiceSchema = z
  .tuple([serviceName, serviceStateSchema, optionalText, optionalText])
  .transform(([name, state, startType, displayName]) => ({
    name,
    displayName,
    state,
    startType: startType ?? '',
  }));

/** Parses the output of `listServicesScripts`. */
export function parseScriptServices(output: string): Service[] {
  return uniqBy(parseRows(scriptServiceSchema, splitTabSeparatedRows(output)), ({ name }) => name);
}
