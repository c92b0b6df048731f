import type { ReactElement } from 'react';
import type { Chat } from '../../core/chats/Chat';
import type { Message } from '../../core/chats/Message';
import { isRunActive, type Run } from '../../core/runs/Run';
import { useToast } from '../../ui/Toast';
import { useFailureToast } from '../services/useFailureToast';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';
import { ChatBanner } from './ChatBanner';
import { Composer } from './composer/Composer';
import type { DraftStore } from './createDraftStore';
import { isDraftEmpty } from './drafts';
import { useRegenerateReply } from './useRegenerateReply';

interface ChatFooterProps {
  chat: Chat;
  latestRun: Run | undefined;
  lastMessage: Message | undefined;
  draftStore: DraftStore;
}

function getPlaceholder(activeRun: Run | undefined): string {
  if (!activeRun) return 'Message';
  return activeRun.prompt?.kind === 'question' ? 'Type your answer' : 'Add an instruction';
}

/** Only this component observes the draft, so that typing does not render the transcript. */
export function ChatFooter({
  chat,
  latestRun,
  lastMessage,
  draftStore,
}: ChatFooterProps): ReactElement {
  const { runs } = useServices();
  const showToast = useToast();
  const reportFailure = useFailureToast();
  const regenerateReply = useRegenerateReply();
  const draft = useObservable(() => draftStore.draft$, [draftStore]) ?? draftStore.draft$.value;
  const activeRun = latestRun && isRunActive(latestRun) ? latestRun : undefined;

  function sendDraft(): void {
    reportFailure(draftStore.sendDraft(), 'Couldn’t send your message. Try again.');
  }

  function retryRun(): void {
    // A run that failed before any reply has moved its message back into the draft.
    const isMessageInDraft = lastMessage?.runId !== latestRun?.id && !isDraftEmpty(draft);
    if (isMessageInDraft) sendDraft();
    else if (lastMessage?.role === 'assistant' && !lastMessage.isInterrupted)
      showToast({ message: 'Type a message first.' });
    else regenerateReply(chat.id);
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
