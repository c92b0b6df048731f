import { discardChat } from '../../core/chats/chatCommands';
import { useToast } from '../../ui/Toast';
import { useFailureToast } from '../services/useFailureToast';
import { useServices } from '../services/useServices';

/** Returns a function that deletes a chat and offers Undo, then calls `onDeleted`. */
export function useDeleteChat(): (chatId: string, onDeleted?: () => void) => void {
  const services = useServices();
  const showToast = useToast();
  const reportFailure = useFailureToast();

  async function deleteWithUndo(chatId: string, onDeleted?: () => void): Promise<void> {
    await discardChat(services, chatId);
    const restoreChat = (): void =>
      reportFailure(services.chats.restoreChat(chatId), 'Couldn’t bring the chat back.');
    services.device.systemUi.playHaptic('impact');
    showToast({ message: 'Chat deleted', action: { label: 'Undo', onPress: restoreChat } });
    onDeleted?.();
  }

  return (chatId, onDeleted) =>
    reportFailure(deleteWithUndo(chatId, onDeleted), 'Couldn’t delete the chat. Try again.');
}
