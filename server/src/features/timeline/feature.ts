import {
  idSchema,
  timelineKinds,
  type timelineEndpoints,
  type TimelineEntry,
  type TimelineKind,
} from '@handrail/contract';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Actor } from '../../core/access/Actor';
import { authorizeDevice } from '../../core/access/authorize';
import { isCustomerVisible } from '../../core/access/predicates';
import { lookUpName } from '../../core/database/lookups';
import type { Feature } from '../../core/feature';
import { cursorTimeSchema, decodeCursor, encodeCursor } from '../../core/http/cursor';
import type { Services } from '../../core/services';

const cursorSchema = z.tuple([cursorTimeSchema, z.enum(timelineKinds), idSchema]);

const sourceColumns = sql`(record_id, device_id, created_at, title, status, severity, account_id)`;

function selectSources(actor: Actor): Record<TimelineKind, RawBuilder<unknown>> {
  return {
    alert: sql`select id, device_id, created_at, title, state, severity, null::bigint from alerts`,
    job: sql`select id, device_id, created_at, label, status, null, author_id from jobs`,
    // A ticket stays with its customer when its device moves to another.
    ticket: sql`select id, device_id, created_at, subject, status, null, assignee_id from tickets
      where ${isCustomerVisible(actor, 'tickets.customerId')}`,
    connection: sql`select id, device_id, created_at, 'Remote connection', null, null, account_id
      from connections`,
  };
}

export function createTimelineFeature({ database }: Services): Feature<typeof timelineEndpoints> {
  return {
    handlers: {
      async listTimeline({ deviceId, cursor, limit }, { actor }) {
        await authorizeDevice(database, actor, deviceId);
        const position = cursor ? decodeCursor(cursor, cursorSchema) : undefined;

        // Each source is limited on its own, so that it reads only one page of its index.
        const sourcePages = Object.entries(selectSources(actor)).map(([kind, source]) => {
          const isAfterCursor = position
            ? sql`(created_at, ${sql.lit(kind)}, record_id) < (${sql.join(position)})`
            : sql`true`;
          return sql`(
            select ${sql.lit(kind)} as kind, * from (${source}) as source ${sourceColumns}
            where device_id = ${deviceId} and ${isAfterCursor}
            order by created_at desc, record_id desc limit ${limit + 1}
          )`;
        });
        const { rows } = await sql<TimelineEntry>`
          select *, kind || ':' || record_id as id, ${lookUpName('accounts', 'entries.accountId')} as account_name
          from (${sql.join(sourcePages, sql` union all `)}) as entries
          order by created_at desc, kind desc, record_id desc limit ${limit + 1}`.execute(database);

        const last = rows[limit - 1];
        const nextCursor =
          last && rows.length > limit ? encodeCursor([last.createdAt, last.kind, last.recordId]) : null;
        return { items: rows.slice(0, limit), nextCursor };
      },
    },
  };
}
