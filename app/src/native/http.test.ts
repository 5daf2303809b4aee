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

test('a request follows no redirect and sends no cookie', async () => {
  await http.sendRequest(request, signal);
  expect(fetch).toHaveBeenCalledWith(request.url, {
    method: 'POST',
    headers: { accept: '*/*' },
    body: '{}',
    signal,
    redirect: 'manual',
    credentials: 'omit',
  });
});

test('an error status resolves with its body', async () => {
  expect(await http.sendRequest(request, signal)).toEqual({ status: 409, body: 'conflict' });
});

describe('an abort rejects although the body never settles', () => {
  test('before the body is read', async () => {
    const controller = new AbortController();
    jest.mocked(fetch).mockImplementationOnce(async () => {
      controller.abort();
      return { text: () => new Promise(() => {}) } as never;
    });
    await expect(http.sendRequest(request, controller.signal)).rejects.toThrow('aborted');
  });

  test('while the body is read', async () => {
    const controller = new AbortController();
    jest.mocked(fetch).mockResolvedValueOnce({ text: () => new Promise(() => controller.abort()) } as never);
    await expect(http.sendRequest(request, controller.signal)).rejects.toThrow('aborted');
  });
});

test('a cleartext request is never sent', async () => {
  await expect(http.sendRequest({ ...request, url: 'http://it.example/' }, signal)).rejects.toThrow('https');
  expect(fetch).not.toHaveBeenCalled();
});
