import type { PageOpener } from '../browser/createPageOpener';
import type { Database } from '../database/Database';
import type { DevicePlatform } from '../device/DevicePlatform';
import { createNotificationService } from '../notifications/createNotificationService';
import type { AgentDependencies } from './createCheckContext';
import { createTaskEditor } from './createTaskEditor';
import { createTaskStore } from './createTaskStore';
import { startScheduler } from './startScheduler';
import type { TaskPlatform, TaskServices } from './TaskService';

interface Dependencies extends AgentDependencies {
  platform: DevicePlatform & TaskPlatform;
  database: Database;
  pageOpener: PageOpener;
}

/** Starts the scheduler, which runs until `tasks.stopScheduler`. */
export function createTaskServices(dependencies: Dependencies): TaskServices {
  const { backgroundScheduler } = dependencies.platform;
  const store = createTaskStore(dependencies);
  const notifications = createNotificationService(dependencies.platform);
  const checkDependencies = { ...dependencies, store, notifications, backgroundScheduler };
  const scheduler = startScheduler(checkDependencies);
  const editor = createTaskEditor(checkDependencies, scheduler);

  return {
    notifications,
    tasks: {
      ...editor,
      observeTasks: store.observeTasks,
      observeTask: store.observeTask,
      observeChecks: store.observeChecks,
      observeCheckingTaskIds: () => scheduler.queue.taskIds$,
      runCheck: scheduler.runCheck,
      runDueChecks: scheduler.runDueChecks,
      stopScheduler: scheduler.stopScheduler,
      async cancelAllWork() {
        await scheduler.queue.cancelAllChecks();
        await backgroundScheduler.setEnabled(false);
        await notifications.cancelAllNotifications();
      },
    },
  };
}
