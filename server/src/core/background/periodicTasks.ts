import type { Logger } from 'pino';
import type { PeriodicTask, Stop } from '../feature';

/** Runs never overlap, and a failed run does not end the schedule. */
export function schedulePeriodicTask(task: PeriodicTask, logger: Logger): Stop {
  const controller = new AbortController();
  let currentRun = Promise.resolve();
  let timer = setTimeout(startRun, task.runsAtStart ? 0 : task.intervalMs);

  function startRun(): void {
    currentRun = task
      .run(controller.signal)
      .catch((err: unknown) => logger.error({ err, task: task.name }, 'Periodic task failed'))
      .finally(() => {
        if (!controller.signal.aborted) timer = setTimeout(startRun, task.intervalMs);
      });
  }

  return () => {
    controller.abort();
    clearTimeout(timer);
    return currentRun;
  };
}
