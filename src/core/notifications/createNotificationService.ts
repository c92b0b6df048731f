import { distinctUntilChanged, merge, Subject, switchMap, type Observable } from 'rxjs';
import type { AppLifecycle } from '../device/DevicePlatform';
import type { PermissionStatus } from '../integrations/Permission';
import type { NotificationCenter } from './NotificationCenter';

/** `showNotification` does nothing without permission, and never prompts. */
export interface NotificationService extends NotificationCenter {
  observePermissionStatus(): Observable<PermissionStatus>;
}

export function createNotificationService(dependencies: {
  notificationCenter: NotificationCenter;
  appLifecycle: AppLifecycle;
}): NotificationService {
  const { notificationCenter, appLifecycle } = dependencies;
  const promptClosed$ = new Subject<void>();
  return {
    ...notificationCenter,
    observePermissionStatus: () =>
      merge(appLifecycle.isActive$, promptClosed$).pipe(
        switchMap(() => notificationCenter.getPermissionStatus()),
        distinctUntilChanged(),
      ),
    async requestPermission() {
      const status = await notificationCenter.requestPermission();
      promptClosed$.next();
      return status;
    },
    async showNotification(notification) {
      if ((await notificationCenter.getPermissionStatus()) !== 'granted') return;
      await notificationCenter.showNotification(notification);
    },
  };
}
