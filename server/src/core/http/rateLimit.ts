import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { ApiError } from '@handrail/contract';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { FastifyInstance } from 'fastify';
import { hashText } from '../hashing';

/** The phones of one office share an address. */
const sessionsPerAddress = 10;

export class RateLimitError extends ApiError {
  constructor(
    code: 'tooManyRequests' | 'tooManyAttempts',
    readonly retryAfterSeconds: number,
  ) {
    const subject = code === 'tooManyRequests' ? 'requests' : 'tries';
    const delay = formatDistanceStrict(retryAfterSeconds * 1000, 0, { roundingMethod: 'ceil' });
    super(429, code, `Too many ${subject}. Try again in ${delay}.`);
  }
}

/** Counts in this process's memory and before authentication, so a refused request costs no query. */
export async function registerRateLimit(http: FastifyInstance, requestsPerMinute: number): Promise<void> {
  await http.register(rateLimit, { global: false, timeWindow: 60_000 });
  const limiters = [
    http.createRateLimit({
      max: requestsPerMinute,
      keyGenerator: ({ headers, ip }) =>
        headers.authorization ? hashText(headers.authorization) : normalizeIP(ip),
    }),
    // Keyed by address, which bounds a client that invents a token for each request.
    http.createRateLimit({ max: requestsPerMinute * sessionsPerAddress }),
  ];

  http.addHook('onRequest', async (request) => {
    // A socket that was reset while its request waited to be read has no address.
    if (!request.socket.remoteAddress)
      throw new ApiError(400, 'connectionClosed', 'The connection was closed');
    for (const countRequest of limiters) {
      const usage = await countRequest(request);
      if (!usage.isAllowed && usage.isExceeded)
        throw new RateLimitError('tooManyRequests', usage.ttlInSeconds);
    }
  });
}
