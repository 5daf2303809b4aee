import { liveAlertStates, liveTicketStatuses, recordKinds, type RecordKind } from '@handrail/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import type { Database } from '../../core/database/database';
import { matchesFilter } from '../../core/database/matchesFilter';
import { selectRecordsOfKind, type AnyRecordQuery } from './selectRecordsOfKind';
import { selectTombstones } from './tombstones';

const recentRecordCount = 200;

/** A round sends its steps in order, and each step's rows by ascending id. */
export interface SyncStep {
  kind: RecordKind | 'tombstone';
  /** A query for the column `id`. */
  ids: RawBuilder<unknown>;
}

function selectColumn(query: AnyRecordQuery, column = 'id'): AnyRecordQuery {
  return query.clearSelect().select(sql.ref<string>(column).as('id'));
}

export function listFullSyncSteps(database: Database, actor: Actor): SyncStep[] {
  const selectIds = (kind: RecordKind, filter: Parameters<typeof matchesFilter>[0] = {}): AnyRecordQuery =>
    selectColumn(selectRecordsOfKind(database, actor, kind)).where(matchesFilter(filter));
  const limitToRecent = (query: AnyRecordQuery): AnyRecordQuery =>
    query.orderBy(sql`created_at desc, id desc`).limit(recentRecordCount);
  const notifications = selectIds('notification');
  const unreadNotifications = notifications.where(sql<boolean>`not read`);
  return [
    {
      kind: 'notification',
      ids: sql`(${limitToRecent(notifications)} union ${limitToRecent(unreadNotifications)})`,
    },
    { kind: 'customer', ids: sql`${selectIds('customer')}` },
    { kind: 'device', ids: sql`${selectIds('device', { removedAt: null })}` },
    { kind: 'alert', ids: sql`${selectIds('alert', { state: liveAlertStates })}` },
    { kind: 'ticket', ids: sql`${selectIds('ticket', { status: liveTicketStatuses })}` },
    { kind: 'job', ids: sql`${limitToRecent(selectIds('job'))}` },
  ];
}

/** Includes records that are no longer live, because a phone may hold any record that it has displayed. */
export function listChangeSteps(
  database: Database,
  actor: Actor,
  isChanged: RawBuilder<boolean>,
): SyncStep[] {
  const selectChanged = (kind: RecordKind): AnyRecordQuery =>
    selectRecordsOfKind(database, actor, kind).where(isChanged);
  const tombstones = selectTombstones(database, actor).where(isChanged).clearSelect();
  // A customer's record holds the counts of its devices, and an alert's record the id of its ticket.
  const dependentIdsByKind: Partial<Record<RecordKind, RawBuilder<unknown>>> = {
    customer: sql`${selectColumn(selectChanged('device'), 'customerId')}
      union ${tombstones.select('customerId').where('kind', '=', 'device')}`,
    alert: sql`${selectColumn(selectChanged('ticket'), 'alertId')}
      union select alert_id from tickets where id in ${tombstones.select('recordId').where('kind', '=', 'ticket')}`,
  };

  function selectAffected(kind: RecordKind): AnyRecordQuery {
    const dependentIds = dependentIdsByKind[kind];
    if (!dependentIds) return selectChanged(kind);
    return selectRecordsOfKind(database, actor, kind).where(
      sql<boolean>`id = any(array(${selectColumn(selectChanged(kind))} union ${dependentIds}))`,
    );
  }

  // OFFSET 0 hides the outer ORDER BY from the planner, which could otherwise prefer to scan the primary key.
  return [
    { kind: 'tombstone', ids: sql`${tombstones.select('id').offset(sql.lit(0))}` },
    ...recordKinds.map((kind) => ({
      kind,
      ids: sql`${selectColumn(selectAffected(kind)).offset(sql.lit(0))}`,
    })),
  ];
}
