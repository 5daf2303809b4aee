import { subMinutes } from 'date-fns/subMinutes';
import { builtInScripts } from '../../../server/src/core/database/migrations/0007_builtInScripts';
import type { ScriptOperation } from '../../../server/src/fleet/operations';
import { buildServices } from '../catalog/services';
import type { FleetState } from '../FleetState';
import { pickInteger } from '../noise';
import { endFault, type SimulatedDevice } from '../SimulatedDevice';
import { describeLargestDirectories } from './diagnostics';
import type { OperationPlan } from './OperationPlan';

function describeRecentErrors(device: SimulatedDevice, now: Date): string[] {
  const timestamp = subMinutes(now, 12).toISOString().slice(0, 19);
  const errors = buildServices(device)
    .filter(({ state, startType }) => state === 'stopped' && startType === 'Automatic')
    .map(({ name, displayName }) => `${timestamp}  Service ${displayName ?? name} stopped unexpectedly.`);
  return errors.length > 0 ? errors : ['No errors were logged.'];
}

/** Undefined unless the source is that of a script that comes with the server. */
export function planBuiltInScript(
  state: FleetState,
  device: SimulatedDevice,
  { source, parameters }: ScriptOperation,
): OperationPlan | undefined {
  const script = builtInScripts.find(({ sourceByShell }) => Object.values(sourceByShell).includes(source));
  if (!script) return undefined;
  switch (script.key) {
    case 'largestDirectories':
      return { lines: describeLargestDirectories(device, parameters.FOLDER), exitCode: 0 };
    case 'recentErrors':
      return { lines: describeRecentErrors(device, state.clock.getTime()), exitCode: 0 };
    case 'clearTempFiles':
      return {
        lines: [
          `Deleting temporary files older than ${parameters.MIN_AGE_DAYS} days...`,
          `Files deleted: ${pickInteger(device.seed, 'temporaryFiles', 800, 9000)}`,
        ],
        exitCode: 0,
        applyEffect: () => endFault(device, 'disk', state.clock.getTime()),
      };
    case 'clearPrintQueue':
      return {
        lines: [
          device.platform === 'windows'
            ? 'Cleared the print queue and started the Print Spooler.'
            : 'Cleared the print queue.',
        ],
        exitCode: 0,
        applyEffect: () => state.setServiceState(device.id, 'Spooler', 'running'),
      };
  }
}
