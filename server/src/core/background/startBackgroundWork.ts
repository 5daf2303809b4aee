import type { PoolConfig } from 'pg';
import type { Logger } from 'pino';
import type { BackgroundWork, Stop } from '../feature';
import { contendForLeadership } from './leadership';
import { schedulePeriodicTask } from './periodicTasks';
import { startQueue } from './queue';

function combineStops(stops: (Stop | undefined)[]): Stop {
  return async () => void (await Promise.all(stops.map(async (stop) => stop?.())));
}

export async function startBackgroundWork(
  features: BackgroundWork[],
  connection: PoolConfig,
  logger: Logger,
): Promise<Stop> {
  function startAsLeader(): Stop {
    logger.info('This process is the leader');
    return combineStops([
      ...features.map((feature) => feature.startAsLeader?.()),
      ...features.flatMap(({ periodicTasks = [] }) =>
        periodicTasks.map((task) => schedulePeriodicTask(task, logger)),
      ),
    ]);
  }

  const queuedTasks = Object.fromEntries(
    features.flatMap((feature) => Object.entries(feature.queuedTasks ?? {})),
  );
  return combineStops([
    await startQueue(connection, queuedTasks, logger),
    contendForLeadership(connection, startAsLeader, logger),
    ...features.map((feature) => feature.start?.()),
  ]);
}
