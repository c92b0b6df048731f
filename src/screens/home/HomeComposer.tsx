import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { Chat } from '../../core/chats/Chat';
import { useIsCompact } from '../../ui/useIsCompact';
import { Composer } from '../chats/composer/Composer';
import { EMPTY_DRAFT } from '../chats/drafts';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useFailureToast } from '../services/useFailureToast';
import { useServices } from '../services/useServices';

/** Sends its draft in a new chat. A message that is not accepted stays in that chat's draft. */
export function HomeComposer(): ReactElement {
  const { chats, runs } = useServices();
  const navigation = useAppNavigation();
  const reportFailure = useFailureToast();
  const isCompact = useIsCompact();
  const [draft, setDraft] = useState(EMPTY_DRAFT);

  async function createChat(): Promise<Chat> {
    setDraft(EMPTY_DRAFT);
    try {
      return await chats.createChat({ draft });
    } catch (error) {
      setDraft(draft);
      throw error;
    }
  }

  async function startChat(): Promise<void> {
    Keyboard.dismiss();
    const chat = await createChat();
    try {
      await runs.sendMessage(chat.id, draft);
    } finally {
      navigation.navigate('Chat', { chatId: chat.id });
    }
  }

  return (
    <Composer
      draft={draft}
      placeholder={isCompact ? 'Ask anything' : 'What should I take care of?'}
      onChange={setDraft}
      onSend={() => reportFailure(startChat(), 'Couldn’t send your message. Try again.')}
    />
  );
}
