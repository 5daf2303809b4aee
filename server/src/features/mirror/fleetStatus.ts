import type { FleetStatus } from '@handrail/contract';
import { sql } from 'kysely';
import { FleetError } from '../../fleet/FleetError';
import type { MirrorServices } from './MirrorServices';

// A report expires by the database's clock, which is the one that all server processes share.
const isReachable = sql<boolean>`(reachable and reported_at > now() - interval '90 seconds')`;
const lastChangeTime = sql<string>`case when reachable = ${isReachable} then since else reported_at end`;

/** The fleet also counts as unreachable since the last report when no leader has reported lately. */
export function getFleetStatus({ database }: Pick<MirrorServices, 'database'>): Promise<FleetStatus> {
  return database
    .selectFrom('fleetStatus')
    .select([isReachable.as('reachable'), lastChangeTime.as('since')])
    .executeTakeFirstOrThrow();
}

export async function reportFleetStatus(
  { database, clock }: MirrorServices,
  reachable: boolean,
): Promise<void> {
  await database
    .updateTable('fleetStatus')
    .set({
      reachable,
      since: sql`case when ${isReachable} = ${reachable} then ${lastChangeTime} else ${clock.getTime()} end`,
      reportedAt: sql`now()`,
    })
    .execute();
}

/** Extends a reachable status, and never restores one: after a gap, only a reconcile makes the data current. */
export async function renewFleetStatus({ database }: MirrorServices): Promise<void> {
  await database
    .updateTable('fleetStatus')
    .set({ reportedAt: sql`now()` })
    .where(isReachable)
    .execute();
}

/** Devices need time to return after any new connection, even one that followed no reported outage. */
export async function reportNewConnection({ database, clock }: MirrorServices): Promise<void> {
  await database.updateTable('fleetStatus').set({ since: clock.getTime() }).where(isReachable).execute();
}

/** Reports the fleet as unreachable when `request` rejects with a FleetError. Rethrows every error. */
export async function detectFleetFailure(services: MirrorServices, request: Promise<void>): Promise<void> {
  try {
    await request;
  } catch (error) {
    if (error instanceof FleetError) await reportFleetStatus(services, false);
    throw error;
  }
}
