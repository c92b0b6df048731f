import type { DevicePlatform } from '../device/DevicePlatform';
import type { NotificationService } from '../notifications/createNotificationService';
import { computeNextRunAt } from './computeNextRunAt';
import { createCheckContext, type AgentDependencies } from './createCheckContext';
import type { TaskStore } from './createTaskStore';
import { performCheck, type ReaderDependencies } from './performCheck';
import type { Task } from './Task';
import { addUsage, type TaskCheck } from './TaskCheck';

export interface CheckDependencies extends AgentDependencies, ReaderDependencies {
  platform: DevicePlatform;
  store: TaskStore;
  notifications: NotificationService;
}

export function getNotificationId(taskId: string): string {
  return `task-${taskId}`;
}

/** Performs one check, stores it and notifies. Returns null when `signal` aborted it. */
export async function executeTaskCheck(
  dependencies: CheckDependencies,
  task: Task,
  signal: AbortSignal,
): Promise<TaskCheck | null> {
  const {
    platform: { clock, cryptography },
    store,
    notifications,
  } = dependencies;
  const context = createCheckContext(dependencies, task, signal);
  const { result, changes, alertMessage } = await performCheck(dependencies, context);
  if (signal.aborted) return null;

  // The notification precedes the new baseline, so that a kill in between repeats the alert
  // instead of losing it.
  if (alertMessage && task.isNotificationEnabled) {
    await notifications
      .showNotification({
        id: getNotificationId(task.id),
        channel: 'task_alerts',
        title: task.title,
        body: alertMessage,
        target: { kind: 'task', taskId: task.id },
      })
      .catch(console.error);
  }

  const ranAt = clock.getNow();
  const timeZone = clock.getTimeZone();
  const check: TaskCheck = {
    ...result,
    ...context.getUsage(),
    id: cryptography.createUuid(),
    taskId: task.id,
    ranAt,
  };
  await store.insertCheck(check);
  await store.patchTask(task.id, ({ schedule, totalUsage }) => ({
    ...changes,
    lastCheck: check,
    totalUsage: addUsage(totalUsage, check),
    // Counting from `ranAt` collapses missed periods. A skipped check stays due.
    ...(check.state !== 'skipped' && {
      nextRunAt: computeNextRunAt(schedule, ranAt, timeZone),
      timeZone,
    }),
  }));
  return check;
}
