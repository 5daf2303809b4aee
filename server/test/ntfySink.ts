import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

interface PublishedMessage {
  topic: string;
  title: string;
  message: string;
  priority: number;
  click: string;
}

/** A stand-in for an ntfy server, which records what is published as JSON with `token`. */
export async function startNtfySink(token: string) {
  const messages: PublishedMessage[] = [];
  let responseStatus = 200;
  const server = createServer((request, response) => {
    void json(request).then((body) => {
      const status = request.headers.authorization === `Bearer ${token}` ? responseStatus : 401;
      if (status === 200) messages.push(body as PublishedMessage);
      response.writeHead(status, { Connection: 'close', Location: '/' }).end('{}');
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    messages,
    setResponseStatus: (status: number) => void (responseStatus = status),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}

export type NtfySink = Awaited<ReturnType<typeof startNtfySink>>;
