import { randomBytes } from 'node:crypto';
import type WebSocket from 'ws';
import { z } from 'zod';
import type { ControlClient } from '../control/ControlClient';
import { parseReply } from '../control/messages';
import { getBasePath, openSocket } from '../control/openSocket';

/** The agent's own shell: bash or sh, and cmd.exe on Windows. */
const terminalProtocolId = '1';
const terminalOptions = { ctrlChannel: '102938', type: 'options', cols: 240, rows: 150 };

const authCookieReplySchema = z.object({ cookie: z.string(), rcookie: z.string() });
const routedReplySchema = z.object({ result: z.literal('OK') });

/**
 * Asks the agent to join a relay and opens this side of it. Binary messages are the terminal, and text messages
 * are JSON status reports. Unlike `runcommands`, a relay is not broadcast to other MeshCentral users.
 */
export async function openRelay(client: ControlClient, deviceId: string): Promise<WebSocket> {
  const cookieReply = await client.request(
    { action: 'authcookie' },
    { isReply: ({ action }) => action === 'authcookie' },
  );
  const { cookie, rcookie } = parseReply(authCookieReplySchema, cookieReply);
  const relayId = randomBytes(16).toString('hex');
  // The agent replaces "*" with its own server address, and escapes the query itself.
  const agentQuery = `p=${terminalProtocolId}&nodeid=${deviceId}&id=${relayId}&rauth=${rcookie}`;
  const value = `*${getBasePath(client.settings)}meshrelay.ashx?${agentQuery}`;
  parseReply(
    routedReplySchema,
    await client.request({ action: 'msg', type: 'tunnel', nodeid: deviceId, usage: 1, value }),
  );

  const query = { browser: '1', p: terminalProtocolId, nodeid: deviceId, id: relayId, auth: cookie };
  const socket = openSocket(client.settings, { endpoint: 'meshrelay.ashx', query });
  return socket.on('message', (data, isBinary) => {
    // "c" reports that both sides are connected, and "cr" that MeshCentral also records the session.
    if (isBinary || !['c', 'cr'].includes(String(data))) return;
    socket.send(JSON.stringify(terminalOptions));
    socket.send(terminalProtocolId);
  });
}
