import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import type { AvailableModel } from '../../core/models/ModelService';
import { ON_DEVICE_MODEL } from '../../core/on-device/onDeviceModelDefinition';
import { Banner } from '../../ui/Banner';
import { useOnDeviceStatus } from '../models/useOnDeviceStatus';
import { useFailureToast } from '../services/useFailureToast';
import { useServices } from '../services/useServices';

export function OfflineBanner({
  chatId,
  model,
}: {
  chatId: string;
  model: AvailableModel;
}): ReactElement {
  const { chats } = useServices();
  const reportFailure = useFailureToast();
  const canSwitch = useOnDeviceStatus() === 'available' && !model.isAvailableOffline;
  const switchAction = {
    label: 'Use on-device',
    onPress: () =>
      reportFailure(
        chats.updateChat(chatId, { modelId: ON_DEVICE_MODEL.id }),
        'Couldn’t change the model. Try again.',
      ),
  };
  return (
    <Banner
      tone="neutral"
      icon={WifiOff}
      title="You’re offline"
      description={
        model.isAvailableOffline
          ? 'This model can still answer, but it can’t browse.'
          : 'Your draft is kept until you’re back online.'
      }
      action={canSwitch ? switchAction : undefined}
    />
  );
}
