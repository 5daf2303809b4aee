import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundTask } from '../ports/notifications';

const taskName = 'poll-notifications';
// The shortest interval that either system accepts.
const minimumIntervalMinutes = 15;

/** Must be called at module scope: the system can start the task without mounting any component. */
export function defineBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(taskName, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export const backgroundTask: BackgroundTask = {
  register: () => registerTaskAsync(taskName, { minimumInterval: minimumIntervalMinutes }),
  unregister: () => unregisterTaskAsync(taskName),
};
