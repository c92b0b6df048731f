import type { ReactNode } from 'react';
import { useObservable } from '../../../src/screens/services/useObservable';
import type { PanelSectionProps } from '../PanelSectionProps';

const NOTIFICATION_STYLE = {
  width: '100%',
  height: 'auto',
  padding: '8px 12px',
  borderRadius: 12,
  textAlign: 'left',
} as const;

export function NotificationsSection({ preview }: PanelSectionProps): ReactNode {
  const { notificationCenter, backgroundScheduler } = preview.platform;
  const notifications =
    useObservable(() => notificationCenter.notifications$, [notificationCenter]) ?? [];
  return (
    <>
      {notifications.length === 0 && <p>None yet</p>}
      <div className="buttons">
        {notifications.map((notification) => (
          <button
            key={notification.id}
            style={NOTIFICATION_STYLE}
            onClick={() => notificationCenter.tapNotification(notification)}
          >
            <b>{notification.title}</b>
            <br />
            {notification.body}
          </button>
        ))}
        <button onClick={backgroundScheduler.runBackgroundWork}>Run background work</button>
      </div>
    </>
  );
}
