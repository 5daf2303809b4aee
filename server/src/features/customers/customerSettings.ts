import { domainToASCII, domainToUnicode } from 'node:url';
import { ApiError, buildSearchText, type CustomerSettings, type ParsedInput } from '@handrail/contract';
import type { Selectable } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import { authorizeCustomer } from '../../core/access/authorize';
import { recordAudit } from '../../core/audit';
import type { Database, DatabaseTransaction, Tables } from '../../core/database/database';
import { selectRecord } from '../../core/database/recordQuery';
import { assertVersion, createValidationError } from '../../core/errors';
import { writeExclusively } from '../mirror/locks';
import { refreshDeviceSearchText } from '../mirror/searchText';
import { assertMayRouteMail } from './assertMayRouteMail';

export type CustomerRow = Selectable<Tables['customers']>;

function loadCustomer(database: Database, actor: Actor, id: string): Promise<CustomerRow> {
  authorizeCustomer(actor, id);
  return selectRecord(database.selectFrom('customers').selectAll(), id);
}

/** Throws 404 when the customer is hidden from the actor, and 409 when it is the reserved one. */
export async function loadEditableCustomer(
  database: Database,
  actor: Actor,
  id: string,
): Promise<CustomerRow> {
  const customer = await loadCustomer(database, actor, id);
  if (customer.isReserved) {
    throw new ApiError(
      409,
      'reservedCustomer',
      `"${customer.name}" only holds tickets, and can't be changed`,
    );
  }
  return customer;
}

export function listDeviceGroups(
  database: Database,
  customerId: string,
): Promise<CustomerSettings['deviceGroups']> {
  return database
    .selectFrom('deviceGroups')
    .select(['id', 'name'])
    .where('customerId', '=', customerId)
    .where('removedAt', 'is', null)
    .orderBy('name')
    .execute();
}

export async function getCustomerSettings(
  database: Database,
  actor: Actor,
  id: string,
): Promise<CustomerSettings> {
  const customer = await loadCustomer(database, actor, id);
  const groups = await listDeviceGroups(database, id);
  const mailDomains = await database
    .selectFrom('mailDomains')
    .select('domain')
    .where('customerId', '=', id)
    .orderBy('domain')
    .execute();
  return {
    ...customer,
    mailDomains: mailDomains.map(({ domain }) => domainToUnicode(domain)),
    deviceGroups: groups.filter((group) => actor.rightsByGroupId.has(group.id)),
  };
}

async function replaceMailDomains(
  transaction: DatabaseTransaction,
  customerId: string,
  mailDomains: string[],
): Promise<void> {
  await transaction.deleteFrom('mailDomains').where('customerId', '=', customerId).execute();
  for (const [index, typedDomain] of mailDomains.entries()) {
    const field = `mailDomains.${index}`;
    const domain = domainToASCII(typedDomain);
    if (!domain) throw createValidationError({ field, message: 'This is not a valid domain' });
    const owner = await transaction
      .insertInto('mailDomains')
      .values({ domain, customerId })
      .onConflict((conflict) => conflict.column('domain').doUpdateSet({ domain }))
      .returning('customerId')
      .executeTakeFirstOrThrow();
    if (owner.customerId !== customerId) {
      throw createValidationError({ field, message: 'Another customer already has this domain' });
    }
  }
}

/** Excludes the mirror, which also writes the customer's name into the search text of its devices. */
export function updateCustomer(
  database: Database,
  actor: Actor,
  { id, version, ...changes }: ParsedInput<'updateCustomer'>,
): Promise<void> {
  return writeExclusively(database, async (transaction) => {
    const customer = await loadEditableCustomer(transaction, actor, id);
    assertVersion(customer, version);
    assertMayRouteMail(actor, await getCustomerSettings(transaction, actor, id), changes);
    const { name = customer.name, contacts = customer.contacts, mailDomains } = changes;
    await transaction
      .updateTable('customers')
      .set({ name, contacts: JSON.stringify(contacts), searchText: buildSearchText('customer', { name }) })
      .where('id', '=', id)
      .execute();
    if (mailDomains) await replaceMailDomains(transaction, id, mailDomains);
    if (name !== customer.name) await refreshDeviceSearchText(transaction, { customerId: id });
    await recordAudit(transaction, {
      actorId: actor.id,
      action: 'customer.update',
      targetType: 'customer',
      targetId: id,
      details: changes,
    });
  });
}
