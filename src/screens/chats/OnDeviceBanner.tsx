import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { describeModelFailure } from '../../core/models/describeModelFailure';
import { ON_DEVICE_MODEL } from '../../core/on-device/onDeviceModelDefinition';
import { Banner } from '../../ui/Banner';
import { useOnDeviceStatus } from '../models/useOnDeviceStatus';

interface OnDeviceBannerProps {
  isOnline: boolean | undefined;
  onSwitch: () => void;
}

/** Says that the on-device model cannot answer before the user writes a message. */
export function OnDeviceBanner({ isOnline, onSwitch }: OnDeviceBannerProps): ReactElement | null {
  const status = useOnDeviceStatus();
  if (status && status !== 'available') {
    const { title, description } = describeModelFailure({
      ...ON_DEVICE_MODEL,
      kind: `on_device_${status}`,
    });
    return (
      <Banner
        tone="warning"
        icon={Smartphone}
        title={title}
        description={description}
        action={{ label: 'Switch', onPress: onSwitch }}
      />
    );
  }
  if (isOnline !== false) return null;
  return (
    <Banner
      tone="neutral"
      icon={WifiOff}
      title="You’re offline"
      description="The on-device model can still answer."
    />
  );
}
