import type { HttpRequest, HttpResponse } from '@handrail/contract';

export interface HttpTransport {
  /** Never follows redirects, sends cookies or caches. Rejects on network failure or abort. */
  sendRequest(request: HttpRequest, signal: AbortSignal): Promise<HttpResponse>;
}
