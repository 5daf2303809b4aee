import type { SeedContext } from './SeedContext';

/** The numbers are in the range that is reserved for fiction. */
export const contacts = {
  dana: { name: 'Dana Whitfield', email: 'dana@northwind.example', phone: '+1 202 555 0143' },
  omar: { name: 'Omar Haddad', email: 'omar@northwind.example', phone: '+1 202 555 0178' },
  priya: { name: 'Priya Raman', email: 'p.raman@contoso.example', phone: '+1 312 555 0120 ext. 14' },
  louis: { name: 'Louis Moreau', email: 'l.moreau@contoso.example', phone: null },
  jonas: { name: 'Jonas Krüger', email: 'jkrueger@fabrikam.example', phone: '+1 414 555 0109' },
};

const customers = [
  { name: 'Northwind', domain: 'northwind.example', members: [contacts.dana, contacts.omar] },
  { name: 'Contoso Legal', domain: 'contoso.example', members: [contacts.priya, contacts.louis] },
  { name: 'Fabrikam Engineering', domain: 'fabrikam.example', members: [contacts.jonas] },
];

export async function seedContacts({ services: { database } }: SeedContext): Promise<void> {
  for (const { name, domain, members } of customers) {
    const customer = await database
      .updateTable('customers')
      .set({ contacts: JSON.stringify(members) })
      .where('name', '=', name)
      .returning('id')
      .executeTakeFirst();
    if (customer)
      await database.insertInto('mailDomains').values({ domain, customerId: customer.id }).execute();
  }
}
