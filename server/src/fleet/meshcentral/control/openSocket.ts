import WebSocket from 'ws';
import type { MeshCentralSettings } from '../MeshCentralSettings';

const handshakeTimeoutMs = 15_000;
const heartbeatIntervalMs = 20_000;
/** One device group of 100,000 Windows devices is about 150 MB. */
const maxMessageBytes = 256 * 1024 * 1024;

interface SocketRequest {
  endpoint: 'control.ashx' | 'meshrelay.ashx';
  query?: Record<string, string>;
  headers?: Record<string, string>;
}

export function getBasePath(settings: MeshCentralSettings): string {
  return new URL(settings.url).pathname.replace(/\/*$/, '/');
}

/** Opens a TLS-verified WebSocket that terminates itself when the server stops answering pings. */
export function openSocket(settings: MeshCentralSettings, request: SocketRequest): WebSocket {
  const url = new URL(settings.url);
  url.protocol = 'wss:';
  url.pathname = getBasePath(settings) + request.endpoint;
  url.hash = '';
  for (const [name, value] of Object.entries(request.query ?? {})) url.searchParams.set(name, value);

  const socket = new WebSocket(url, {
    ca: settings.caCertificate,
    // Explicit, so that NODE_TLS_REJECT_UNAUTHORIZED cannot disable verification.
    rejectUnauthorized: true,
    headers: request.headers,
    handshakeTimeout: handshakeTimeoutMs,
    maxPayload: maxMessageBytes,
  });
  socket.once('upgrade', ({ socket: transport }) => {
    // Any received byte counts as an answer, because a pong can be queued behind a large message.
    let previousBytesRead = 0;
    const timer = setInterval(() => {
      if (transport.bytesRead === previousBytesRead) return socket.terminate();
      previousBytesRead = transport.bytesRead;
      socket.ping();
    }, heartbeatIntervalMs);
    socket.once('close', () => clearInterval(timer));
  });
  return socket;
}
