import { fetch } from 'expo/fetch';
import type { HttpTransport } from '../ports/http';

// React Native's own fetch ignores `redirect`, so this uses Expo's.
export const http: HttpTransport = {
  async sendRequest({ url, method, headers, body }, signal) {
    // App Transport Security exempts IP addresses and local host names, so the scheme is enforced here.
    if (!url.startsWith('https://')) throw new Error('Request URL must use the https scheme');
    const response = await fetch(url, {
      method,
      headers: { ...headers, 'cache-control': 'no-store' },
      body,
      signal,
      redirect: 'manual',
      credentials: 'omit',
    });
    return { status: response.status, body: await response.text() };
  },
};
