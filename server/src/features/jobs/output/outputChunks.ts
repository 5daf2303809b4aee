import { outputRetentionDays, type JobDetail } from '@handrail/contract';
import { subDays } from 'date-fns/subDays';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../core/database/database';
import type { Clock, Services } from '../../../core/services';

export const maxChunkLength = 64 * 1024;
const maxResponseLength = 8 * maxChunkLength;

type OutputPage = Pick<JobDetail, 'output' | 'nextOffset' | 'hasMoreOutput' | 'currentLine'>;

function selectOutputLength(jobId: string): RawBuilder<number> {
  return sql`(select coalesce(max(end_offset), 0) from job_output_chunks where job_id = ${jobId})`;
}

export async function readOutputLength(database: Database, jobId: string): Promise<number> {
  const query = database.selectNoFrom(selectOutputLength(jobId).as('outputLength'));
  return (await query.executeTakeFirstOrThrow()).outputLength;
}

/** One statement, so that a line is never in both `output` and `currentLine`. */
export async function readOutput(database: Database, jobId: string, offset: number): Promise<OutputPage> {
  const { text, nextOffset, outputLength, currentLine } = await database
    .selectFrom('jobOutputChunks')
    .select([
      sql<string>`coalesce(string_agg(text, '' order by end_offset), '')`.as('text'),
      sql<number>`coalesce(max(end_offset), ${offset})`.as('nextOffset'),
      sql<string>`coalesce((select current_line from job_runs where job_id = ${jobId}), '')`.as(
        'currentLine',
      ),
      selectOutputLength(jobId).as('outputLength'),
    ])
    .where('jobId', '=', jobId)
    .where('endOffset', '>', offset)
    .where('endOffset', '<=', offset + maxResponseLength)
    .executeTakeFirstOrThrow();
  const textOffset = nextOffset - text.length;
  return {
    output: text.slice(offset - textOffset),
    nextOffset,
    hasMoreOutput: nextOffset < outputLength,
    currentLine,
  };
}

export function getRetentionCutoff(clock: Clock): string {
  return subDays(clock.getTime(), outputRetentionDays).toISOString();
}

export async function deleteExpiredOutput({ database, clock }: Services): Promise<void> {
  await database.deleteFrom('jobOutputChunks').where('createdAt', '<', getRetentionCutoff(clock)).execute();
}
