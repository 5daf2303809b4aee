import { expect } from 'vitest';
import { test } from '../../../test/support/fixtures';
import { addNorthwindDomain, deliverMail } from '../../../test/support/features/tickets';

test('contacts and domains are stored in their clean form', async ({ workspace }) => {
  const { customerId: id } = await workspace.findDevice('SRV-DC-01');
  await workspace.admin.updateCustomer({
    id,
    contacts: [
      { name: ' Dana  Whitfield ', email: ' Dana@Northwind.example ', phone: '' },
      { name: 'Omar', phone: '\u202d+1 (202) 555\u20110143 ext. 12\u202c' },
    ],
    mailDomains: [' @Northwind.Example ', 'dana@northwind.example'],
  });
  expect(await workspace.admin.getCustomerSettings({ id })).toMatchObject({
    contacts: [
      { name: 'Dana Whitfield', email: 'dana@northwind.example', phone: null },
      { name: 'Omar', email: null, phone: '+1 (202) 555-0143 ext. 12' },
    ],
    mailDomains: ['northwind.example'],
  });
});

test('an international domain matches mail from its ASCII form', async ({ workspace }) => {
  const { customerId } = await workspace.findDevice('SRV-DC-01');
  await workspace.admin.updateCustomer({ id: customerId, mailDomains: ['Müller.example'] });
  expect(await deliverMail(workspace, { from: 'jan@xn--mller-kva.example' })).toMatchObject({ customerId });
});

test.for(['northwind.example', 'gmail.com', 'not a domain'])(
  'the domain "%s" is refused at its field, and nothing is saved',
  async (domain, { workspace }) => {
    await addNorthwindDomain(workspace);
    const { customerId: id } = await workspace.findDevice('RECEPTION-01');
    await expect(
      workspace.admin.updateCustomer({ id, mailDomains: ['contoso.example', domain] }),
    ).rejects.toMatchObject({ errors: [{ field: 'mailDomains.1' }] });
    expect(await workspace.admin.getCustomerSettings({ id })).toMatchObject({ mailDomains: [] });
  },
);

test('a change made on a stale copy is refused', async ({ workspace }) => {
  const { customerId: id } = await workspace.findDevice('SRV-DC-01');
  const { version } = await workspace.admin.getCustomerSettings({ id });
  await addNorthwindDomain(workspace);
  await expect(workspace.admin.updateCustomer({ id, version, mailDomains: [] })).rejects.toMatchObject({
    code: 'staleVersion',
  });
});

test("devices are found by their customer's new name", async ({ workspace }) => {
  const { id, customerId } = await workspace.findDevice('SRV-DC-01');
  await workspace.admin.updateCustomer({ id: customerId, name: 'Südwind' });
  expect((await workspace.viewer.search({ query: 'sudwind srv-dc-01' })).devices.items).toMatchObject([
    { id },
  ]);
});

test("an admin's name survives a rename of the device group", async ({ workspace }) => {
  const { customerId: id, groupFleetId } = await workspace.findDevice('SRV-DC-01');
  await workspace.admin.updateCustomer({ id, name: 'Northwind Traders' });
  workspace.fleet.controls.renameGroup(groupFleetId, 'NW-HQ');
  await workspace.reconcile();
  expect(await workspace.admin.getCustomer({ id })).toMatchObject({ name: 'Northwind Traders' });
});

test('the reserved customer cannot be changed', async ({ workspace }) => {
  const { customerId: id } = await deliverMail(workspace);
  await expect(workspace.admin.updateCustomer({ id, mailDomains: ['example.com'] })).rejects.toMatchObject({
    code: 'reservedCustomer',
  });
});
