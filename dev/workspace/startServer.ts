import { randomBytes } from 'node:crypto';
import { buildServer, type Server, type ServerOptions } from '../../server/src/app';
import type { WorkspaceSettings } from '../../server/src/core/services';
import { listenOnPreferredPort } from './ports';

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
  const apiUrl = await listenOnPreferredPort(preferredPort, (port) =>
    server.http.listen({ host: '127.0.0.1', port }),
  );
  if (options.settings?.publicUrl === undefined) settings.publicUrl = apiUrl;
  return { ...server, apiUrl };
}
