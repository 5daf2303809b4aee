import { deviceRights } from '@handrail/contract';
import { without } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { combineRights, fullRights, convertToDeviceRights } from './rights';

function getRights(linkRights: number[], removedRights = 0) {
  return convertToDeviceRights(combineRights(linkRights, removedRights));
}

const remoteControl = ['readSoftware', 'inspect', 'control', 'viewDesktop', 'controlDesktop'];

test.each([
  ['no bits', [0], []],
  ['full rights', [fullRights], deviceRights],
  ['full rights beside a restricted link', [8 + 256, fullRights], deviceRights],
  ['remote control', [8], remoteControl],
  ['view only', [8 + 256 + 524288], ['readSoftware', 'inspect', 'viewDesktop', 'shareDesktop']],
  ['limited input', [8 + 4096 + 524288], without(remoteControl, 'controlDesktop')],
  ['no desktop on another link', [8 + 524288, 65536], ['readSoftware', 'inspect', 'control']],
  ['no software', [8 + 8388608], without(remoteControl, 'readSoftware')],
  ['sharing without remote control', [524288], []],
  [
    'grants on separate links',
    [1048576, 131072, 262144, 64],
    ['readInventory', 'runCommands', 'power', 'wake'],
  ],
])('maps %s', (_description, linkRights, expected) => {
  expect(getRights(linkRights)).toEqual(expected);
});

test("a user's removed rights apply to full rights too", () => {
  expect(getRights([fullRights], 131072 + 256)).toEqual(
    without(deviceRights, 'runCommands', 'control', 'controlDesktop'),
  );
});

test('removing rights never adds one', () => {
  const mask = fc.oneof(fc.nat(2 ** 24), fc.constant(fullRights));
  fc.assert(
    fc.property(fc.array(mask), mask, (linkRights, removedRights) => {
      expect(getRights(linkRights)).toEqual(expect.arrayContaining(getRights(linkRights, removedRights)));
    }),
    { seed: 1 },
  );
});
