import { severities } from '@handrail/contract';
import { sql, type RawBuilder } from 'kysely';

/** A number that grows with the severity in `column`. */
export function rankSeverity(column: string): RawBuilder<number> {
  return sql`array_position(${severities}::text[], ${sql.ref(column)})`;
}
