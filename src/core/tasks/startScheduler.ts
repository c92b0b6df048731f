import { concatMap, distinctUntilChanged, filter, map, merge, type Subscription } from 'rxjs';
import { observeInterval } from '../device/observeInterval';
import { convertRunAt } from './computeNextRunAt';
import { createCheckQueue, type CheckQueue } from './createCheckQueue';
import { executeTaskCheck, type CheckDependencies } from './executeTaskCheck';
import type { Task } from './Task';
import type { TaskCheck } from './TaskCheck';
import type { BackgroundScheduler, TaskService } from './TaskService';

const POLL_INTERVAL_MS = 60_000;

export interface SchedulerDependencies extends CheckDependencies {
  backgroundScheduler: BackgroundScheduler;
}

export interface Scheduler extends Pick<
  TaskService,
  'runCheck' | 'runDueChecks' | 'stopScheduler'
> {
  readonly queue: CheckQueue;
}

/** Runs due checks at launch, on return, on reconnection and every minute while the app runs. */
export function startScheduler(dependencies: SchedulerDependencies): Scheduler {
  const { platform, store } = dependencies;
  const queue = createCheckQueue();
  const pendingScans = new Set<Promise<unknown>>();
  let isStopped = false;

  async function enqueueCheck(taskId: string, isScheduled: boolean): Promise<TaskCheck | null> {
    if (isStopped) return null;
    return queue.enqueueCheck(taskId, async (signal) => {
      // The task is read after the claim, because an earlier check may have just served it.
      const task = await store.findTask(taskId);
      if (!task || (isScheduled && !(await isTaskDue(dependencies, task)))) return null;
      return executeTaskCheck(dependencies, task, signal);
    });
  }

  async function runDueChecks(): Promise<void> {
    if (isStopped) return;
    const scan = listDueTaskIds(dependencies);
    pendingScans.add(scan);
    const taskIds = await scan.finally(() => pendingScans.delete(scan));
    await Promise.all(taskIds.map((taskId) => enqueueCheck(taskId, true)));
  }

  const subscription = merge(
    observeInterval(platform.clock, POLL_INTERVAL_MS),
    merge(platform.appLifecycle.isActive$, platform.connectivity.isOnline$).pipe(filter(Boolean)),
  ).subscribe(() => void runDueChecks().catch(console.error));
  subscription.add(synchronizeBackgroundWork(dependencies));

  return {
    queue,
    runDueChecks,
    runCheck: (taskId) => enqueueCheck(taskId, false),
    async stopScheduler() {
      isStopped = true;
      subscription.unsubscribe();
      await Promise.allSettled([...pendingScans, queue.cancelAllChecks()]);
    },
  };
}

/** While the phone stays offline, one due time is recorded as skipped only once. */
async function isTaskDue(
  { platform }: CheckDependencies,
  { isEnabled, nextRunAt, lastCheck }: Task,
): Promise<boolean> {
  if (!isEnabled || nextRunAt > platform.clock.getNow()) return false;
  const isSkipRecorded = lastCheck?.state === 'skipped' && lastCheck.ranAt >= nextRunAt;
  return !isSkipRecorded || platform.connectivity.isOnline();
}

/** After a zone change, a future run first moves to the same local date and time in the new zone. */
async function listDueTaskIds(dependencies: CheckDependencies): Promise<string[]> {
  const { platform, store } = dependencies;
  const timeZone = platform.clock.getTimeZone();
  for (const task of await store.listTasks()) {
    if (task.timeZone === timeZone || task.nextRunAt <= platform.clock.getNow()) continue;
    await store.patchTask(task.id, (latest) => ({
      timeZone,
      nextRunAt: convertRunAt(latest.nextRunAt, latest.timeZone, timeZone),
    }));
  }
  const taskIds: string[] = [];
  for (const task of await store.listTasks()) {
    if (await isTaskDue(dependencies, task)) taskIds.push(task.id);
  }
  return taskIds;
}

function synchronizeBackgroundWork({
  store,
  backgroundScheduler,
}: SchedulerDependencies): Subscription {
  return store
    .observeTasks()
    .pipe(
      map((tasks) => tasks.some(({ isEnabled }) => isEnabled)),
      distinctUntilChanged(),
      concatMap((isEnabled) => backgroundScheduler.setEnabled(isEnabled).catch(console.error)),
    )
    .subscribe();
}
