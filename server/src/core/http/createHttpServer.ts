import compress from '@fastify/compress';
import fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { createNotFoundError } from '../errors';
import { registerEndpoints, type Routing } from './registerEndpoints';
import { sendProblem } from './sendProblem';

const maxBodyBytes = 1024 * 1024;

export async function createHttpServer(
  routing: Routing,
  logger: FastifyBaseLogger,
): Promise<FastifyInstance> {
  const http = fastify({
    loggerInstance: logger,
    // The default request log holds the URL, and so search text.
    disableRequestLogging: true,
    bodyLimit: maxBodyBytes,
    requestTimeout: 30_000,
    frameworkErrors: (error, _request, reply) => sendProblem(reply, error),
  });
  await http.register(compress, { globalDecompression: false, encodings: ['br', 'gzip'] });

  http.addHook('onRequest', async (_request, reply) => {
    void reply.headers({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
  });
  http.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    log.info({ method, route: routeOptions.url, statusCode, durationMs: Math.round(elapsedTime) }, 'Request');
  });
  http.setErrorHandler<Error>((error, _request, reply) => sendProblem(reply, error));
  http.setNotFoundHandler((_request, reply) => sendProblem(reply, createNotFoundError()));

  registerEndpoints(http, routing);
  return http;
}
