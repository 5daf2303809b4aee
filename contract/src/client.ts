import type { z } from 'zod';
import { ApiError, problemSchema } from './core/ApiError';
import { hasRequestBody, pathParameterPattern, type Endpoint } from './core/endpoint';
import { endpoints, type EndpointInput, type EndpointName, type EndpointResponse } from './endpoints';

export interface HttpRequest {
  method: Endpoint['method'];
  url: string;
  headers: Record<string, string>;
  body?: string;
}

export interface HttpResponse {
  status: number;
  body: string;
}

export interface RequestOptions {
  /** The workspace address, without a trailing slash. */
  baseUrl: string;
  token?: string;
  idempotencyKey?: string;
}

/** The response did not come from a workspace server: a captive portal or a proxy's error page, for example. */
export class MalformedResponseError extends Error {
  constructor(
    endpointName: EndpointName,
    readonly status: number,
    cause: unknown,
  ) {
    super(`Response to ${endpointName} with status ${status} does not match its schema`, { cause });
    this.name = 'MalformedResponseError';
  }
}

export function buildRequest<Name extends EndpointName>(
  name: Name,
  input: EndpointInput<Name>,
  { baseUrl, token, idempotencyKey }: RequestOptions,
): HttpRequest {
  const endpoint: Endpoint = endpoints[name];
  const fields = new Map<string, unknown>(Object.entries(input).filter(([, value]) => value !== undefined));
  const path = endpoint.path.replace(pathParameterPattern, (_, field: string) => {
    const segment = encodeURIComponent(String(fields.get(field)));
    fields.delete(field);
    return segment;
  });

  const headers: Record<string, string> = { Accept: 'application/json', 'Cache-Control': 'no-store' };
  if (token) headers.Authorization = `Bearer ${token}`;
  if (idempotencyKey) headers['Idempotency-Key'] = idempotencyKey;

  const { method } = endpoint;
  if (hasRequestBody(endpoint)) {
    headers['Content-Type'] = 'application/json';
    return { method, url: baseUrl + path, headers, body: JSON.stringify(Object.fromEntries(fields)) };
  }
  const query = [...fields]
    .map(([field, value]) => `${field}=${encodeURIComponent(String(value))}`)
    .join('&');
  return { method, url: baseUrl + path + (query && `?${query}`), headers };
}

/** Throws ApiError for a refusal and MalformedResponseError for a body that fails validation. */
export function parseResponse<Name extends EndpointName>(
  name: Name,
  { status, body }: HttpResponse,
): EndpointResponse<Name> {
  function parseBody<Output>(schema: z.ZodType<Output>): Output {
    try {
      return schema.parse(status === 204 ? undefined : JSON.parse(body));
    } catch (cause) {
      throw new MalformedResponseError(name, status, cause);
    }
  }

  const endpoint: Endpoint = endpoints[name];
  const isSuccess = endpoint.redirects ? status === 302 : status >= 200 && status < 300;
  if (isSuccess) return parseBody(endpoint.response) as EndpointResponse<Name>;
  const { code, detail, errors } = parseBody(problemSchema);
  throw new ApiError(status, code, detail, errors);
}
