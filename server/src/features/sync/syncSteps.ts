import { liveAlertStates, liveTicketStatuses, type RecordKind } from '@handrail/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import type { Database } from '../../core/database/database';
import { matchesFilter } from '../../core/database/matchesFilter';
import { selectRecordsOfKind, type AnyRecordQuery } from './selectRecordsOfKind';
import { selectTombstones } from './tombstones';

const recentRecordCount = 200;

/** A round sends its steps in order, and each step's rows by ascending id. */
interface SyncStep {
  kind: RecordKind | 'tombstone';
  /** A table or a subquery with the column `id`. */
  ids: RawBuilder<unknown>;
}

export interface SyncPlan {
  /** Defines the tables that several steps read. */
  withClause: RawBuilder<unknown>;
  steps: SyncStep[];
}

function selectVisibleIds(database: Database, actor: Actor, kind: RecordKind): AnyRecordQuery {
  return selectRecordsOfKind(database, actor, kind)
    .clearSelect()
    .select(sql<string>`id`.as('id'));
}

export function planFullSync(database: Database, actor: Actor): SyncPlan {
  const selectIds = (kind: RecordKind, filter: Parameters<typeof matchesFilter>[0] = {}): AnyRecordQuery =>
    selectVisibleIds(database, actor, kind).where(matchesFilter(filter));
  const limitToRecent = (query: AnyRecordQuery): AnyRecordQuery =>
    query.orderBy(sql`created_at desc, id desc`).limit(recentRecordCount);
  const notifications = selectIds('notification');
  const unreadNotifications = notifications.where(sql<boolean>`not read`);
  const steps: SyncStep[] = [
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
  return { withClause: sql``, steps };
}

/** Includes records that are no longer live, because a phone may hold any record that it has displayed. */
export function planChanges(database: Database, actor: Actor, isChanged: RawBuilder<boolean>): SyncPlan {
  const selectChanged = (kind: RecordKind): AnyRecordQuery =>
    selectVisibleIds(database, actor, kind).where(isChanged);
  const selectAmong = (kind: RecordKind, ids: RawBuilder<unknown>): RawBuilder<unknown> =>
    sql`${selectVisibleIds(database, actor, kind).where(sql<boolean>`id = any(array(${ids}))`)}`;

  // MATERIALIZED hides a step's ORDER BY from the planner, which could otherwise prefer to scan the primary key.
  const withClause = sql`with
    new_tombstones as materialized ${selectTombstones(database, actor).select('customerId').where(isChanged)},
    changed_devices as materialized ${selectChanged('device').select(sql`customer_id`.as('customerId'))},
    changed_tickets as materialized ${selectChanged('ticket').select(sql`alert_id`.as('alertId'))},
    changed_jobs as materialized ${selectChanged('job')},
    changed_notifications as materialized ${selectChanged('notification')}`;
  // A customer's record holds the counts of its devices, and an alert's record the id of its ticket.
  const customerIds = sql`select id from customers where ${isChanged}
    union all select customer_id from changed_devices
    union all select customer_id from new_tombstones where kind = 'device'`;
  const alertIds = sql`select id from alerts where ${isChanged}
    union all select alert_id from changed_tickets
    union all select (select alert_id from tickets where id = record_id) from new_tombstones where kind = 'ticket'`;
  const steps: SyncStep[] = [
    { kind: 'tombstone', ids: sql`new_tombstones` },
    { kind: 'device', ids: sql`changed_devices` },
    { kind: 'customer', ids: selectAmong('customer', customerIds) },
    { kind: 'alert', ids: selectAmong('alert', alertIds) },
    { kind: 'ticket', ids: sql`changed_tickets` },
    { kind: 'job', ids: sql`changed_jobs` },
    { kind: 'notification', ids: sql`changed_notifications` },
  ];
  return { withClause, steps };
}
