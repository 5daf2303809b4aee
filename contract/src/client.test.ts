import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildRequest, MalformedResponseError, parseResponse } from './client';
import { ApiError } from './core/ApiError';
import { endpointNames } from './endpoints';

const baseUrl = 'https://rmm.example.com/ops';
const text = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'/?#&=%+ a\\\r\n') }),
);

test('any text stays one query value', () => {
  const property = fc.property(text, (query) => {
    const { searchParams } = new URL(buildRequest('search', { query }, { baseUrl }).url);
    expect([...searchParams]).toEqual([['query', query]]);
  });
  fc.assert(property, { seed: 1 });
});

test('any id stays one path segment', () => {
  const property = fc.property(text, (id) => {
    const { pathname } = new URL(buildRequest('listNotes', { deviceId: id }, { baseUrl }).url);
    expect(pathname.split('/').map(decodeURIComponent)).toEqual(['', 'ops', 'devices', id, 'notes']);
  });
  fc.assert(property, { seed: 1 });
});

test('any response parses, or fails as a refusal or as malformed', () => {
  const problem = fc.record(
    { title: text, status: fc.nat(), code: text, detail: text, errors: fc.jsonValue() },
    { requiredKeys: [] },
  );
  const body = fc.oneof(
    text,
    fc.json(),
    problem.map((fields) => JSON.stringify(fields)),
  );
  const response = fc.record({ status: fc.constantFrom(0, 200, 204, 302, 400, 502), body });
  const property = fc.property(fc.constantFrom(...endpointNames), response, (name, received) => {
    try {
      parseResponse(name, received);
    } catch (error) {
      expect((error as Error).constructor).toBeOneOf([ApiError, MalformedResponseError]);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
