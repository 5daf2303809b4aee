import { z } from 'zod';
import type { EndpointTable } from '../core/endpoint';
import { defineOpenEnum } from '../core/fields';
import { recordKinds, recordSchemas, type RecordKind, type RecordsByKind } from '../records';

const maxSyncPageSize = 2000;

/** Each field's values, in the order of the records. This compresses much better than a list of objects. */
const columnsSchema = z.record(z.string(), z.array(z.unknown()));
type Columns = z.output<typeof columnsSchema>;

export function encodeColumns(kind: RecordKind, records: readonly Record<string, unknown>[]): Columns {
  const fields = Object.keys(recordSchemas[kind].shape);
  return Object.fromEntries(fields.map((field) => [field, records.map((record) => record[field])]));
}

/** The records from index `start` up to `end`. An invalid one is skipped, so that it cannot stall the sync. */
export function decodeRecords<Kind extends RecordKind>(
  kind: Kind,
  columns: Columns,
  start: number,
  end: number,
): RecordsByKind[Kind][] {
  const schema = recordSchemas[kind];
  const fieldNames = Object.keys(schema.shape);
  const records: RecordsByKind[Kind][] = [];
  for (let index = start; index < end; index += 1) {
    const fields: Record<string, unknown> = {};
    for (const name of fieldNames) fields[name] = columns[name]?.[index];
    const { data } = schema.safeParse(fields);
    if (data) records.push(data as RecordsByKind[Kind]);
  }
  return records;
}

const kindSchema = defineOpenEnum(recordKinds);

const syncPageSchema = z.object({
  /**
   * Set on the first page of a full sync, which the server starts whenever it cannot continue from `cursor`.
   * Once `hasMore` is false, the phone must delete every record that it has not received since this page.
   */
  fullSync: z.object({ recordCount: z.number() }).nullable(),
  /** Records that were deleted, or moved to where the caller cannot see them. */
  removed: z.array(z.object({ kind: kindSchema, id: z.string() })),
  changed: z.array(z.object({ kind: kindSchema, columns: columnsSchema })),
  /** The `cursor` of the next request. */
  cursor: z.string(),
  /** False when the phone has caught up. */
  hasMore: z.boolean(),
});
export type SyncPage = z.output<typeof syncPageSchema>;

export const syncEndpoints = {
  getChanges: {
    method: 'GET',
    path: '/sync',
    summary: 'The records that a phone stores, or with `cursor`, the changes since an earlier answer',
    permission: 'signedIn',
    input: z.object({
      cursor: z.string().max(12_000).optional(),
      limit: z.coerce.number<number>().int().min(1).max(maxSyncPageSize).default(maxSyncPageSize),
    }),
    response: syncPageSchema,
  },
} as const satisfies EndpointTable;
