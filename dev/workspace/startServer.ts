import { randomBytes } from 'node:crypto';
import { buildServer, type Server, type ServerOptions } from '../../server/src/app';
import type { WorkspaceSettings } from '../../server/src/core/services';

interface StartOptions extends Omit<ServerOptions, 'settings'> {
  settings?: Partial<WorkspaceSettings>;
  /** A free port is used when this one is taken or omitted. */
  preferredPort?: number;
}

export interface RunningServer extends Server {
  apiUrl: string;
}

/** Starts the real server on loopback, without its background work. `publicUrl` defaults to its address. */
export async function startServer({ preferredPort = 0, ...options }: StartOptions): Promise<RunningServer> {
  const settings: WorkspaceSettings = {
    secretKey: randomBytes(32).toString('base64url'),
    publicUrl: null,
    trustedProxies: ['loopback'],
    requestsPerMinute: 1_000_000,
    sampleIntervalSeconds: 60,
    imapUrl: null,
    ntfy: null,
    rustDesk: null,
    ...options.settings,
  };
  const server = await buildServer({ ...options, settings });
  const listenOnPort = (port: number): Promise<string> => server.http.listen({ host: '127.0.0.1', port });
  const apiUrl = await listenOnPort(preferredPort).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    return listenOnPort(0);
  });
  if (options.settings?.publicUrl === undefined) settings.publicUrl = apiUrl;
  return { ...server, apiUrl };
}
