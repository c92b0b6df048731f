import CircleAlert from 'lucide-react-native/icons/circle-alert';
import KeyRound from 'lucide-react-native/icons/key-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import type { Chat } from '../../core/chats/Chat';
import { describeModelFailure } from '../../core/models/describeModelFailure';
import type { ModelFailure } from '../../core/models/ModelFailure';
import type { Run } from '../../core/runs/Run';
import { Banner } from '../../ui/Banner';
import { useModel } from '../models/useModel';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { AddProviderBanner } from '../providers/AddProviderBanner';
import { useProviders } from '../providers/useProviders';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';

interface ChatBannerProps {
  chat: Chat;
  latestRun: Run | undefined;
  onRetry: () => void;
}

/** The most relevant reason why the chat cannot get an answer, if there is one. */
export function ChatBanner({ chat, latestRun, onRetry }: ChatBannerProps): ReactElement | null {
  const { connectivity } = useServices().device;
  const isOnline = useObservable(() => connectivity.isOnline$, [connectivity]);
  const model = useModel(chat.modelId);

  if (model === null) return <AddProviderBanner />;
  // A failure no longer applies once the user has chosen another model.
  if (latestRun?.endReason?.kind === 'model_failure' && latestRun.modelId === model?.id) {
    const { failure } = latestRun.endReason;
    return (
      <FailureBanner failure={failure} chatId={chat.id} modelId={model.id} onRetry={onRetry} />
    );
  }
  if (isOnline === false) {
    return (
      <Banner
        tone="neutral"
        icon={WifiOff}
        title="You’re offline"
        description="Your draft is kept until you’re back online."
      />
    );
  }
  return null;
}

interface FailureBannerProps {
  failure: ModelFailure;
  chatId: string;
  modelId: string;
  onRetry: () => void;
}

function FailureBanner({ failure, chatId, modelId, onRetry }: FailureBannerProps): ReactElement {
  const navigation = useAppNavigation();
  const { providerId } = failure;
  const provider = useProviders()?.find(({ id }) => id === providerId);
  const { title, description, fix } = describeModelFailure(failure);
  const actions = {
    retry: { label: 'Retry', onPress: onRetry },
    edit_key: {
      label: 'Fix key',
      onPress: () => navigation.navigate('ProviderEdit', { providerId }),
    },
    choose_model: {
      label: 'Switch',
      onPress: () => navigation.navigate('ModelPicker', { chatId, selectedModelId: modelId }),
    },
  };

  if (fix === 'edit_key' && provider && provider.status !== 'failed') {
    return <Banner tone="accent" icon={KeyRound} title="Key updated" action={actions.retry} />;
  }
  return (
    <Banner
      tone="danger"
      icon={fix === 'edit_key' ? KeyRound : CircleAlert}
      title={title}
      description={description}
      action={fix ? actions[fix] : undefined}
    />
  );
}
