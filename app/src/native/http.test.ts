import { fetch } from 'expo/fetch';
import { http } from './http';

jest.mock('expo/fetch', () => ({ fetch: jest.fn(async () => new Response('conflict', { status: 409 })) }));

const request = {
  method: 'POST',
  url: 'https://it.example/notes',
  headers: { accept: '*/*' },
  body: '{}',
} as const;
const { signal } = new AbortController();

test('a request follows no redirect, sends no cookie and is not cached', async () => {
  await http.sendRequest(request, signal);
  expect(fetch).toHaveBeenCalledWith(request.url, {
    method: 'POST',
    headers: { accept: '*/*', 'cache-control': 'no-store' },
    body: '{}',
    signal,
    redirect: 'manual',
    credentials: 'omit',
  });
});

test('an error status resolves with its body', async () => {
  expect(await http.sendRequest(request, signal)).toEqual({ status: 409, body: 'conflict' });
});

test('a cleartext request is never sent', async () => {
  await expect(http.sendRequest({ ...request, url: 'http://it.example/' }, signal)).rejects.toThrow('https');
  expect(fetch).not.toHaveBeenCalled();
});
