import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import type { FastifyInstance } from 'fastify';
import { createServer as createViteServer } from 'vite';
import { listenOnLoopback, listenOnPreferredPort } from './ports';

const preferredPort = 5173;

interface PreviewServer {
  appUrl: string;
  stop(): Promise<void>;
}

/** Serves the browser preview on loopback, with the API at `/api` and the panel's routes at `/dev`. */
export async function startPreviewServer(
  apiUrl: string,
  panelRoutes: FastifyInstance,
): Promise<PreviewServer> {
  const server = createServer();
  const vite = await createViteServer({
    configFile: fileURLToPath(new URL('../preview/vite.config.ts', import.meta.url)),
    mode: 'workspace',
    clearScreen: false,
    server: {
      // A Vite server that listens by itself exits the process on SIGTERM, before anything else has stopped.
      middlewareMode: true,
      ws: { server },
      proxy: { '/api/': { target: apiUrl, rewrite: (path) => path.slice('/api'.length) } },
    },
    plugins: [
      {
        name: 'panel-routes',
        configureServer: ({ middlewares }) =>
          void middlewares.use('/dev', (request, response) => panelRoutes.routing(request, response)),
      },
    ],
  });
  server.on('request', vite.middlewares);
  const appPort = await listenOnPreferredPort(preferredPort, (port) => listenOnLoopback(server, port));

  return {
    appUrl: `http://127.0.0.1:${appPort}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await vite.close();
    },
  };
}
