import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundScheduler } from '../../core/tasks/TaskService';

const TASK_NAME = 'run-due-checks';
const MINIMUM_INTERVAL_MINUTES = 15;

export function createBackgroundScheduler(): BackgroundScheduler {
  return {
    setHandler(handler) {
      defineTask(TASK_NAME, async () => {
        try {
          await handler();
          return BackgroundTaskResult.Success;
        } catch (error) {
          console.error(error);
          return BackgroundTaskResult.Failed;
        }
      });
    },
    setEnabled: (isEnabled) =>
      isEnabled
        ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
        : unregisterTaskAsync(TASK_NAME),
  };
}
