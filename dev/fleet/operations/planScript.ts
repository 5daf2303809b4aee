import type { ScriptOperation } from '../../../server/src/fleet/operations';
import type { FleetState } from '../FleetState';
import type { SimulatedDevice } from '../SimulatedDevice';
import { describeDisks, describeNetwork } from './diagnostics';
import type { OperationPlan } from './OperationPlan';

/** Nothing is executed. A few well-known commands are recognized, and the others are ignored. */
export function planScript(
  state: FleetState,
  device: SimulatedDevice,
  script: ScriptOperation,
): OperationPlan {
  const expandArgument = (argument: string): string =>
    argument
      .replace(/^(["'])(.*)\1$/, '$2')
      .replace(/\$(?:env:)?(\w+)/g, (_, name: string) => script.parameters[name] ?? '');

  function simulateCommand(command: string, argument: string): string[] {
    switch (command.toLowerCase()) {
      case 'echo':
      case 'write-host':
      case 'write-output':
        return [expandArgument(argument)];
      case 'hostname':
        return [device.name];
      case 'whoami':
        return [device.platform === 'windows' ? 'nt authority\\system' : 'root'];
      case 'df':
      case 'get-volume':
        return describeDisks(device, state.clock.getTime());
      case 'ifconfig':
      case 'ipconfig':
      case 'ping':
        return describeNetwork(device);
      default:
        return [];
    }
  }

  const lines: string[] = [];
  let exitCode = 0;
  for (const statement of script.source.split(/[\n;]/)) {
    const [command = '', ...words] = statement.trim().split(' ');
    if (command === 'exit') {
      exitCode = Number(words[0]) || 0;
      break;
    }
    lines.push(...simulateCommand(command, words.join(' ')));
  }

  return {
    lines: lines.length > 0 ? lines : [`Simulated ${script.shell} script finished on ${device.name}.`],
    exitCode,
  };
}
