import {
  ApiError,
  buildRequest,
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
    // Access tokens expire routinely, so a 401 is not a failure.
    if (!isUnauthenticated(error)) {
      const code = error instanceof ApiError ? error.code : 'malformedResponse';
      crashReporter.reportApiFailure({ endpointName, code, status: response.status });
    }
    throw error;
  }
}
