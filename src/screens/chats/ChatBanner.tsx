import CircleAlert from 'lucide-react-native/icons/circle-alert';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sparkle from 'lucide-react-native/icons/sparkle';
import type { ReactElement } from 'react';
import { switchMap } from 'rxjs';
import type { Chat } from '../../core/chats/Chat';
import { describeModelFailure } from '../../core/models/describeModelFailure';
import type { ModelFailure } from '../../core/models/ModelFailure';
import { ON_DEVICE_MODEL } from '../../core/on-device/onDeviceModelDefinition';
import type { Run } from '../../core/runs/Run';
import { monthlyLimitSetting } from '../../core/spending/SpendingService';
import { Banner } from '../../ui/Banner';
import { useModel } from '../models/useModel';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { AddProviderBanner } from '../providers/AddProviderBanner';
import { useProviders } from '../providers/useProviders';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';
import { OfflineBanner } from './OfflineBanner';
import { OnDeviceBanner } from './OnDeviceBanner';

interface ChatBannerProps {
  chat: Chat;
  latestRun: Run | undefined;
  onRetry: () => void;
}

/** The most relevant reason why the chat cannot get an answer, if there is one. */
export function ChatBanner({ chat, latestRun, onRetry }: ChatBannerProps): ReactElement | null {
  const { connectivity } = useServices().device;
  const navigation = useAppNavigation();
  const isOnline = useObservable(() => connectivity.isOnline$, [connectivity]);
  const model = useModel(chat.modelId);
  const defaultModel = useModel(null);
  const openPicker = (): void =>
    navigation.navigate('ModelPicker', { chatId: chat.id, selectedModelId: model?.id });

  if (model === undefined || defaultModel === undefined) return null;
  if (model === null && defaultModel === null) return <AddProviderBanner />;
  if (model === null) {
    return (
      <Banner
        tone="warning"
        icon={Sparkle}
        title="Choose a model"
        description="This chat’s model is gone. The one you choose receives the whole chat."
        action={{ label: 'Choose', onPress: openPicker }}
      />
    );
  }
  if (latestRun?.endReason?.kind === 'model_failure') {
    // A failure no longer applies once the user has chosen another model.
    if (latestRun.modelId === model.id)
      return (
        <FailureBanner
          failure={latestRun.endReason.failure}
          onRetry={onRetry}
          onSwitch={openPicker}
        />
      );
    if (isOnline || model.isAvailableOffline)
      return (
        <Banner
          tone="accent"
          icon={Sparkle}
          title={`Now using ${model.displayName}`}
          action={{ label: 'Retry', onPress: onRetry }}
        />
      );
  }
  if (model.id === ON_DEVICE_MODEL.id)
    return <OnDeviceBanner isOnline={isOnline} onSwitch={openPicker} />;
  if (isOnline === false) return <OfflineBanner chatId={chat.id} model={model} />;
  if (model.toolSupport === 'unsupported' && latestRun?.modelId !== model.id) {
    return (
      <Banner
        tone="neutral"
        icon={MessageCircle}
        title="This model can only chat"
        description="It can’t browse, book or make files."
        action={{ label: 'Switch', onPress: openPicker }}
      />
    );
  }
  return null;
}

interface FailureBannerProps {
  failure: ModelFailure;
  onRetry: () => void;
  onSwitch: () => void;
}

function FailureBanner({ failure, onRetry, onSwitch }: FailureBannerProps): ReactElement {
  const { settings, spending } = useServices();
  const navigation = useAppNavigation();
  const { providerId } = failure;
  const provider = useProviders()?.find(({ id }) => id === providerId);
  const isLimitReached = useObservable(
    () => settings.observeSetting(monthlyLimitSetting).pipe(switchMap(spending.isLimitReached)),
    [settings, spending],
  );
  const { title, description, fix } = describeModelFailure(failure);
  const actions = {
    retry: { label: 'Retry', onPress: onRetry },
    edit_key: {
      label: 'Fix key',
      onPress: () => navigation.navigate('ProviderEdit', { providerId }),
    },
    choose_model: { label: 'Switch', onPress: onSwitch },
    raise_limit: { label: 'Change', onPress: () => navigation.navigate('Spending') },
  };

  if (fix === 'edit_key' && provider && provider.status !== 'failed') {
    return <Banner tone="accent" icon={KeyRound} title="Key updated" action={actions.retry} />;
  }
  if (fix === 'raise_limit' && isLimitReached === false) {
    return (
      <Banner
        tone="accent"
        icon={Sparkle}
        title="You’re within your limit"
        action={actions.retry}
      />
    );
  }
  return (
    <Banner
      tone="danger"
      icon={fix === 'edit_key' ? KeyRound : CircleAlert}
      title={title}
      description={description}
      action={actions[fix]}
    />
  );
}
