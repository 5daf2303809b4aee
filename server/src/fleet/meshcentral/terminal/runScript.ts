import { shellsByPlatform, type Platform } from '@handrail/contract';
import { retry } from 'es-toolkit';
import { FleetError } from '../../FleetError';
import type { OperationObserver } from '../../operations';
import type { ControlClient } from '../control/ControlClient';
import { isDisconnectEvent, parseEvent, type ControlMessage } from '../control/messages';
import { readOnlineNode } from '../readNode';
import { openRelay } from './openRelay';
import { createPosixProtocol } from './posixProtocol';
import { ScriptSession } from './ScriptSession';
import type { Script } from './TerminalProtocol';
import { createWindowsProtocol } from './windowsProtocol';

const environmentVariableName = /^[A-Za-z_]\w*$/;

interface Target {
  deviceId: string;
  platform: Platform;
}

/** Runs `script` over the terminal relay and resolves to its exit code. */
export async function runScript(
  client: ControlClient,
  { deviceId, platform }: Target,
  script: Script,
  observer: OperationObserver,
): Promise<number> {
  assertRunnable(script, platform);
  observer.signal.throwIfAborted();
  const protocol =
    platform === 'windows' ? createWindowsProtocol(script) : createPosixProtocol(script, platform);
  const connection = await client.connect();
  const socket = await openRelay(client, deviceId);
  const session = new ScriptSession(socket, protocol, observer);

  const listeners = new AbortController();
  for (const signal of [observer.signal, client.closeSignal]) {
    if (signal.aborted) session.abort(signal.reason);
    signal.addEventListener('abort', () => session.abort(signal.reason), { signal: listeners.signal });
  }
  // When a device loses power, MeshCentral can leave its relay open.
  const closeOnDisconnect = (message: ControlMessage): void => {
    if (isDisconnectEvent(parseEvent(message), deviceId)) socket.close();
  };
  connection.on('message', closeOnDisconnect);
  const outcome = await session.completion;
  connection.off('message', closeOnDisconnect);
  listeners.abort();

  if (outcome.type === 'exited') return outcome.exitCode;
  if (outcome.type === 'failed') throw outcome.error;
  // Rejects with the more specific error when MeshCentral or the device is gone.
  await readOnlineNode(client, deviceId);
  throw outcome.hasStarted
    ? new FleetError('deviceOffline', 'The terminal closed before the script exited')
    : new FleetError('unsupported', 'The terminal closed before the script started');
}

/**
 * Before Windows 10 1809 and Server 2019, the agent opens one terminal at a time. This retries `runScript` while
 * that terminal is in use, unless each attempt would prompt the device's user.
 */
export function runScriptWhenAvailable(
  client: ControlClient,
  target: Target,
  script: Script,
  observer: OperationObserver,
): Promise<number> {
  let hasPrompted = false;
  const onConsentRequest = (): void => {
    hasPrompted = true;
    observer.onConsentRequest();
  };
  return retry(() => runScript(client, target, script, { ...observer, onConsentRequest }), {
    delay: (attemptIndex) => Math.min(250 * 2 ** attemptIndex, 5000),
    shouldRetry: (error) => !hasPrompted && isTerminalInUseError(error),
  });
}

/** The agent refuses before its shell exists, so nothing has run. */
function isTerminalInUseError(error: unknown): boolean {
  return error instanceof FleetError && error.message.includes('Concurrent terminal sessions');
}

function assertRunnable(script: Script, platform: Platform): void {
  if (!shellsByPlatform[platform].includes(script.shell)) {
    throw new FleetError('unsupported', `The shell "${script.shell}" is not available on ${platform}`);
  }
  for (const [name, value] of Object.entries(script.parameters)) {
    if (!environmentVariableName.test(name) || value.includes('\0')) {
      throw new FleetError(
        'unsupported',
        `The parameter "${name}" cannot be passed as an environment variable`,
      );
    }
  }
}
