import { expect, test } from 'vitest';
import { isConnectionFailure } from './isConnectionFailure';

test.each([
  ['a full socket backlog', true, { code: 'EAGAIN', syscall: 'connect' }],
  ['a missing socket file', true, { code: 'ENOENT', syscall: 'connect' }],
  ['a reset connection', true, { code: 'ECONNRESET', syscall: 'read' }],
  ['a missing regular file', false, { code: 'ENOENT', syscall: 'open' }],
])('%s: isConnectionFailure returns %s', (_description, expected, fields) => {
  expect(isConnectionFailure(Object.assign(new Error(), fields))).toBe(expected);
});
