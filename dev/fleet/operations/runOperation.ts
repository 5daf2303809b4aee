import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { FleetError } from '../../../server/src/fleet/FleetError';
import type {
  FleetOperation,
  OperationObserver,
  OperationResult,
} from '../../../server/src/fleet/operations';
import type { FleetState } from '../FleetState';
import { planOperation } from './planOperation';

/** The other operations run in a terminal, for which a group can require its users' consent. */
const operationsWithoutTerminal: FleetOperation['type'][] = ['wake', 'refreshInventory'];

export async function runOperation(
  state: FleetState,
  deviceId: string,
  operation: FleetOperation,
  observer: OperationObserver,
): Promise<OperationResult> {
  const { signal } = observer;

  function assertConnected(): void {
    signal.throwIfAborted();
    state.assertReachable();
    if (operation.type !== 'wake') state.getOnlineDevice(deviceId);
  }

  // `finally` replaces Node's AbortError with `signal.reason`, which the Fleet interface promises.
  async function waitUntil(isSatisfied: () => boolean): Promise<void> {
    assertConnected();
    while (!isSatisfied()) await once(state.emitter, 'change', { signal }).finally(assertConnected);
  }

  async function* paceLines(lines: string[], lineEnding: string): AsyncIterable<string> {
    for (const line of lines) {
      await delay(state.stepMs, undefined, { signal }).finally(assertConnected);
      yield line + lineEnding;
    }
  }

  assertConnected();
  const device = state.getDevice(deviceId);
  if (state.getConsent(device) !== 'notRequired' && !operationsWithoutTerminal.includes(operation.type)) {
    observer.onConsentRequest();
    await waitUntil(() => state.getConsent(device) !== 'pending');
    if (state.getConsent(device) === 'denied') {
      throw new FleetError('consentDenied', `The user of ${device.name} denied consent`);
    }
  }

  observer.onStart();
  state.operationLog.push({ deviceId, operation });
  const plan = planOperation(state, device, operation);
  const {
    output = paceLines(plan.lines, device.platform === 'windows' ? '\r\n' : '\n'),
    exitCode = plan.exitCode,
    hasEffect = !exitCode,
    ending,
  } = state.operationOverride;

  for await (const text of output) {
    assertConnected();
    observer.onOutput(text);
  }

  if (ending === 'disconnect') throw new FleetError('deviceOffline', `Device ${device.name} disconnected`);
  let hasExited = ending === undefined;
  if (typeof ending === 'object') {
    void ending.then(() => {
      hasExited = true;
      state.emitter.emit('change');
    });
  }
  await waitUntil(() => hasExited);

  if (hasEffect) plan.applyEffect?.();
  return { exitCode };
}
