import { BehaviorSubject } from 'rxjs';
import type {
  LocalNotification,
  NavigationTarget,
  NotificationCenter,
} from '../../src/core/notifications/NotificationCenter';
import type { BackgroundScheduler, TaskPlatform } from '../../src/core/tasks/TaskService';
import { createFakePermission, type FakePermission } from './createFakePermission';

export interface FakeNotificationCenter extends NotificationCenter, FakePermission {
  /** The notifications on display, newest first. */
  readonly notifications$: BehaviorSubject<LocalNotification[]>;
  tapNotification(notification: LocalNotification): void;
}

export interface FakeBackgroundScheduler extends BackgroundScheduler {
  isEnabled(): boolean;
  /** Calls the handler as the system would. */
  runBackgroundWork(): Promise<void>;
}

export interface FakeTaskPlatform extends TaskPlatform {
  readonly notificationCenter: FakeNotificationCenter;
  readonly backgroundScheduler: FakeBackgroundScheduler;
}

function createFakeNotificationCenter(
  permission: FakePermission,
  pendingTarget$: BehaviorSubject<NavigationTarget | null>,
): FakeNotificationCenter {
  const notifications$ = new BehaviorSubject<LocalNotification[]>([]);
  const listOthers = (notificationId: string): LocalNotification[] =>
    notifications$.value.filter(({ id }) => id !== notificationId);
  return {
    ...permission,
    notifications$,
    pendingTarget$,
    clearPendingTarget: () => pendingTarget$.next(null),
    showNotification: async (notification) =>
      notifications$.next([notification, ...listOthers(notification.id)]),
    cancelNotification: async (notificationId) => notifications$.next(listOthers(notificationId)),
    cancelAllNotifications: async () => notifications$.next([]),
    tapNotification({ id, target }) {
      notifications$.next(listOthers(id));
      pendingTarget$.next(target);
    },
  };
}

function createFakeBackgroundScheduler(): FakeBackgroundScheduler {
  let handler: (() => Promise<void>) | undefined;
  let isEnabled = false;
  return {
    setHandler: (newHandler) => void (handler = newHandler),
    setEnabled: async (newIsEnabled) => void (isEnabled = newIsEnabled),
    isEnabled: () => isEnabled,
    runBackgroundWork: async () => (isEnabled ? handler?.() : undefined),
  };
}

export function createFakeTaskPlatform(
  permission = createFakePermission(),
  pendingTarget$ = new BehaviorSubject<NavigationTarget | null>(null),
): FakeTaskPlatform {
  return {
    notificationCenter: createFakeNotificationCenter(permission, pendingTarget$),
    backgroundScheduler: createFakeBackgroundScheduler(),
  };
}
