import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import type { Run } from '../../core/runs/Run';
import { Banner } from '../../ui/Banner';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { canContinueRun } from '../runs/describeRun';
import { useFailureToast } from '../services/useFailureToast';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';

/** Reports the job that was active when the app last closed. */
export function InterruptedRunBanner(): ReactElement | null {
  const { runs, chats } = useServices();
  const navigation = useAppNavigation();
  const reportFailure = useFailureToast();
  const run = useObservable(() => runs.observeInterruptedRun(), [runs]);
  const chat = useObservable(() => chats.observeChat(run?.chatId ?? ''), [chats, run?.chatId]);
  if (!run || !chat) return null;

  // After an approved action, the user first reads in the chat what went through.
  const canContinue =
    canContinueRun(run) && !run.approvals.some(({ state }) => state === 'executed');

  function openChat({ chatId }: Run): void {
    navigation.navigate('Chat', { chatId });
    if (canContinue) reportFailure(runs.continueChat(chatId), 'Couldn’t continue. Try again.');
  }

  return (
    <Banner
      tone="warning"
      icon={CircleAlert}
      title="A job was interrupted"
      description={chat.title}
      action={{ label: canContinue ? 'Continue' : 'Review', onPress: () => openChat(run) }}
    />
  );
}
