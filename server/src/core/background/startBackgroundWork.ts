import type { PoolConfig } from 'pg';
import type { Logger } from 'pino';
import type { BackgroundWork, PeriodicTask, Stop } from '../feature';
import { contendForLeadership } from './leadership';
import { schedulePeriodicTask } from './periodicTasks';
import { runQueue } from './queue';

function combineStops(stops: (Stop | undefined)[]): Stop {
  return async () => void (await Promise.all(stops.map(async (stop) => stop?.())));
}

export function startBackgroundWork(
  features: BackgroundWork[],
  connection: PoolConfig,
  logger: Logger,
): Stop {
  const queuedTasks = Object.fromEntries(
    features.flatMap((feature) => Object.entries(feature.queuedTasks ?? {})),
  );
  const periodicTasks: PeriodicTask[] = [
    {
      name: 'runQueue',
      intervalMs: 2000,
      runsAtStart: true,
      run: (signal) => runQueue(connection, queuedTasks, logger, signal),
    },
    ...features.flatMap((feature) => feature.periodicTasks ?? []),
  ];

  function startAsLeader(): Stop {
    logger.info('This process is the leader');
    return combineStops([
      ...features.map((feature) => feature.startAsLeader?.()),
      ...periodicTasks.map((task) => schedulePeriodicTask(task, logger)),
    ]);
  }

  return combineStops([
    contendForLeadership(connection, startAsLeader, logger),
    ...features.map((feature) => feature.start?.()),
  ]);
}
