import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import { BehaviorSubject } from 'rxjs';
import type { PermissionStatus } from '../../core/integrations/Permission';
import {
  navigationTargetSchema,
  type LocalNotification,
  type NavigationTarget,
  type NotificationCenter,
} from '../../core/notifications/NotificationCenter';

const CHANNEL_NAMES: Record<LocalNotification['channel'], string> = {
  task_alerts: 'Task alerts',
  run_updates: 'Job updates',
};

/** Android only. The icon is declared in app.json. */
export const NOTIFICATION_APPEARANCE = {
  smallIcon: 'ic_notification',
  color: '#0B6B4F',
  pressAction: { id: 'default', launchActivity: 'default' },
};

/** Android reports a permission that was never requested as denied. */
function toPermissionStatus({
  authorizationStatus,
}: {
  authorizationStatus: AuthorizationStatus;
}): PermissionStatus {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** Android parses a notification's text as HTML, and this text can come from a page. */
function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');
}

/** Must be called while the bundle loads, so that a tap that launches the app is received. */
export function createNotificationCenter(operatingSystem: 'ios' | 'android'): NotificationCenter {
  const pendingTarget$ = new BehaviorSubject<NavigationTarget | null>(null);
  const formatText = (text: string): string =>
    operatingSystem === 'android' ? escapeHtml(text) : text;

  function handleTap(notification: Notification | undefined): void {
    const target = navigationTargetSchema.safeParse(notification?.data);
    if (target.success) pendingTarget$.next(target.data);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) handleTap(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));
  // iOS delivers the launching tap as an event.
  if (operatingSystem === 'android') {
    notifee
      .getInitialNotification()
      .then((initial) => handleTap(initial?.notification), console.error);
  }

  return {
    pendingTarget$,
    clearPendingTarget: () => pendingTarget$.next(null),
    getPermissionStatus: async () => toPermissionStatus(await notifee.getNotificationSettings()),
    requestPermission: async () => toPermissionStatus(await notifee.requestPermission()),
    cancelNotification: (notificationId) => notifee.cancelNotification(notificationId),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    async showNotification({ id, channel, title, body, target }) {
      await notifee.createChannel({
        id: channel,
        name: CHANNEL_NAMES[channel],
        importance: AndroidImportance.HIGH,
      });
      await notifee.displayNotification({
        id,
        title: formatText(title),
        body: formatText(body),
        data: target,
        android: { ...NOTIFICATION_APPEARANCE, channelId: channel, showTimestamp: true },
        ios: { threadId: channel, sound: 'default' },
      });
    },
  };
}
