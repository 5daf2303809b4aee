import { encodeColumns, type ParsedInput, type RecordKind, type SyncPage } from '@handrail/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import type { Database } from '../../core/database/database';
import type { Services } from '../../core/services';
import { loadSyncContext } from './loadSyncContext';
import { selectRecordsOfKind } from './selectRecordsOfKind';
import { isWrittenBetween, parseSnapshot } from './snapshots';
import { decryptCursor, encryptCursor, type Checkpoint, type SyncCursor } from './syncCursor';
import { planChanges, planFullSync, type SyncPlan } from './syncSteps';
import { listRemovedRecords, tombstoneRetentionDays } from './tombstones';

/** The one-day margin covers a transaction that was long in progress at the cursor's snapshot. */
const maxCursorAgeMs = (tombstoneRetentionDays - 1) * millisecondsInDay;

interface StepPosition {
  stepIndex: number;
  lastId: string;
}

function canContinue({ since, round }: SyncCursor, now: Checkpoint): boolean {
  const start = since ?? round?.until;
  if (!start || now.timeMs - start.timeMs > maxCursorAgeMs) return false;
  // A cursor from the future means that the database's files were rolled back.
  return BigInt(parseSnapshot(start.snapshot).nextTxid) <= BigInt(parseSnapshot(now.snapshot).nextTxid);
}

async function countRecords(database: Database, { steps }: SyncPlan): Promise<number> {
  const counts = steps.map(({ ids }) => sql`(select count(*) from ${ids} as step)`);
  const { total } = await database
    .selectNoFrom(sql<number>`(${sql.join(counts, sql` + `)})::int`.as('total'))
    .executeTakeFirstOrThrow();
  return total;
}

/** The ids of the next page, from all remaining steps in one statement. */
async function listPageIds(
  database: Database,
  { withClause, steps }: SyncPlan,
  start: StepPosition,
  limit: number,
): Promise<{ stepIndex: number; id: string }[]> {
  const stepQueries = steps.map(({ ids }, stepIndex) => {
    const lastId = stepIndex === start.stepIndex ? start.lastId : '0';
    return sql`(select ${sql.lit(stepIndex)} as step_index, id from ${ids} as step
      where id > ${lastId} order by id limit ${limit})`;
  });
  const { rows } = await sql<{ stepIndex: number; id: string }>`${withClause}
    select * from (${sql.join(stepQueries.slice(start.stepIndex), sql` union all `)}) as steps
    order by step_index, id limit ${limit}`.execute(database);
  return rows;
}

async function loadChangedRecords(
  database: Database,
  actor: Actor,
  kind: RecordKind,
  ids: string[],
): Promise<SyncPage['changed'][number]> {
  const records = await selectRecordsOfKind(database, actor, kind)
    .where(sql<boolean>`id = any(${ids})`)
    // Records with similar names have similar fields, which improves compression.
    .orderBy(sql`search_text`)
    .execute();
  return { kind, columns: encodeColumns(kind, records) };
}

/**
 * A round sends what was committed between two snapshots. It reads current rows and needs no transaction,
 * because a row that changes during the round belongs to the next one.
 */
export async function readChanges(
  services: Services,
  actor: Actor,
  input: ParsedInput<'getChanges'>,
): Promise<SyncPage> {
  const { database } = services;
  const { now, cursorKey } = await loadSyncContext(services, actor);
  const received = decryptCursor(cursorKey, input.cursor ?? '');
  const cursor = received && canContinue(received, now) ? received : null;
  const since = cursor?.since ?? null;
  const { until, ...start } = cursor?.round ?? { until: now, stepIndex: 0, lastId: '0' };
  const plan = since
    ? planChanges(database, actor, isWrittenBetween(since.snapshot, until.snapshot))
    : planFullSync(database, actor);

  const fullSync = cursor ? null : { recordCount: await countRecords(database, plan) };
  const rows = await listPageIds(database, plan, start, input.limit);
  const removed: SyncPage['removed'] = [];
  const changed: SyncPage['changed'] = [];
  for (const [stepIndex, { kind }] of plan.steps.entries()) {
    const ids = rows.filter((row) => row.stepIndex === stepIndex).map(({ id }) => id);
    if (ids.length === 0) continue;
    if (kind === 'tombstone') removed.push(...(await listRemovedRecords(database, actor, ids)));
    else changed.push(await loadChangedRecords(database, actor, kind, ids));
  }

  const lastRow = rows[input.limit - 1];
  const next: SyncCursor = lastRow
    ? { since, round: { until, stepIndex: lastRow.stepIndex, lastId: lastRow.id } }
    : { since: until, round: null };
  return { fullSync, removed, changed, cursor: encryptCursor(cursorKey, next), hasMore: next.round !== null };
}
