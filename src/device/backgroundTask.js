import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'scheduled-refresh';
const INTERVAL_MINUTES = 60;

export function registerBackgroundTask(runTask) {
  defineTask(TASK_NAME, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
}
