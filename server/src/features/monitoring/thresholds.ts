import {
  defaultThresholds,
  type ParsedInput,
  type Thresholds,
  type ThresholdSettings,
} from '@handrail/contract';
import type { Actor } from '../../core/access/Actor';
import { recordAudit } from '../../core/audit';
import type { Database } from '../../core/database/database';
import { matchesFilter } from '../../core/database/matchesFilter';
import { createForbiddenError } from '../../core/errors';
import { authorizeWholeCustomer } from './authorizeWholeCustomer';

/** The stored thresholds by customer id. The key of the workspace's is null. */
export type ThresholdTable = ReadonlyMap<string | null, Thresholds>;

export async function loadThresholdTable(
  database: Database,
  customerIds?: string[],
): Promise<ThresholdTable> {
  const rows = await database
    .selectFrom('alertThresholds')
    .selectAll()
    .$if(customerIds !== undefined, (query) =>
      query.where((where) =>
        where('customerId', 'is', null).or('customerId', '=', where.fn.any(where.val(customerIds ?? []))),
      ),
    )
    .execute();
  return new Map(rows.map(({ customerId, thresholds }) => [customerId, thresholds]));
}

export function resolveThresholds(table: ThresholdTable, customerId: string | null): Thresholds {
  return table.get(customerId) ?? table.get(null) ?? defaultThresholds;
}

export async function loadThresholdSettings(
  database: Database,
  customerId: string | null = null,
): Promise<ThresholdSettings> {
  const table = await loadThresholdTable(database, customerId ? [customerId] : []);
  return { thresholds: resolveThresholds(table, customerId), isCustom: table.has(customerId) };
}

export async function updateThresholds(
  database: Database,
  actor: Actor,
  { thresholds, ...scope }: ParsedInput<'updateThresholds'>,
): Promise<ThresholdSettings> {
  const customerId = scope.customerId ?? null;
  if (customerId) await authorizeWholeCustomer(database, actor, customerId);
  else if (!actor.hasWholeWorkspace) throw createForbiddenError();

  await database.transaction().execute(async (transaction) => {
    if (thresholds) {
      const row = { customerId, thresholds: JSON.stringify(thresholds) };
      await transaction
        .insertInto('alertThresholds')
        .values(row)
        .onConflict((conflict) => conflict.column('customerId').doUpdateSet(row))
        .execute();
    } else {
      await transaction.deleteFrom('alertThresholds').where(matchesFilter({ customerId })).execute();
    }
    await recordAudit(transaction, {
      actorId: actor.id,
      action: 'thresholds.update',
      targetType: customerId ? 'customer' : 'workspace',
      targetId: customerId,
      details: { thresholds },
    });
  });
  return loadThresholdSettings(database, customerId);
}
