import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { ApiError } from '@handrail/contract';
import { createApiClient, type ApiClient } from '../../../../dev/workspace/apiClient';
import type { ServerProcess } from './ServerProcess';

const retryDelayMs = 200;
/** One response in this many is discarded, because a kill rarely falls between a commit and its response. */
const requestsPerLostResponse = 7;

function isTemporaryError(error: unknown): boolean {
  if (error instanceof ApiError) return ['databaseUnavailable', 'deviceOffline'].includes(error.code);
  // `fetch` rejects with a TypeError that has a cause when the connection fails.
  return error instanceof TypeError && error.cause !== undefined;
}

/** A phone behind a round-robin load balancer. Like the app, it repeats a request with the same Idempotency-Key. */
export class RetryingClient {
  temporaryErrorCount = 0;
  private requestCount = 0;
  private readonly events = new EventEmitter();

  constructor(
    private readonly servers: ServerProcess[],
    private readonly token: string,
    private readonly signal: AbortSignal,
  ) {}

  async waitForRequestTo({ url }: ServerProcess): Promise<void> {
    await once(this.events, url!);
  }

  async sendRequest<Response>(callApi: (api: ApiClient) => Promise<Response>): Promise<Response> {
    const { token, signal } = this;
    const idempotencyKey = crypto.randomUUID();
    for (; ; await delay(retryDelayMs, undefined, { signal })) {
      const requestNumber = ++this.requestCount;
      const urls = this.servers.flatMap(({ url }) => url ?? []);
      const baseUrl = urls[requestNumber % urls.length];
      if (!baseUrl) continue;
      this.events.emit(baseUrl);
      try {
        const response = await callApi(createApiClient(() => ({ baseUrl, token, idempotencyKey })));
        if (requestNumber % requestsPerLostResponse !== 0) return response;
      } catch (error) {
        if (!isTemporaryError(error)) throw error;
        this.temporaryErrorCount += 1;
      }
    }
  }
}
