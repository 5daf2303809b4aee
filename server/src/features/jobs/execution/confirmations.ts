import { setTimeout as delay } from 'node:timers/promises';
import { millisecondsInMinute } from 'date-fns/constants';
import { clamp } from 'es-toolkit';
import type { Clock } from '../../../core/services';
import type { Fleet } from '../../../fleet/Fleet';
import { FleetError } from '../../../fleet/FleetError';
import type { FleetOperation } from '../../../fleet/operations';

/** Linux computes its boot time from its uptime, so the value moves a little without a reboot. */
const bootTimeToleranceMs = 10_000;

interface Observation {
  isConfirmed: boolean;
  /** A sentence for the app's users. */
  description: string;
}

/** How to observe an operation's effect, because exit code 0 only says that the request was accepted. */
export interface Confirmation {
  waitingDetail: string;
  timeoutMs: number;
  /** The operation may end the device's connection before its exit code arrives. */
  expectsDisconnect?: true;
  observeEffect(): Promise<Observation>;
}

function createObservation(isConfirmed: boolean, confirmed: string, unconfirmed: string): Observation {
  return { isConfirmed, description: isConfirmed ? confirmed : unconfirmed };
}

/** Called before the operation is sent. Null when the exit code is the whole result. */
export async function prepareConfirmation(
  fleet: Fleet,
  fleetId: string,
  operation: FleetOperation,
): Promise<Confirmation | null> {
  switch (operation.type) {
    case 'reboot':
      return prepareRebootConfirmation(fleet, fleetId);
    case 'shutdown':
      return createShutdownConfirmation(fleet, fleetId);
    case 'wake':
      return {
        waitingDetail: 'Waiting for the device to come online',
        timeoutMs: 5 * millisecondsInMinute,
        observeEffect: async () =>
          createObservation(
            (await fleet.readDevice(fleetId))?.online === true,
            'The device is online.',
            "The device didn't come online.",
          ),
      };
    case 'controlService':
      return {
        waitingDetail: "Reading the service's state back",
        timeoutMs: millisecondsInMinute / 2,
        async observeEffect() {
          const state = await fleet.readServiceState(fleetId, operation.serviceName);
          const isConfirmed = state === (operation.command === 'stop' ? 'stopped' : 'running');
          const description =
            state === 'unknown'
              ? "Unconfirmed. The service's state couldn't be read."
              : `The service is ${state}.`;
          return { isConfirmed, description };
        },
      };
    case 'endProcess':
      return {
        waitingDetail: 'Checking that the process is gone',
        timeoutMs: millisecondsInMinute / 2,
        async observeEffect() {
          const processes = await fleet.readProcesses(fleetId);
          const isRunning = processes.some(
            ({ pid, name }) => pid === operation.pid && name === operation.processName,
          );
          return createObservation(!isRunning, 'The process is gone.', 'The process is still running.');
        },
      };
    default:
      return null;
  }
}

/** Every device is offline just after the fleet server restarts, so only a change between two reads counts. */
function createShutdownConfirmation(fleet: Fleet, fleetId: string): Confirmation {
  let isKnownOnline = true;
  return {
    waitingDetail: 'Waiting for the device to go offline',
    timeoutMs: 15 * millisecondsInMinute,
    expectsDisconnect: true,
    async observeEffect() {
      const wasKnownOnline = isKnownOnline;
      // Stays false when the read rejects.
      isKnownOnline = false;
      const device = await fleet.readDevice(fleetId);
      isKnownOnline = device?.online === true;
      if (isKnownOnline) return { isConfirmed: false, description: 'The device is still online.' };
      return createObservation(
        wasKnownOnline && device !== null,
        'The device has gone offline.',
        "Unconfirmed. The device wasn't seen going offline.",
      );
    },
  };
}

async function prepareRebootConfirmation(fleet: Fleet, fleetId: string): Promise<Confirmation> {
  const previousBootedAt = (await fleet.readDevice(fleetId))?.bootedAt;
  return {
    waitingDetail: 'Waiting for the device to come back',
    // Windows installs pending updates during a restart.
    timeoutMs: 30 * millisecondsInMinute,
    expectsDisconnect: true,
    async observeEffect() {
      const device = await fleet.readDevice(fleetId);
      if (!device?.online) return { isConfirmed: false, description: "The device hasn't come back online." };
      if (!device.bootedAt || !previousBootedAt) {
        return { isConfirmed: false, description: "Unconfirmed. The device's boot time couldn't be read." };
      }
      return createObservation(
        device.bootedAt.getTime() - previousBootedAt.getTime() > bootTimeToleranceMs,
        'The device is back online with a new boot time.',
        "The device didn't restart: its boot time is unchanged.",
      );
    },
  };
}

/** Polls until the effect is observed or the confirmation times out, and returns the last observation. */
export async function waitForEffect(
  confirmation: Confirmation,
  clock: Clock,
  signal: AbortSignal,
): Promise<Observation> {
  const startedAtMs = clock.getTime().getTime();
  for (;;) {
    const elapsedMs = clock.getTime().getTime() - startedAtMs;
    const observation = await confirmation.observeEffect().catch((error: unknown) => {
      if (!(error instanceof FleetError)) throw error;
      return { isConfirmed: false, description: "Unconfirmed. The device's state couldn't be read." };
    });
    if (observation.isConfirmed || elapsedMs >= confirmation.timeoutMs) return observation;
    // The interval grows, so that hundreds of slow reboots put little load on the fleet server.
    await delay(clamp(elapsedMs / 10, 250, 10_000), undefined, { signal });
  }
}
