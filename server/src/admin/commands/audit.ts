import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import type { AdminContext } from '../context';
import { findAccount } from '../findAccount';
import { printLine, printTable } from '../output';

const exportBatchSize = 2000;
const csvColumns = [
  'id',
  'time',
  'actor',
  'action',
  'targetType',
  'targetId',
  'targetName',
  'details',
] as const;

type AuditRow = Record<(typeof csvColumns)[number], string>;

interface AuditFilter {
  accountId?: string;
  action?: string;
  since?: string;
  before?: string;
}

interface AuditOptions extends Omit<AuditFilter, 'accountId'> {
  account?: string;
  limit: number;
  csv?: string;
}

function listEntries(
  database: Database,
  { accountId, action, since, before }: AuditFilter,
  { order, limit, afterId = '0' }: { order: 'asc' | 'desc'; limit: number; afterId?: string },
): Promise<AuditRow[]> {
  let query = database
    .selectFrom('auditEntries as e')
    .select([
      'e.id',
      'e.createdAt as time',
      sql<string>`coalesce((select email from accounts where id = e.actor_id), '')`.as('actor'),
      'e.action',
      'e.targetType',
      sql<string>`coalesce(e.target_id, '')`.as('targetId'),
      sql<string>`coalesce(case e.target_type
        when 'account' then (select email from accounts where id = e.target_id::bigint)
        when 'customer' then (select name from customers where id = e.target_id::bigint)
        when 'device' then (select name from devices where id = e.target_id::bigint) end, '')`.as(
        'targetName',
      ),
      sql<string>`e.details::text`.as('details'),
    ])
    .where('e.id', '>', afterId);
  if (accountId) {
    query = query.where((where) =>
      where('actorId', '=', accountId).or(where.and({ targetType: 'account', targetId: accountId })),
    );
  }
  if (action)
    query = query.where(sql<boolean>`starts_with(lower(e.action) || '.', lower(${action.trim()}) || '.')`);
  if (since) query = query.where('e.createdAt', '>=', since);
  if (before) query = query.where('e.createdAt', '<', before);
  return query.orderBy('e.id', order).limit(limit).execute();
}

/** Streams in batches, so memory does not grow with the log. */
async function exportEntries(
  database: Database,
  filter: AuditFilter,
  output: NodeJS.WritableStream,
): Promise<void> {
  async function* readEntries(): AsyncGenerator<AuditRow> {
    let rows: AuditRow[] = [];
    do {
      rows = await listEntries(database, filter, {
        order: 'asc',
        limit: exportBatchSize,
        afterId: rows.at(-1)?.id,
      });
      yield* rows;
    } while (rows.length === exportBatchSize);
  }

  // The byte order mark makes Excel read UTF-8.
  const csv = stringify({ header: true, columns: csvColumns, escape_formulas: true, bom: true });
  await pipeline(readEntries, csv, output);
}

export async function runAudit(
  context: AdminContext,
  { account, limit, csv, ...options }: AuditOptions,
): Promise<void> {
  const database = await context.getDatabase();
  const filter = { ...options, accountId: account && (await findAccount(database, account)).id };

  if (csv === '-') return exportEntries(database, filter, process.stdout);
  if (csv) {
    await exportEntries(database, filter, createWriteStream(csv, { flags: 'wx', mode: 0o600 }));
    return printLine(`Wrote ${csv}.`);
  }

  const rows = await listEntries(database, filter, { order: 'desc', limit });
  printTable([
    ['TIME', 'ACTOR', 'ACTION', 'TARGET', 'DETAILS'],
    ...rows
      .toReversed()
      .map(({ time, actor, action, targetType, targetId, targetName, details }) => [
        time,
        actor || '-',
        action,
        `${targetType} ${targetName || targetId}`,
        details,
      ]),
  ]);
}
