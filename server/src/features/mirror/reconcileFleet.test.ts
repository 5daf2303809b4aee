import { expect } from 'vitest';
import { createWorkspaceTest } from '../../../test/fixtures';

const test = createWorkspaceTest({ hasBackgroundWork: false });

test('device groups become customers with their devices', async ({ workspace: { technician } }) => {
  const { items } = await technician.listDevices({});
  expect(items).toHaveLength(24);
  expect(items.filter(({ name }) => name === 'SERVER01').map(({ customerName }) => customerName)).toEqual([
    'Northwind',
    'Contoso Legal',
  ]);
});
