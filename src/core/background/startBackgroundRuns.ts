import { combineLatest, filter, take } from 'rxjs';
import { createSerialQueue } from '../database/createSerialQueue';
import type { AppLifecycle } from '../device/DevicePlatform';
import type { NotificationCenter } from '../notifications/NotificationCenter';
import type { Run } from '../runs/Run';
import type { RunService } from '../runs/RunService';
import type { BackgroundExecution } from './BackgroundExecution';
import { createRunNotifier } from './createRunNotifier';
import { describeWorkStatus, isRunWorking } from './describeWorkStatus';
import { observeChatJobs } from './observeChatJobs';

interface Dependencies {
  platform: { appLifecycle: AppLifecycle; backgroundExecution: BackgroundExecution };
  runs: RunService;
  notifications: NotificationCenter;
}

function isLongRunning({ page, isForeground }: Run): boolean {
  return Boolean(page) || !isForeground;
}

/** Keeps runs going off screen, or pauses them until the user returns. Returns the stop function. */
export function startBackgroundRuns(dependencies: Dependencies): () => Promise<void> {
  const { platform, runs, notifications } = dependencies;
  const { appLifecycle, backgroundExecution } = platform;
  const enqueue = createSerialQueue();
  const updateNotifications = createRunNotifier(dependencies);
  const appPausedRunIds = new Set<string>();
  let reportedStatusJson = 'null';

  async function pauseRuns(activeRuns: Run[]): Promise<void> {
    for (const run of activeRuns) {
      if (!isRunWorking(run) || run.pendingInterruption || appPausedRunIds.has(run.id)) continue;
      appPausedRunIds.add(run.id);
      await runs.pauseRun(run.id);
    }
  }

  async function resumeRuns(): Promise<void> {
    for (const runId of appPausedRunIds) {
      appPausedRunIds.delete(runId);
      await runs.resumeRun(runId);
    }
  }

  /** Repeats the status on return, because the system grants time only in the foreground. */
  async function reportStatus(activeRuns: Run[], isAppActive: boolean): Promise<void> {
    const status = describeWorkStatus(activeRuns);
    const statusJson = JSON.stringify(status && [status, isAppActive]);
    if (statusJson === reportedStatusJson) return;
    reportedStatusJson = statusJson;
    await backgroundExecution.setWorkStatus(status);
  }

  const subscription = combineLatest([
    observeChatJobs(runs),
    appLifecycle.isActive$,
    backgroundExecution.isGranted$,
  ]).subscribe(([activeRuns, isAppActive, isGranted]) => {
    enqueue(async () => {
      await (isAppActive || isGranted ? resumeRuns() : pauseRuns(activeRuns));
      // Notifications go first, because the system suspends the app once its time is released.
      await updateNotifications({ activeRuns, isAppActive, appPausedRunIds }).catch(console.error);
      await reportStatus(activeRuns, isAppActive);
    }).catch(console.error);
  });

  // The system shows its prompt only in the foreground, so it must precede the user's leaving.
  subscription.add(
    combineLatest([observeChatJobs(runs), appLifecycle.isActive$])
      .pipe(
        filter(([activeRuns, isAppActive]) => isAppActive && activeRuns.some(isLongRunning)),
        take(1),
      )
      .subscribe(() => void notifications.requestPermission().catch(console.error)),
  );

  return () => {
    subscription.unsubscribe();
    return enqueue(() => reportStatus([], false));
  };
}
