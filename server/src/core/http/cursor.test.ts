import { expect } from 'vitest';
import { createWorkspaceTest } from '../../../test/support/fixtures';
import { listAllPages } from '../../../test/support/listAllPages';
import { encodeCursor } from './cursor';

const test = createWorkspaceTest({ hasBackgroundWork: false });

test('pages add up to the whole list, also where two names are equal', async ({
  workspace: { technician },
}) => {
  const { items } = await technician.listDevices({});
  expect(await listAllPages((cursor) => technician.listDevices({ cursor, limit: 1 }))).toEqual(items);
});

test('a full last page has no next cursor', async ({ workspace: { technician } }) => {
  const { items } = await technician.listDevices({});
  expect(await technician.listDevices({ limit: items.length })).toEqual({ items, nextCursor: null });
});

test('a record inserted before the cursor does not shift the next page', async ({ workspace }) => {
  const { nextCursor } = await workspace.technician.listDevices({ limit: 5 });
  const secondPage = await workspace.technician.listDevices({ limit: 5, cursor: nextCursor! });
  workspace.fleet.controls.addDevice({ name: 'AAA-01' });
  await workspace.reconcile();
  expect(await workspace.technician.listDevices({ limit: 5, cursor: nextCursor! })).toEqual(secondPage);
});

test.for([
  { endpoint: 'listDevices', cursor: 'not a cursor' },
  { endpoint: 'listDevices', cursor: encodeCursor(['srv', 'one']) },
  { endpoint: 'listDevices', cursor: encodeCursor(['srv\0', '1']) },
  { endpoint: 'listNotes', cursor: encodeCursor(['srv', '1']) },
  { endpoint: 'listNotes', cursor: encodeCursor(['0000-01-01T00:00:00Z', '1']) },
  { endpoint: 'listTimeline', cursor: encodeCursor(['2025-03-01T00:00:00Z', 'note', '1']) },
  { endpoint: 'listRankedCustomers', cursor: encodeCursor([[0, 0, 2 ** 31], '1']) },
] as const)('$endpoint refuses the cursor $cursor', async ({ endpoint, cursor }, { workspace }) => {
  await expect(workspace.technician[endpoint]({ deviceId: '1', cursor })).rejects.toMatchObject({
    status: 400,
    errors: [{ field: 'cursor' }],
  });
});
