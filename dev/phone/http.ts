import type { HttpTransport } from '../../app/src/ports/http';
import type { PhoneStore } from './phoneState';
import { suspendIfKilled } from './processFaults';

const fetchTransport: HttpTransport = {
  async sendRequest({ url, method, headers, body }, signal) {
    const response = await fetch(url, {
      method,
      headers,
      body,
      signal,
      redirect: 'manual',
      credentials: 'omit',
      cache: 'no-store',
    });
    return { status: response.status, body: await response.text() };
  },
};

export function createHttpTransport(store: PhoneStore, transport = fetchTransport): HttpTransport {
  async function assertConnected(): Promise<void> {
    await suspendIfKilled(store);
    if (!store.getState().isNetworkConnected) throw new Error('fetch failed: the network is disconnected');
  }

  return {
    async sendRequest(request, signal) {
      store.setState((state) => ({ httpRequestCount: state.httpRequestCount + 1 }));
      await assertConnected();
      // A response is lost when the network disconnects while its request is in flight.
      return transport.sendRequest(request, signal).finally(assertConnected);
    },
  };
}
