import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

/** Returns the port that `server` listens on. By default, it is any free one. */
export async function listenOnLoopback(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

/** For a child process that cannot report a port of its own choice. */
export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnLoopback(server);
  await once(server.close(), 'close');
  return port;
}

/** Calls `listen` with `port`, and again with 0, which selects a free port, when `port` is taken. */
export function listenOnPreferredPort<Result>(
  port: number,
  listen: (port: number) => Promise<Result>,
): Promise<Result> {
  return listen(port).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    return listen(0);
  });
}
