import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { useFailureToast } from '../services/useFailureToast';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';

export function NotificationsOffBanner(): ReactElement | null {
  const { notifications, device } = useServices();
  const reportFailure = useFailureToast();
  const status = useObservable(() => notifications.observePermissionStatus(), [notifications]);
  if (!status || status === 'granted') return null;

  async function enableNotifications(): Promise<void> {
    const newStatus = await notifications.requestPermission();
    if (status === 'denied' && newStatus === 'denied') await device.systemUi.openSystemSettings();
  }

  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title="Notifications are off"
      description="Checks still run, but can’t alert you."
      action={{
        label: 'Turn on',
        onPress: () => reportFailure(enableNotifications(), 'Couldn’t open Settings.'),
      }}
    />
  );
}
