import { expect, test } from 'vitest';
import { deviceIds, groupId, type Fields } from '../../../test/support/meshcentral/records';
import { startPeer } from '../../../test/support/meshcentral/ScriptedPeer';
import { fullRights, meshRights } from './records/rights';

async function readViewer(fields: Fields, userGroups: Record<string, Fields> | null = null) {
  const { peer, fleet } = await startPeer();
  Object.assign(peer.records.users.viewer, fields);
  peer.records.userGroups = userGroups;
  return (await fleet.listUsers()).find(({ name }) => name === 'viewer');
}

test('a link without rights still makes its group visible', async () => {
  expect((await readViewer({ links: { [groupId]: { rights: 0 } } }))!.groupRights).toEqual({ [groupId]: [] });
});

test("a restriction on one device combines with the rights on that device's group", async () => {
  const links = {
    [groupId]: { rights: meshRights.remoteControl },
    [deviceIds.macos]: { rights: meshRights.noDesktop },
  };
  expect((await readViewer({ links }))!.deviceRights).toEqual({
    [deviceIds.macos]: ['readSoftware', 'inspect', 'control'],
  });
});

test("a user has the rights of their user group, and not another group's", async () => {
  const userGroups = {
    'ugrp//own': { _id: 'ugrp//own', links: { [groupId]: { rights: meshRights.wake } } },
    'ugrp//other': { _id: 'ugrp//other', links: { [groupId]: { rights: fullRights } } },
  };
  const viewer = await readViewer({ links: { 'ugrp//own': { rights: 1 } } }, userGroups);
  expect(viewer!.groupRights).toEqual({ [groupId]: ['wake'] });
});

test('refuses to compute rights from user groups whose links are hidden', async () => {
  await expect(readViewer({}, { 'ugrp//own': { name: 'On call' } })).rejects.toMatchObject({
    code: 'refused',
  });
});

test('leaves out a user whose restrictions are malformed', async () => {
  expect(await readViewer({ removeRights: 'everything' })).toBeUndefined();
});

test.each([
  [32, true],
  [fullRights, false],
])('site rights %i mean locked = %s', async (siteadmin, locked) => {
  expect(await readViewer({ siteadmin })).toMatchObject({ locked });
});

test.each([
  [{ otpsecret: 1 }, true],
  [{ otphkeys: 2 }, true],
  [{ otphkeys: 0 }, false],
])('%j means hasSecondFactor = %s', async (fields, hasSecondFactor) => {
  expect(await readViewer(fields)).toMatchObject({ hasSecondFactor });
});
