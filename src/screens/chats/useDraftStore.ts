import { useEffect, useState } from 'react';
import { filter } from 'rxjs';
import type { Chat } from '../../core/chats/Chat';
import { useToast } from '../../ui/Toast';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useFailureToast } from '../services/useFailureToast';
import { useServices } from '../services/useServices';
import { createDraftStore, type DraftStore } from './createDraftStore';
import { isDraftEmpty } from './drafts';

const SAVE_FAILURE_MESSAGE = 'Couldn’t save your draft.';

/** Stores the draft when the user leaves the app or the chat, and deletes a chat left blank. */
export function useDraftStore(chat: Chat, isTranscriptEmpty: boolean): DraftStore {
  const services = useServices();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const reportFailure = useFailureToast();
  const [store] = useState(() =>
    createDraftStore(services, chat, () => showToast({ message: SAVE_FAILURE_MESSAGE })),
  );

  useEffect(() => store.receiveStoredDraft(chat.draft), [store, chat]);

  useEffect(() => {
    const subscription = services.device.appLifecycle.isActive$
      .pipe(filter((isActive) => !isActive))
      .subscribe(() => reportFailure(store.flushDraft(), SAVE_FAILURE_MESSAGE));
    return () => subscription.unsubscribe();
  }, [services, store, reportFailure]);

  useEffect(() => {
    async function closeChat(): Promise<void> {
      await store.flushDraft();
      if (!isTranscriptEmpty || !isDraftEmpty(store.draft$.value)) return;
      // A message that was just sent may not have reached the transcript yet.
      const storedMessages = await services.chats.listMessages(chat.id);
      if (storedMessages.length === 0) await services.chats.deleteChat(chat.id);
    }
    return navigation.addListener('beforeRemove', () =>
      reportFailure(closeChat(), SAVE_FAILURE_MESSAGE),
    );
  }, [navigation, services, store, chat.id, isTranscriptEmpty, reportFailure]);

  return store;
}
