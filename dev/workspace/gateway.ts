import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import { createProxyServer } from 'httpxy';
import sirv from 'sirv';
import { listenOnLoopback } from './ports';

export interface Fault {
  /** Matched against the method and path, such as `GET /devices/7?limit=5`. */
  request: RegExp;
  /** How many requests are affected. By default, all. */
  count?: number;
  /** Answers in place of the server, which never sees the request. */
  response?: { status: number; body: string };
  /** The remaining options apply after the server has answered. */
  delayMs?: number;
  holdUntil?: Promise<unknown>;
  dropsResponse?: boolean;
  transformBody?: (body: string) => string;
}

export interface Gateway {
  url: string;
  apiUrl: string;
  /** The method and path of every API request so far. */
  requests: string[];
  addFault(fault: Fault): void;
  clearFaults(): void;
  stop(): Promise<void>;
}

async function answerWithFault(
  fault: Fault,
  target: string,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  if (fault.response) return void response.writeHead(fault.response.status).end(fault.response.body);

  const upstream = await fetch(target + request.url, {
    method: request.method,
    headers: request.headers as Record<string, string>,
    body: (await text(request)) || undefined,
  });
  const body = await upstream.text();
  await Promise.all([delay(fault.delayMs, undefined, { ref: false }), fault.holdUntil]);
  if (fault.dropsResponse) response.destroy();
  else response.writeHead(upstream.status).end(fault.transformBody?.(body) ?? body);
}

/** One origin on loopback: `/api` is proxied to `target`, with injected faults, and the rest is static files. */
export async function startGateway(target: string, staticDirectory?: string): Promise<Gateway> {
  const proxy = createProxyServer({ target });
  const serveFile = staticDirectory ? sirv(staticDirectory, { maxAge: 3600, immutable: true }) : undefined;
  const requests: string[] = [];
  let faults: (Fault & { count: number })[] = [];

  const server = createServer((request, response) => {
    if (!request.url?.startsWith('/api/')) {
      return serveFile ? serveFile(request, response) : response.writeHead(404).end();
    }
    request.url = request.url.slice('/api'.length);
    const requestLine = `${request.method} ${request.url}`;
    requests.push(requestLine);

    const fault = faults.find((candidate) => candidate.count > 0 && candidate.request.test(requestLine));
    if (fault) fault.count -= 1;
    const answered = fault ? answerWithFault(fault, target, request, response) : proxy.web(request, response);
    answered.catch(() => response.destroy());
  });

  const url = `http://127.0.0.1:${await listenOnLoopback(server)}`;
  return {
    url,
    apiUrl: `${url}/api`,
    requests,
    addFault: (fault) => void faults.push({ count: Infinity, ...fault }),
    clearFaults: () => void (faults = []),
    async stop() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
