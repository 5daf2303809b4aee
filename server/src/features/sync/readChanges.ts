import { encodeColumns, type ParsedInput, type SyncPage } from '@handrail/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import type { Database } from '../../core/database/database';
import type { Services } from '../../core/services';
import { loadSyncContext } from './loadSyncContext';
import { selectRecordsOfKind } from './selectRecordsOfKind';
import { isWrittenBetween, parseSnapshot } from './snapshots';
import { decryptCursor, encryptCursor, type Checkpoint, type SyncCursor } from './syncCursor';
import { listChangeSteps, listFullSyncSteps, type SyncStep } from './syncSteps';
import { listRemovedRecords, tombstoneRetentionDays } from './tombstones';

/** The one-day margin covers a transaction that was long in progress at the cursor's snapshot. */
const maxCursorAgeMs = (tombstoneRetentionDays - 1) * millisecondsInDay;

function canContinue({ since, round }: SyncCursor, now: Checkpoint): boolean {
  const start = since ?? round?.until;
  if (!start || now.timeMs - start.timeMs > maxCursorAgeMs) return false;
  // A cursor from the future means that the database's files were rolled back.
  return BigInt(parseSnapshot(start.snapshot).nextTxid) <= BigInt(parseSnapshot(now.snapshot).nextTxid);
}

async function countRecords(database: Database, steps: SyncStep[]): Promise<number> {
  const counts = steps.map(({ ids }) => sql`(select count(*) from ${ids} as step)`);
  const { total } = await database
    .selectNoFrom(sql<number>`(${sql.join(counts, sql` + `)})::int`.as('total'))
    .executeTakeFirstOrThrow();
  return total;
}

async function listIdsAfter(
  database: Database,
  step: SyncStep,
  lastId: string,
  limit: number,
): Promise<string[]> {
  const query = sql<{
    id: string;
  }>`select id from ${step.ids} as step where id > ${lastId} order by id limit ${limit}`;
  return (await query.execute(database)).rows.map(({ id }) => id);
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
  const steps = since
    ? listChangeSteps(database, actor, isWrittenBetween(since.snapshot, until.snapshot))
    : listFullSyncSteps(database, actor);

  const fullSync = cursor ? null : { recordCount: await countRecords(database, steps) };
  const removed: SyncPage['removed'] = [];
  const changed: SyncPage['changed'] = [];
  let next: SyncCursor = { since: until, round: null };
  let remainingCount = input.limit;

  for (const [stepIndex, step] of [...steps.entries()].slice(start.stepIndex)) {
    const ids = await listIdsAfter(
      database,
      step,
      stepIndex === start.stepIndex ? start.lastId : '0',
      remainingCount,
    );
    const lastId = ids.at(-1);
    if (!lastId) continue;
    if (step.kind === 'tombstone') {
      removed.push(...(await listRemovedRecords(database, actor, ids)));
    } else {
      const records = await selectRecordsOfKind(database, actor, step.kind)
        .where(sql<boolean>`id = any(${ids})`)
        // Records with similar names have similar fields, which improves compression.
        .orderBy(sql`search_text`)
        .execute();
      changed.push({ kind: step.kind, columns: encodeColumns(step.kind, records) });
    }
    remainingCount -= ids.length;
    if (remainingCount === 0) {
      next = { since, round: { until, stepIndex, lastId } };
      break;
    }
  }
  return { fullSync, removed, changed, cursor: encryptCursor(cursorKey, next), hasMore: next.round !== null };
}
