import type { ReactNode } from 'react';
import { useObservable } from '../../../src/screens/services/useObservable';
import type { PanelSectionProps } from '../PanelSectionProps';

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
            onClick={() => notificationCenter.tapNotification(notification)}
          >
            <b>{notification.title}</b> {notification.body}
          </button>
        ))}
        <button onClick={backgroundScheduler.runBackgroundWork}>Run background work</button>
      </div>
    </>
  );
}
