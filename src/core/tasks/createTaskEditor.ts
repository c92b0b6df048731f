import type { Clock } from '../device/Clock';
import { computeNextRunAt } from './computeNextRunAt';
import { getNotificationId, type CheckDependencies } from './executeTaskCheck';
import type { Schedule } from './Schedule';
import type { Scheduler } from './startScheduler';
import {
  findCondition,
  isPriceCondition,
  taskInputSchema,
  type Task,
  type TaskInput,
} from './Task';
import { NO_USAGE } from './TaskCheck';
import type { TaskService } from './TaskService';

type TaskEditor = Pick<
  TaskService,
  'createTask' | 'updateTask' | 'setTaskEnabled' | 'resetBaseline' | 'deleteTask'
>;

const EMPTY_BASELINE = { followedPrice: null, lowestAlertedMinor: null, isDescriptionMet: false };

function getNextRun(clock: Clock, schedule: Schedule): Pick<Task, 'nextRunAt' | 'timeZone'> {
  const timeZone = clock.getTimeZone();
  return { timeZone, nextRunAt: computeNextRunAt(schedule, clock.getNow(), timeZone) };
}

function isSameSource(task: Task, input: TaskInput): boolean {
  return (
    task.url === input.url &&
    task.variant === input.variant &&
    task.conditions.some(isPriceCondition) === input.conditions.some(isPriceCondition)
  );
}

/** An edited condition is a new one, so it alerts again when it is true. */
function getBaselineChanges(task: Task, input: TaskInput): Partial<Task> {
  if (!isSameSource(task, input)) return EMPTY_BASELINE;
  const isEdited = (kind: 'price_below' | 'description'): boolean =>
    JSON.stringify(findCondition(task.conditions, kind)) !==
    JSON.stringify(findCondition(input.conditions, kind));
  return {
    ...(isEdited('price_below') && { lowestAlertedMinor: null }),
    ...(isEdited('description') && { isDescriptionMet: false }),
  };
}

export function createTaskEditor(
  { platform, store, notifications }: CheckDependencies,
  scheduler: Scheduler,
): TaskEditor {
  const { clock, cryptography } = platform;
  const startCheck = (taskId: string): void => void scheduler.runCheck(taskId).catch(console.error);

  async function requestPermissionIfNeeded({ isNotificationEnabled }: TaskInput): Promise<void> {
    if (isNotificationEnabled) await notifications.requestPermission().catch(console.error);
  }

  return {
    async createTask(uncheckedInput) {
      const input = taskInputSchema.parse(uncheckedInput);
      await requestPermissionIfNeeded(input);
      const now = clock.getNow();
      const task: Task = {
        ...input,
        ...EMPTY_BASELINE,
        id: cryptography.createUuid(),
        isEnabled: true,
        nextRunAt: now,
        timeZone: clock.getTimeZone(),
        lastCheck: null,
        totalUsage: NO_USAGE,
        createdAt: now,
      };
      await store.insertTask(task);
      startCheck(task.id);
      return task;
    },
    async updateTask(taskId, uncheckedInput) {
      const input = taskInputSchema.parse(uncheckedInput);
      await requestPermissionIfNeeded(input);
      await scheduler.queue.cancelCheck(taskId);
      const task = await store.findTask(taskId);
      if (!task) return;
      await store.patchTask(taskId, () => ({
        ...input,
        ...getBaselineChanges(task, input),
        ...getNextRun(clock, input.schedule),
      }));
      const hasResult = task.lastCheck?.state === 'ok' || task.lastCheck?.state === 'condition_met';
      if (task.isEnabled && !(hasResult && isSameSource(task, input))) startCheck(taskId);
    },
    async setTaskEnabled(taskId, isEnabled) {
      await store.patchTask(taskId, ({ schedule }) => ({
        isEnabled,
        isAwaitingKey: false,
        ...getNextRun(clock, schedule),
      }));
      if (!isEnabled) await scheduler.queue.cancelCheck(taskId);
    },
    async resetBaseline(taskId) {
      await scheduler.queue.cancelCheck(taskId);
      await store.patchTask(taskId, () => EMPTY_BASELINE);
      startCheck(taskId);
    },
    async deleteTask(taskId) {
      await scheduler.queue.cancelCheck(taskId);
      await store.deleteTask(taskId);
      await notifications.cancelNotification(getNotificationId(taskId));
    },
  };
}
