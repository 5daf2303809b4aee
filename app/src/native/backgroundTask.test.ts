import { registerTaskAsync } from 'expo-background-task';
import { defineTask, type TaskManagerTaskBody } from 'expo-task-manager';
import { backgroundTask, defineBackgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
}));

test('the defined task is registered with a 15-minute interval', async () => {
  defineBackgroundTask(async () => {});
  await backgroundTask.register();
  const [taskName] = jest.mocked(defineTask).mock.lastCall!;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test.each([
  ['success', () => Promise.resolve()],
  ['failed', () => Promise.reject(new Error('offline'))],
])('the result %s is returned to the system', async (expected, runTask) => {
  defineBackgroundTask(runTask);
  const [, executeTask] = jest.mocked(defineTask).mock.lastCall!;
  expect(await executeTask({} as TaskManagerTaskBody)).toBe(expected);
});
