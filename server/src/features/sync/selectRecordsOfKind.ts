import type { RecordKind } from '@handrail/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import type { Database, Tables } from '../../core/database/database';
import { selectAlerts } from '../alerts/selectAlerts';
import { selectCustomers } from '../customers/selectCustomers';
import { selectDevices } from '../devices/selectDevices';
import { selectJobs } from '../jobs/selectJobs';
import { selectNotifications } from '../notifications/selectNotifications';
import { selectTickets } from '../tickets/selectTickets';

/** A `RecordQuery` whose kind is known only at run time, so its columns are named with `sql`. */
export type AnyRecordQuery = SelectQueryBuilder<Tables, never, { id: string }>;

const selectorsByKind = {
  device: selectDevices,
  customer: selectCustomers,
  alert: selectAlerts,
  ticket: selectTickets,
  job: selectJobs,
  notification: selectNotifications,
};

export function selectRecordsOfKind(database: Database, actor: Actor, kind: RecordKind): AnyRecordQuery {
  return selectorsByKind[kind](database, actor) as unknown as AnyRecordQuery;
}
