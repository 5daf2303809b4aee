import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { FleetError } from '../../FleetError';
import { parseControlMessage, parseEvent, parseReply } from './messages';

const value = fc.jsonValue({ maxDepth: 2 });

test('any text is a message with an action, or no message', () => {
  const text = fc.oneof(
    fc.string(),
    fc.json(),
    value.map((action) => JSON.stringify({ action })),
  );
  const property = fc.property(text, (data) => {
    expect(parseControlMessage(Buffer.from(data))).toBeOneOf([undefined, { action: expect.any(String) }]);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('an event keeps its action whatever its other fields hold', () => {
  const property = fc.property(value, value, value, (nodeid, node, conn) => {
    const event = { action: 'changenode', nodeid, node, conn };
    expect(parseEvent({ action: 'event', event })).toMatchObject({ action: 'changenode' });
  });
  fc.assert(property, { seed: 1 });
});

test('any reply without the requested fields fails as a fleet error', () => {
  const property = fc.property(value, (result) => {
    expect(() => parseReply(z.object({ users: z.array(z.unknown()) }), { action: 'users', result })).toThrow(
      FleetError,
    );
  });
  fc.assert(property, { seed: 1 });
});
