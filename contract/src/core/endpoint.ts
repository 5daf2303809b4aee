import type { z } from 'zod';
import type { PermissionKey } from './permissions';

/** Incremented only by a change that breaks released apps. */
export const apiVersion = 1;

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: `/${string}`;
  summary: string;
  /** `signedIn` accepts any access token; `pollToken` accepts only the background poll's token. */
  permission: PermissionKey | 'public' | 'signedIn' | 'pollToken';
  /** Fields named in `path` go there. The rest form the query of a GET or DELETE, or else the JSON body. */
  input: z.ZodObject;
  /** `z.void()` answers 204. */
  response: z.ZodType;
  /** Answers 201 and honours the Idempotency-Key header. */
  creates?: true;
  /** Answers 302, with the response's `location` field as the Location header. */
  redirects?: true;
}

export type EndpointTable = Record<string, Endpoint>;

export const pathParameterPattern = /:(\w+)/g;

export function hasRequestBody({ method }: Endpoint): boolean {
  return method !== 'GET' && method !== 'DELETE';
}
