import { useAppNavigation } from '../navigation/useAppNavigation';
import { useFailureToast } from '../services/useFailureToast';
import { useServices } from '../services/useServices';

/** Returns a function that sends `text` in a new chat and opens it. */
export function useStartChat(modelId: string | null): (text: string) => void {
  const { chats, runs } = useServices();
  const navigation = useAppNavigation();
  const reportFailure = useFailureToast();

  async function startChat(text: string): Promise<void> {
    const draft = { text, attachments: [] };
    const chat = await chats.createChat({ modelId, draft });
    navigation.navigate('Chat', { chatId: chat.id });
    await runs.sendMessage(chat.id, draft);
  }

  return (text) => reportFailure(startChat(text), 'Couldn’t start a chat. Try again.');
}
