import type { EndpointInput, EndpointName, EndpointResponse } from '@handrail/contract';
import type { Ports } from '../ports/Ports';
import { isUnauthenticated, sendRequest } from './sendRequest';
import { readPollItem } from './storage/pollItem';
import { wipeSession } from './storage/wipeSession';

/**
 * Calls an endpoint with the poll token, which needs no unlocking. Resolves to null when there is no session,
 * or when it ended before the response arrived. An expired or refused session is wiped.
 */
export async function sendPollRequest<Name extends EndpointName>(
  ports: Ports,
  name: Name,
  input: EndpointInput<Name>,
): Promise<EndpointResponse<Name> | null> {
  const pollItem = await readPollItem(ports);
  if (!pollItem) return null;
  const { workspaceHost, pollToken, expiresAt } = pollItem;
  if (ports.clock.getWallTime() >= Date.parse(expiresAt)) {
    await wipeSession(ports);
    return null;
  }

  const isSessionCurrent = async (): Promise<boolean> => (await readPollItem(ports))?.pollToken === pollToken;
  try {
    const response = await sendRequest(ports, name, input, { baseUrl: workspaceHost, token: pollToken });
    return (await isSessionCurrent()) ? response : null;
  } catch (error) {
    if (!isUnauthenticated(error)) throw error;
    if (await isSessionCurrent()) await wipeSession(ports);
    return null;
  }
}
