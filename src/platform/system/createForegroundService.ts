import notifee, {
  AndroidForegroundServiceBehavior,
  AndroidForegroundServiceType,
  AndroidImportance,
} from 'react-native-notify-kit';
import { BehaviorSubject } from 'rxjs';
import type { BackgroundExecution, WorkStatus } from '../../core/background/BackgroundExecution';
import { NOTIFICATION_APPEARANCE } from '../tasks/createNotificationCenter';

const CHANNEL_ID = 'running_jobs';

async function showServiceNotification({ title, subtitle, isWaiting }: WorkStatus): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Running jobs',
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: CHANNEL_ID,
    title,
    body: subtitle,
    android: {
      ...NOTIFICATION_APPEARANCE,
      channelId: CHANNEL_ID,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC],
      // A short reply ends before a deferred notification appears.
      foregroundServiceBehavior: AndroidForegroundServiceBehavior.DEFERRED,
      ongoing: true,
      onlyAlertOnce: true,
      ...(!isWaiting && { progress: { indeterminate: true } }),
    },
  });
}

/**
 * Must be called while the bundle loads. The service also covers a waiting run, whose page would
 * be lost with the process.
 */
export function createForegroundService(): BackgroundExecution {
  const isGranted$ = new BehaviorSubject(false);
  let isRequested = false;
  let finishServiceTask: (() => void) | undefined;

  // JavaScript timers keep running off screen until this promise resolves.
  notifee.registerForegroundService(
    () =>
      new Promise((resolve) => {
        if (!isRequested) return resolve();
        finishServiceTask = resolve;
        isGranted$.next(true);
      }),
  );

  return {
    isGranted$,
    async setWorkStatus(status) {
      isRequested = status !== null;
      if (status) return showServiceNotification(status);
      isGranted$.next(false);
      finishServiceTask?.();
      await notifee.stopForegroundService();
    },
  };
}
