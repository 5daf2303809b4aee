import { buildSearchText } from '@handrail/contract';
import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../../core/database/database';

/** A contact's address wins over its domain. An address that several customers list is left to its domain. */
export async function findSenderCustomerId(database: Database, email: string): Promise<string | undefined> {
  const [customer, otherCustomer] = await database
    .selectFrom('customers')
    .select('id')
    .where(sql<boolean>`contacts @> ${JSON.stringify([{ email }])}::jsonb`)
    .limit(2)
    .execute();
  if (customer && !otherCustomer) return customer.id;

  const mailDomain = await database
    .selectFrom('mailDomains')
    .select('customerId')
    .where('domain', '=', email.slice(email.lastIndexOf('@') + 1))
    .executeTakeFirst();
  return mailDomain?.customerId;
}

export async function findContactName(
  database: Database,
  customerId: string,
  email: string | null,
): Promise<string | null> {
  if (!email) return null;
  const { contacts } = await database
    .selectFrom('customers')
    .select('contacts')
    .where('id', '=', customerId)
    .executeTakeFirstOrThrow();
  return contacts.find((contact) => contact.email === email)?.name ?? null;
}

/** Returns the id of the customer for unknown senders. It has no device group, so only admins see it. */
export async function ensureReservedCustomer(transaction: DatabaseTransaction): Promise<string> {
  const name = 'Unknown senders';
  await transaction
    .insertInto('customers')
    .values({ name, isReserved: true, searchText: buildSearchText('customer', { name }) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { id } = await transaction
    .selectFrom('customers')
    .select('id')
    .where('isReserved', '=', true)
    .executeTakeFirstOrThrow();
  return id;
}
