import { setTimeout as delay } from 'node:timers/promises';
import type { FleetOperation } from '../../../server/src/fleet/operations';
import { buildInventory, getMacAddress } from '../catalog/inventory';
import { buildProcesses, runawayPid } from '../catalog/processes';
import { buildServices } from '../catalog/services';
import type { FleetState } from '../FleetState';
import { endFault, type SimulatedDevice } from '../SimulatedDevice';
import { describeDisks, describeNetwork } from './diagnostics';
import type { OperationPlan } from './OperationPlan';
import { planBuiltInScript } from './planBuiltInScript';
import { planScript } from './planScript';

type OperationOfType<Type> = Extract<FleetOperation, { type: Type }>;

const shutdownStepCount = 5;
const bootStepCount = 20;

export function planOperation(
  state: FleetState,
  device: SimulatedDevice,
  operation: FleetOperation,
): OperationPlan {
  function scheduleChange(stepCount: number, applyChange: () => void): void {
    void delay(stepCount * state.stepMs, undefined, { ref: false }).then(() => {
      if (state.devices.has(device.id)) applyChange();
    });
  }

  function endRunawayProcess(): void {
    endFault(device, 'cpu', state.clock.getTime());
    endFault(device, 'ram', state.clock.getTime());
  }

  function scheduleBoot(): void {
    scheduleChange(bootStepCount, () => {
      endRunawayProcess();
      state.updateDevice(device.id, {
        online: true,
        bootedAt: state.clock.getTime(),
        serviceStates: {},
        endedPids: [],
      });
    });
  }

  function scheduleShutdown(onOffline?: () => void): void {
    scheduleChange(shutdownStepCount, () => {
      state.updateDevice(device.id, { online: false });
      onOffline?.();
    });
  }

  function planServiceControl({ command, serviceName }: OperationOfType<'controlService'>): OperationPlan {
    const service = buildServices(device).find(({ name }) => name === serviceName);
    if (!service) return { lines: [`No service is named "${serviceName}".`], exitCode: 1 };
    const verbs = { start: ['Starting'], stop: ['Stopping'], restart: ['Stopping', 'Starting'] }[command];
    return {
      lines: [...verbs.map((verb) => `${verb} ${service.displayName ?? serviceName}...`), 'Done.'],
      exitCode: 0,
      applyEffect: () =>
        state.setServiceState(device.id, serviceName, command === 'stop' ? 'stopped' : 'running'),
    };
  }

  function planEndProcess({ pid, processName }: OperationOfType<'endProcess'>): OperationPlan {
    const target = buildProcesses(device, state.clock.getTime()).find((candidate) => candidate.pid === pid);
    if (target?.name !== processName)
      return { lines: [`Process ${pid} is no longer ${processName}.`], exitCode: 1 };
    return {
      lines: [`Ending ${processName} (${pid})...`, 'Done.'],
      exitCode: 0,
      applyEffect() {
        device.endedPids = [...(device.endedPids ?? []), pid];
        if (pid === runawayPid) endRunawayProcess();
      },
    };
  }

  switch (operation.type) {
    case 'reboot':
      return {
        lines: [`Restarting ${device.name}...`, 'Stopping services...'],
        exitCode: 0,
        applyEffect: () => scheduleShutdown(scheduleBoot),
      };
    case 'shutdown':
      return {
        lines: [`Shutting down ${device.name}...`, 'Stopping services...'],
        exitCode: 0,
        applyEffect: scheduleShutdown,
      };
    case 'wake':
      return {
        lines: [`Sent a wake packet to ${getMacAddress(device)}.`],
        exitCode: null,
        applyEffect: device.online ? undefined : scheduleBoot,
      };
    case 'refreshInventory':
      return {
        lines: ['Collecting inventory...', `Received ${buildInventory(device).items.length} values.`],
        exitCode: null,
      };
    case 'flushDns':
      return { lines: ['Flushing the DNS resolver cache...', 'Done.'], exitCode: 0 };
    case 'diagnoseNetwork':
      return { lines: describeNetwork(device), exitCode: 0 };
    case 'diagnoseDisk':
      return { lines: describeDisks(device, state.clock.getTime()), exitCode: 0 };
    case 'controlService':
      return planServiceControl(operation);
    case 'endProcess':
      return planEndProcess(operation);
    case 'script':
      return planBuiltInScript(state, device, operation) ?? planScript(state, device, operation);
  }
}
