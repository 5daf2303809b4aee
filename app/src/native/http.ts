import { fetch } from 'expo/fetch';
import type { HttpTransport } from '../ports/http';

/** On Android, `text` never settles when the abort comes after the last byte but before the call. */
function readBody(response: { text(): Promise<string> }, signal: AbortSignal): Promise<string> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void => reject(new Error('Request was aborted before its body was read'));
    if (signal.aborted) return rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted);
    response.text().then(resolve, reject);
  });
}

// React Native's own fetch ignores `redirect`, so this uses Expo's.
export const http: HttpTransport = {
  async sendRequest({ url, method, headers, body }, signal) {
    // App Transport Security exempts IP addresses and local host names, so the scheme is enforced here.
    if (!url.startsWith('https://')) throw new Error('Request URL must use the https scheme');
    const response = await fetch(url, {
      method,
      headers,
      body,
      signal,
      redirect: 'manual',
      credentials: 'omit',
    });
    return { status: response.status, body: await readBody(response, signal) };
  },
};
