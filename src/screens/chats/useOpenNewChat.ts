import { useAppNavigation } from '../navigation/useAppNavigation';
import { useFailureToast } from '../services/useFailureToast';
import { useServices } from '../services/useServices';

/** Returns a function that creates a chat with `draftText` in its composer and opens it. */
export function useOpenNewChat(): (draftText?: string) => void {
  const { chats } = useServices();
  const navigation = useAppNavigation();
  const reportFailure = useFailureToast();

  async function openNewChat(text: string): Promise<void> {
    const chat = await chats.createChat({ draft: { text, attachments: [] } });
    navigation.navigate('Chat', { chatId: chat.id });
  }

  return (draftText = '') =>
    reportFailure(openNewChat(draftText), 'Couldn’t start a chat. Try again.');
}
