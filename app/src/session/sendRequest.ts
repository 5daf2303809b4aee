import {
  ApiError,
  buildRequest,
  MalformedResponseError,
  parseResponse,
  type EndpointInput,
  type EndpointName,
  type EndpointResponse,
  type HttpResponse,
  type RequestOptions,
} from '@handrail/contract';
import type { Ports } from '../ports/Ports';
import { UnreachableError } from './errors';

const requestTimeoutMs = 15_000;

/** True only for the workspace server's own refusal. A proxy's 401 page is a MalformedResponseError. */
export function isUnauthenticated(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

/** When a connection breaks during the body, Expo's fetch on Android resolves with the part that arrived. */
function isTruncated({ status, body }: HttpResponse, error: unknown): boolean {
  const isInvalidJson = error instanceof MalformedResponseError && error.cause instanceof SyntaxError;
  return isInvalidJson && (status === 200 || status === 201) && (body === '' || body.startsWith('{'));
}

/** Sends one request. Rejects with ApiError, MalformedResponseError or UnreachableError. */
export async function sendRequest<Name extends EndpointName>(
  { http, crashReporter }: Pick<Ports, 'http' | 'crashReporter'>,
  endpointName: Name,
  input: EndpointInput<Name>,
  options: RequestOptions,
): Promise<EndpointResponse<Name>> {
  const request = buildRequest(endpointName, input, options);
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), requestTimeoutMs);
  let response: HttpResponse;
  try {
    response = await http.sendRequest(request, timeout.signal);
  } catch {
    if (timeout.signal.aborted)
      crashReporter.reportApiFailure({ endpointName, code: 'timeout', status: null });
    throw new UnreachableError();
  } finally {
    clearTimeout(timer);
  }

  try {
    return parseResponse(endpointName, response);
  } catch (error) {
    if (isTruncated(response, error)) throw new UnreachableError();
    // Access tokens expire routinely, so a 401 is not a failure.
    if (!isUnauthenticated(error)) {
      const code = error instanceof ApiError ? error.code : 'malformedResponse';
      crashReporter.reportApiFailure({ endpointName, code, status: response.status });
    }
    throw error;
  }
}
