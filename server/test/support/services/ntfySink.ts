import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { listenOnLoopback } from '../../../../dev/workspace/ports';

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
  return {
    url: `http://127.0.0.1:${await listenOnLoopback(server)}`,
    messages,
    setResponseStatus: (status: number) => void (responseStatus = status),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}

export type NtfySink = Awaited<ReturnType<typeof startNtfySink>>;
