import { countBy } from 'es-toolkit';
import { expect } from 'vitest';
import { createWorkspaceTest } from '../../server/test/support/fixtures';
import { seedContacts } from './seedContacts';
import { seedTickets } from './seedTickets';

const test = createWorkspaceTest({ hasBackgroundWork: false });

test("the seeded tickets belong to their requesters' customers", async ({ workspace }) => {
  const devices = await workspace.database.selectFrom('devices').selectAll().orderBy('id').execute();
  const context = { ...workspace, devices, accounts: workspace };
  await seedContacts(context);
  await seedTickets(context);

  const { items } = await workspace.admin.listTickets({});
  expect(countBy(items, ({ customerName }) => customerName)).toEqual({
    Northwind: 3,
    'Contoso Legal': 2,
    'Fabrikam Engineering': 1,
    'Unknown senders': 1,
  });
});
