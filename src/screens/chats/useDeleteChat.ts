import { useFailureToast } from '../services/useFailureToast';
import { useServices } from '../services/useServices';

/** Returns a function that deletes a chat after confirmation, then calls `onDeleted`. */
export function useDeleteChat(): (chatId: string, onDeleted?: () => void) => void {
  const { chats, device } = useServices();
  const reportFailure = useFailureToast();

  async function confirmAndDelete(chatId: string, onDeleted?: () => void): Promise<void> {
    const isConfirmed = await device.systemUi.showConfirmation({
      title: 'Delete this chat?',
      message: 'Its messages and steps are erased from this phone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await chats.deleteChat(chatId);
    onDeleted?.();
  }

  return (chatId, onDeleted) =>
    reportFailure(confirmAndDelete(chatId, onDeleted), 'Couldn’t delete the chat. Try again.');
}
