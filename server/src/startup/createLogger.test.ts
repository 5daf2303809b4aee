import fc from 'fast-check';
import { expect, test } from 'vitest';
import { runQuery } from '../../../dev/workspace/databases';
import { createLogger } from './createLogger';

function logError(err: unknown) {
  let output = '';
  createLogger('info', { write: (line) => (output += line) }).error({ err }, 'Failed');
  return output;
}

test.for([
  { code: '22P02', statement: `select 'hunter2'::integer` },
  {
    code: '23505',
    statement: `create temp table t (v text unique); insert into t values ('hunter2'), ('hunter2')`,
  },
])('PostgreSQL error $code is logged without the value that caused it', async ({ code, statement }) => {
  const line = await runQuery('postgres', statement).then(String, logError);

  expect(JSON.parse(line).err).toMatchObject({ type: 'DatabaseError', code });
  expect(line).not.toContain('hunter2');
});

test('a URL in a cause is cut down to its host', () => {
  const cause = new Error('Refused https://user:hunter2@mesh.example.com/sharing?c=hunter2 twice');

  const line = logError(new Error('Request failed', { cause }));

  expect(JSON.parse(line).err.cause.message).toBe('Refused https://mesh.example.com twice');
  expect(line).not.toContain('hunter2');
});

test('properties that a library attached to an error are dropped', () => {
  expect(logError(Object.assign(new Error('Refused'), { command: 'LOGIN hunter2' }))).not.toContain(
    'hunter2',
  );
});

test('the stack is kept', () => {
  expect(JSON.parse(logError(new Error('Refused'))).err.stack[0]).toContain('createLogger.test.ts');
});

test("a URL's password, path and query are dropped whatever characters surround them", () => {
  const text = fc.stringMatching(/^[!-~]*$/).map((characters) => `${characters}hunter2${characters}`);
  const url = fc.oneof(
    text.map((password) => `smtps://user:${password}@mail.example`),
    text.map((path) => `https://ntfy.example/${path}`),
    text.map((cookie) => `https://mesh.example/sharing?c=${cookie}`),
  );
  const property = fc.property(url, (secretUrl) => {
    expect(logError(new Error(`Cannot reach ${secretUrl}`))).not.toContain('hunter2');
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
