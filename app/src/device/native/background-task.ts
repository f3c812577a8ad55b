import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refresh-campus-content';
const INTERVAL_MINUTES = 30;

/** Call it while the bundle loads: the OS may launch the app headless, for this task alone. */
export function registerBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  // Where background refresh is off, content is still refreshed whenever the app opens.
  registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }).catch(console.warn);
}
