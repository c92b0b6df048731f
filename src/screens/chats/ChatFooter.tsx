import type { ReactElement } from 'react';
import type { Chat } from '../../core/chats/Chat';
import { isRunActive, type Run } from '../../core/runs/Run';
import { useFailureToast } from '../services/useFailureToast';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';
import { ChatBanner } from './ChatBanner';
import { Composer } from './composer/Composer';
import type { DraftStore } from './createDraftStore';
import { isDraftEmpty } from './drafts';

interface ChatFooterProps {
  chat: Chat;
  latestRun: Run | undefined;
  draftStore: DraftStore;
}

function getPlaceholder(activeRun: Run | undefined): string {
  if (!activeRun) return 'Message';
  return activeRun.prompt?.kind === 'question' ? 'Type your answer' : 'Add an instruction';
}

/** Only this component observes the draft, so that typing does not render the transcript. */
export function ChatFooter({ chat, latestRun, draftStore }: ChatFooterProps): ReactElement {
  const { runs } = useServices();
  const reportFailure = useFailureToast();
  const draft = useObservable(() => draftStore.draft$, [draftStore]) ?? draftStore.draft$.value;
  const activeRun = latestRun && isRunActive(latestRun) ? latestRun : undefined;

  function sendDraft(): void {
    reportFailure(draftStore.sendDraft(), 'Couldn’t send your message. Try again.');
  }

  function retryRun(): void {
    if (isDraftEmpty(draft)) reportFailure(runs.continueChat(chat.id), 'Couldn’t try again.');
    else sendDraft();
  }

  return (
    <>
      <ChatBanner chat={chat} latestRun={latestRun} onRetry={retryRun} />
      <Composer
        draft={draft}
        modelId={chat.modelId}
        placeholder={getPlaceholder(activeRun)}
        onChange={draftStore.editDraft}
        onSend={sendDraft}
        onStop={
          activeRun &&
          (() => reportFailure(runs.stopRun(activeRun.id), 'Couldn’t stop. Try again.'))
        }
      />
    </>
  );
}
