import { firstValueFrom } from 'rxjs';
import type { NotificationCenter } from '../notifications/NotificationCenter';
import type { Run } from '../runs/Run';
import type { RunService } from '../runs/RunService';
import { createRunNotification, getRunNotificationId } from './createRunNotification';

type UpdateNotifications = (state: {
  activeRuns: Run[];
  isAppActive: boolean;
  appPausedRunIds: ReadonlySet<string>;
}) => Promise<void>;

/** Keeps at most one notification for each run. Calls to the result must not overlap. */
export function createRunNotifier(dependencies: {
  runs: RunService;
  notifications: NotificationCenter;
}): UpdateNotifications {
  const { runs, notifications } = dependencies;
  const shownKeyByRunId = new Map<string, string>();
  let previousRunIds: string[] = [];

  async function updateNotification(
    run: Run,
    isWatched: boolean,
    isPausedByApp: boolean,
  ): Promise<void> {
    const notification = createRunNotification(run, isPausedByApp);
    const key = JSON.stringify([notification?.title, run.prompt]);
    if (key === shownKeyByRunId.get(run.id)) return;
    if (notification && !isWatched) {
      shownKeyByRunId.set(run.id, key);
      await notifications.showNotification(notification);
    } else if (shownKeyByRunId.delete(run.id)) {
      await notifications.cancelNotification(getRunNotificationId(run.id));
    }
  }

  return async ({ activeRuns, isAppActive, appPausedRunIds }) => {
    const isWatched = (run: Run): boolean => isAppActive && run.isForeground;
    const activeRunIds = activeRuns.map(({ id }) => id);
    const endedRunIds = previousRunIds.filter((runId) => !activeRunIds.includes(runId));
    previousRunIds = activeRunIds;

    for (const run of activeRuns) {
      await updateNotification(run, isWatched(run), appPausedRunIds.has(run.id));
    }
    for (const runId of endedRunIds) {
      const run = await firstValueFrom(runs.observeRun(runId), { defaultValue: null });
      if (run) await updateNotification(run, isWatched(run), false);
      else await notifications.cancelNotification(getRunNotificationId(runId));
      shownKeyByRunId.delete(runId);
    }
  };
}
