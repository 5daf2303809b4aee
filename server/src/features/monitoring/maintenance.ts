import { addMinutes } from 'date-fns/addMinutes';
import type { Actor } from '../../core/access/Actor';
import { recordAudit } from '../../core/audit';
import type { Services } from '../../core/services';

interface MaintenanceTarget {
  type: 'device' | 'customer';
  id: string;
}

/** Null when the target is not in maintenance. */
export async function loadMaintenanceEnd(
  { database, clock }: Services,
  { type, id }: MaintenanceTarget,
): Promise<string | null> {
  const window = await database
    .selectFrom('maintenanceWindows')
    .select('endsAt')
    .where(`${type}Id`, '=', id)
    .where('endsAt', '>', clock.getTime().toISOString())
    .executeTakeFirst();
  return window?.endsAt ?? null;
}

/** The caller authorizes the target. A null `minutes` ends the maintenance. */
export async function updateMaintenance(
  { database, clock }: Services,
  actor: Actor,
  { type, id }: MaintenanceTarget,
  minutes: number | null,
): Promise<void> {
  const column = `${type}Id` as const;
  const endsAt = minutes === null ? null : addMinutes(clock.getTime(), minutes);
  await database.transaction().execute(async (transaction) => {
    if (endsAt) {
      await transaction
        .insertInto('maintenanceWindows')
        .values({ [column]: id, endsAt })
        .onConflict((conflict) => conflict.column(column).doUpdateSet({ endsAt }))
        .execute();
    } else {
      await transaction.deleteFrom('maintenanceWindows').where(column, '=', id).execute();
    }
    await recordAudit(transaction, {
      actorId: actor.id,
      action: endsAt ? 'maintenance.start' : 'maintenance.end',
      targetType: type,
      targetId: id,
      details: { endsAt },
    });
  });
}
