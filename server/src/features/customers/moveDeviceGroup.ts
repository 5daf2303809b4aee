import { ApiError, type ParsedInput } from '@handrail/contract';
import { isEqual, unionWith } from 'es-toolkit';
import { sql } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import { listViewerIds } from '../../core/access/listViewerIds';
import { recordAudit } from '../../core/audit';
import type { Database, DatabaseTransaction } from '../../core/database/database';
import { lockMatchingDevices } from '../../core/database/lockDevices';
import { matchesFilter } from '../../core/database/matchesFilter';
import { selectRecord } from '../../core/database/recordQuery';
import { createNotFoundError } from '../../core/errors';
import { writeExclusively } from '../mirror/locks';
import { refreshDeviceSearchText } from '../mirror/searchText';
import { unassignHiddenTickets } from '../tickets/assignees';
import { describeAccessChanges, listGroupViewerIds } from './accessChanges';
import { listDeviceGroups, loadEditableCustomer, type CustomerRow } from './customerSettings';

interface Move {
  group: { id: string; name: string };
  source: CustomerRow;
  target: CustomerRow;
}

async function loadViewerIds(
  database: Database,
  { group, source, target }: Move,
): Promise<Record<keyof Move, string[]>> {
  return {
    group: await listGroupViewerIds(database, group.id),
    source: await listViewerIds(database, { customerId: source.id }),
    target: await listViewerIds(database, { customerId: target.id }),
  };
}

async function moveContactsAndDomains(
  transaction: DatabaseTransaction,
  { source, target }: Move,
): Promise<void> {
  const contacts = JSON.stringify(unionWith(target.contacts, source.contacts, isEqual));
  await transaction.updateTable('customers').set({ contacts }).where('id', '=', target.id).execute();
  await transaction.updateTable('customers').set({ contacts: '[]' }).where('id', '=', source.id).execute();
  await transaction
    .updateTable('mailDomains')
    .set({ customerId: target.id })
    .where('customerId', '=', source.id)
    .execute();
}

/**
 * Only admins see a customer without groups, so its last group takes all tickets, contacts and domains along.
 * The empty customer stays, with its thresholds and the accounts limited to it, so that the group can move back.
 * Returns whether any ticket or contact moved.
 */
async function moveRecords(transaction: DatabaseTransaction, move: Move): Promise<boolean> {
  const { group, source, target } = move;
  const isLastGroup = (await listDeviceGroups(transaction, source.id)).every(({ id }) => id === group.id);
  // The cascade would lock the devices in no particular order, and could deadlock with their other writers.
  await lockMatchingDevices(transaction, sql`group_id = ${group.id} or customer_id = ${target.id}`);
  await transaction
    .updateTable('deviceGroups')
    .set({ customerId: target.id })
    .where('id', '=', group.id)
    .execute();
  await refreshDeviceSearchText(transaction, { customerId: target.id });

  const { numUpdatedRows } = await transaction
    .updateTable('tickets')
    .set({ customerId: target.id })
    .where(matchesFilter({ customerId: source.id, groupId: isLastGroup ? undefined : group.id }))
    .executeTakeFirstOrThrow();
  for (const { id } of [source, target]) await unassignHiddenTickets(transaction, id);
  if (isLastGroup) await moveContactsAndDomains(transaction, move);
  return numUpdatedRows > 0 || (isLastGroup && source.contacts.length > 0);
}

/** Describes the effect on access by comparing the access views, so that the rule is not written twice. */
async function applyMove(transaction: DatabaseTransaction, move: Move): Promise<string[]> {
  const previous = await loadViewerIds(transaction, move);
  const hasMovedRecords = await moveRecords(transaction, move);
  const current = await loadViewerIds(transaction, move);

  const { group, source, target } = move;
  const changes = [
    { subject: `the devices in ${group.name}`, previousIds: previous.group, currentIds: current.group },
    {
      subject: `the tickets and contacts of ${target.name}`,
      previousIds: previous.target,
      currentIds: current.target,
    },
  ];
  if (hasMovedRecords) {
    changes.push({
      subject: 'the tickets or contacts that move',
      previousIds: previous.source,
      currentIds: current.target,
    });
  }
  if ((await listDeviceGroups(transaction, source.id)).length > 0) {
    changes.push({
      subject: `what stays with ${source.name}`,
      previousIds: previous.source,
      currentIds: current.source,
    });
  }
  return describeAccessChanges(transaction, changes);
}

/** Never edits the customers that an account is limited to. */
export function moveDeviceGroup(
  database: Database,
  actor: Actor,
  { id, customerId, acceptsAccessChanges }: ParsedInput<'moveDeviceGroup'>,
): Promise<void> {
  if (!actor.rightsByGroupId.has(id)) throw createNotFoundError();
  return writeExclusively(database, async (transaction) => {
    const group = await selectRecord(transaction.selectFrom('deviceGroups').selectAll(), id);
    const source = await loadEditableCustomer(transaction, actor, group.customerId);
    const target = await loadEditableCustomer(transaction, actor, customerId);
    if (source.id === target.id) return;

    const accessChanges = await applyMove(transaction, { group, source, target });
    if (accessChanges.length > 0 && !acceptsAccessChanges) {
      // Throwing rolls the move back.
      throw new ApiError(409, 'accessWouldChange', accessChanges.join('\n'));
    }
    await recordAudit(transaction, {
      actorId: actor.id,
      action: 'deviceGroup.move',
      targetType: 'deviceGroup',
      targetId: id,
      details: { previousCustomerId: source.id, customerId, accessChanges },
    });
  });
}
