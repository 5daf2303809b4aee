import type { RecordKind, SyncPage } from '@handrail/contract';
import { subDays } from 'date-fns/subDays';
import { difference, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import { isCustomerVisible, isDeviceVisible } from '../../core/access/predicates';
import type { Database } from '../../core/database/database';
import type { RecordQuery } from '../../core/database/recordQuery';
import type { Services } from '../../core/services';
import { selectRecordsOfKind } from './selectRecordsOfKind';

export const tombstoneRetentionDays = 30;

/** The tombstones of records that the actor could see before their deletion or move. */
export function selectTombstones(
  database: Database,
  actor: Actor,
): RecordQuery<'tombstones', { id: string; kind: RecordKind; recordId: string }> {
  return database
    .selectFrom('tombstones')
    .select(['id', 'kind', 'recordId'])
    .where(sql<boolean>`(account_id is null or account_id = ${actor.id})`)
    .where(sql<boolean>`(customer_id is null or ${isCustomerVisible(actor, 'tombstones.customerId')})`)
    .where(sql<boolean>`(group_id is null or kind = 'ticket' or ${isDeviceVisible(actor, 'tombstones')})`);
}

/** Leaves out records that the actor can still see, such as a device that moved between two visible groups. */
export async function listRemovedRecords(
  database: Database,
  actor: Actor,
  tombstoneIds: string[],
): Promise<SyncPage['removed']> {
  const tombstones = await selectTombstones(database, actor).where('id', 'in', tombstoneIds).execute();
  const removed: SyncPage['removed'] = [];
  for (const kind of uniq(tombstones.map((tombstone) => tombstone.kind))) {
    const ids = uniq(
      tombstones.filter((tombstone) => tombstone.kind === kind).map(({ recordId }) => recordId),
    );
    const visibleRecords = await selectRecordsOfKind(database, actor, kind)
      .clearSelect()
      .select(sql<string>`id`.as('id'))
      .where(sql<boolean>`id = any(${ids})`)
      .execute();
    const visibleIds = visibleRecords.map(({ id }) => id);
    removed.push(...difference(ids, visibleIds).map((id) => ({ kind, id })));
  }
  return removed;
}

export async function deleteOldTombstones({ database, clock }: Services): Promise<void> {
  const cutoff = subDays(clock.getTime(), tombstoneRetentionDays).toISOString();
  await database.deleteFrom('tombstones').where('createdAt', '<', cutoff).execute();
}
