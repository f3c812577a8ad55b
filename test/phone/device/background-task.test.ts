import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { registerBackgroundTask } from '../../../app/src/device/native/background-task';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

test('registers the task that it defines, every 30 minutes', () => {
  registerBackgroundTask(async () => {});
  expect(registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.calls[0][0], { minimumInterval: 30 });
});

test.each([
  ['Success', () => Promise.resolve()],
  ['Failed', () => Promise.reject(new Error('Network request failed'))],
])('returns %s to the system', async (expectedResult, runTask) => {
  registerBackgroundTask(runTask);
  const [, executeTask] = defineTask.mock.calls[0];
  expect(await executeTask()).toBe(BackgroundTaskResult[expectedResult]);
});

test('only logs a warning if background refresh is restricted', async () => {
  const error = new Error('Background tasks are restricted');
  registerTaskAsync.mockRejectedValueOnce(error);
  const warning = new Promise((resolve) => jest.spyOn(console, 'warn').mockImplementation(resolve));
  registerBackgroundTask(async () => {});
  expect(await warning).toBe(error);
});
