import { expect, test } from './support/fixtures';

const contact = {
  name: 'Dana Whitfield',
  email: 'dana+it@northwind.example',
  phone: '+44 (0)20 7946 0143 ext. 12',
};

let id: string;

test.beforeEach(async ({ workspace }) => {
  id = (await workspace.findDevice('SRV-DC-01')).customerId;
});

test("a technician calls a customer's contact and writes to them", async ({ app, workspace }) => {
  await workspace.admin.updateCustomer({ id, contacts: [contact] });
  await app.signIn(workspace.technician);
  for (const scheme of ['tel', 'mailto']) await app.controlPhone('setSchemeInstalled', scheme, true);
  await app.openRecord('customer', id);
  await app.pressButton(/^Dana Whitfield/);
  await app.pressButton('Write to Dana Whitfield');
  await expect
    .poll(async () => (await app.getPhoneState()).openedUrls)
    .toEqual(['tel:+442079460143,12', 'mailto:dana%2Bit@northwind.example']);
  await app.expectAccessible();
});

test("the list leads to a customer's devices, which a technician cannot edit", async ({ app, workspace }) => {
  await app.signIn(workspace.technician);
  await app.openMoreItem('Customers');
  await expect(app.getButton(/^Contoso Legal/)).toBeVisible();
  await app.expectAccessible();
  await app.pressButton(/^Northwind/);
  await expect(app.getButton(/^ACCOUNTS-01/)).toBeVisible();
  await expect(app.getButton('Edit')).toBeHidden();
});

test.describe('the editor', () => {
  test.beforeEach(async ({ app, workspace }) => {
    await app.signIn(workspace.admin);
    await app.openRecord('customer', id);
    await app.pressButton('Edit');
  });

  test('saves a new contact and mail domain', async ({ app, workspace }) => {
    await app.pressButton('Add domain');
    await app.getField('Domain 1').fill(' @Northwind.example');
    await app.pressButton('Add contact');
    await app.getField('Name').fill(contact.name);
    await app.getField('Phone').fill(contact.phone);
    await app.expectAccessible();
    await app.pressButton('Save');
    await expect(app.getButton('Call Dana Whitfield')).toBeVisible();
    expect(await workspace.admin.getCustomerSettings({ id })).toMatchObject({
      mailDomains: ['northwind.example'],
    });
  });

  test("refuses another customer's domain at its field", async ({ app, workspace }) => {
    const { customerId } = await workspace.findDevice('RECEPTION-01');
    await workspace.admin.updateCustomer({ id: customerId, mailDomains: ['contoso.example'] });
    await app.pressButton('Add domain');
    await app.getField('Domain 1').fill('contoso.example');
    await app.pressButton('Save');
    await expect(app.getText('Another customer already has this domain')).toBeVisible();

    await app.getField('Domain 1').fill('northwind.example');
    await expect(app.getText(/already has this domain/)).toBeHidden();
  });

  test("does not overwrite a colleague's change unasked", async ({ app, workspace }) => {
    await app.getField('Customer name').fill('Northwind Traders');
    await workspace.admin.updateCustomer({ id, contacts: [contact] });
    await app.pressButton('Save');
    await app.pressButton('Use their version');
    await expect(app.getField('Name')).toHaveValue(contact.name);
  });

  test('names who loses access before it moves a device group', async ({ app, workspace }) => {
    await app.pressButton(/^Northwind.*Move/);
    await app.page.getByRole('radio', { name: 'Contoso Legal' }).click();
    await app.pressButton('Move');
    await expect(app.getText(/Harper Helpdesk will no longer see the devices in Northwind/)).toBeVisible();
    await app.expectAccessible();
    await app.pressButton('Move anyway');
    await expect(app.getText('No device groups')).toBeVisible();
    expect(await workspace.findDevice('SRV-DC-01')).toMatchObject({ customerName: 'Contoso Legal' });
  });
});
