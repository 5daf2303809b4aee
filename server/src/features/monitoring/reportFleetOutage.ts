import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { max } from 'date-fns/max';
import type { Services } from '../../core/services';
import { getFleetStatus } from '../mirror/fleetStatus';
import { createNotifications } from '../notifications/createNotifications';

const minOutageMinutes = 5;

const outageMessage = {
  severity: 'critical',
  title: 'Monitoring is blind',
  body: `MeshCentral has been unreachable for over ${minOutageMinutes} minutes. No alert can be raised until it's back.`,
} as const;

const recoveryMessage = {
  severity: 'warning',
  title: 'Monitoring is back',
  body: 'MeshCentral is reachable again. Problems that began and ended meanwhile were not seen.',
} as const;

/**
 * Notifies admins once when the fleet has been unreachable for `minOutageMinutes`, and once when it is back.
 * Time before `leaderSince` does not count, because this server's own downtime also reads as unreachable.
 */
export async function reportFleetOutage(services: Services, leaderSince: Date): Promise<void> {
  const { reachable, since } = await getFleetStatus(services);
  const now = services.clock.getTime();
  if (!reachable && differenceInMinutes(now, max([since, leaderSince])) < minOutageMinutes) return;

  await services.database.transaction().execute(async (transaction) => {
    const changedRow = reachable
      ? await transaction.deleteFrom('reportedFleetOutage').returningAll().executeTakeFirst()
      : await transaction
          .insertInto('reportedFleetOutage')
          .values({ isReported: true })
          .onConflict((conflict) => conflict.doNothing())
          .returningAll()
          .executeTakeFirst();
    if (!changedRow) return;
    await createNotifications(transaction, {
      ...(reachable ? recoveryMessage : outageMessage),
      targetType: 'workspace',
      targetId: 'monitoring',
      scope: null,
      createdAt: now,
    });
  });
}
