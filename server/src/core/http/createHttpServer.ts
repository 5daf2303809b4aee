import compress from '@fastify/compress';
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { createNotFoundError } from '../errors';
import type { WorkspaceSettings } from '../services';
import { registerRateLimit } from './rateLimit';
import { registerEndpoints, type Routing } from './registerEndpoints';
import { sendProblem } from './sendProblem';

const maxBodyBytes = 1024 * 1024;
/** Up to this size, one synchronous call costs the event loop less than a compression stream does. */
const maxSynchronousCompressionBytes = 64 * 1024;

export async function createHttpServer(
  routing: Routing,
  { trustedProxies, requestsPerMinute }: WorkspaceSettings,
  logger: FastifyBaseLogger,
): Promise<FastifyInstance> {
  const http = fastify({
    loggerInstance: logger,
    // The default request log holds the URL, and so search text.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: maxBodyBytes,
    requestTimeout: 30_000,
    trustProxy: trustedProxies,
    // A request that arrives on an open connection during shutdown is still served.
    return503OnClosing: false,
    frameworkErrors: (error, _request, reply) => sendProblem(reply, error),
  });
  http.removeContentTypeParser('text/plain');
  await http.register(compress, {
    globalDecompression: false,
    encodings: ['br', 'gzip'],
    syncThreshold: maxSynchronousCompressionBytes,
  });

  http.addHook('onRequest', async (_request, reply) => {
    void reply.headers({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
  });
  await registerRateLimit(http, requestsPerMinute);
  http.addHook('onResponse', async () => {
    // Shutdown would otherwise wait for the keep-alive timeout of a connection that was busy when it began.
    if (!http.server.listening) http.server.closeIdleConnections();
  });
  http.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    log.info({ method, route: routeOptions.url, statusCode, durationMs: Math.round(elapsedTime) }, 'Request');
  });
  http.setErrorHandler<Error>((error, _request, reply) => sendProblem(reply, error));
  http.setNotFoundHandler((_request, reply) => sendProblem(reply, createNotFoundError()));

  registerEndpoints(http, routing);
  return http;
}
