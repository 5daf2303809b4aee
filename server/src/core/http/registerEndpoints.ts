import {
  endpointNames,
  endpoints,
  hasRequestBody,
  permissionKeys,
  type Endpoint,
  type EndpointName,
} from '@handrail/contract';
import { retry } from 'es-toolkit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { assertPermission } from '../access/Actor';
import { isDeadlock } from '../database/database';
import { createNotFoundError } from '../errors';
import type { AuthenticatedRequest, Caller, Handlers, PublicRequest } from '../feature';
import { computeKeyedHash } from '../hashing';
import { parseInput } from './parseInput';

/** Rejects with a 401 ApiError unless `token` is a live token of that type. */
export type Authenticate = (token: string | null, type: 'access' | 'poll') => Promise<Caller>;

export interface Routing {
  handlers: Handlers;
  authenticate: Authenticate;
  secretKey: string;
}

type UntypedHandler = (input: unknown, request: PublicRequest | AuthenticatedRequest) => Promise<unknown>;

const declarablePermissions = new Set<string>([...permissionKeys, 'public', 'signedIn', 'pollToken']);
const fieldsSchema = z.record(z.string(), z.unknown()).default({});
const redirectSchema = z.object({ location: z.string() });
const headersSchema = z.object({ 'idempotency-key': z.string().min(1).max(200).optional() });
/** PostgreSQL resolves a deadlock by rolling one transaction back, so its request can be repeated. */
const deadlockRetryOptions = { retries: 3, shouldRetry: isDeadlock };

function parseRequestInput(endpoint: Endpoint, request: FastifyRequest): unknown {
  const pathFields = fieldsSchema.parse({ ...(request.params as object) });
  // A malformed id names no record, so it gets the same answer as an unknown one.
  for (const [field, value] of Object.entries(pathFields)) {
    if (!z.safeParse(endpoint.input.shape[field], value).success) throw createNotFoundError();
  }
  const fields = hasRequestBody(endpoint) ? (request.body ?? {}) : request.query;
  const isObject = typeof fields === 'object' && !Array.isArray(fields);
  return parseInput(endpoint.input, isObject ? { ...fields, ...pathFields } : fields);
}

async function handleRequest(
  name: EndpointName,
  request: FastifyRequest,
  routing: Routing,
): Promise<unknown> {
  const endpoint: Endpoint = endpoints[name];
  const { permission } = endpoint;
  const handler = routing.handlers[name] as UntypedHandler;
  const bearerToken = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? null;
  const publicRequest = { ipAddress: request.ip, bearerToken };
  if (permission === 'public') return handler(parseRequestInput(endpoint, request), publicRequest);

  const caller = await routing.authenticate(bearerToken, permission === 'pollToken' ? 'poll' : 'access');
  if (permission !== 'signedIn' && permission !== 'pollToken') assertPermission(caller.actor, permission);

  const input = parseRequestInput(endpoint, request);
  const key = parseInput(headersSchema, request.headers)['idempotency-key'];
  const idempotencyKey = key
    ? {
        accountId: caller.actor.id,
        key,
        requestHash: computeKeyedHash(routing.secretKey, name, JSON.stringify(input)),
      }
    : null;
  return handler(input, { ...publicRequest, ...caller, idempotencyKey });
}

export function registerEndpoints(http: FastifyInstance, routing: Routing): void {
  for (const name of endpointNames) {
    const endpoint: Endpoint = endpoints[name];
    if (!declarablePermissions.has(endpoint.permission)) {
      throw new Error(`Endpoint ${name} declares the unknown permission ${endpoint.permission}`);
    }
    http.route({
      method: endpoint.method,
      url: endpoint.path,
      async handler(request, reply) {
        const result = await retry(() => handleRequest(name, request, routing), deadlockRetryOptions);
        // Parsing strips every field that the contract does not declare.
        const body = endpoint.response.parse(result);
        if (body === undefined) return reply.code(204).send();
        if (endpoint.redirects) {
          return reply.code(302).header('Location', redirectSchema.parse(body).location).send(body);
        }
        return reply.code(endpoint.creates ? 201 : 200).send(body);
      },
    });
  }
}
