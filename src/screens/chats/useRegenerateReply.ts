import { regenerateReply } from '../../core/chats/chatCommands';
import { useToast } from '../../ui/Toast';
import { useFailureToast } from '../services/useFailureToast';
import { useServices } from '../services/useServices';
import { REWRITE_MESSAGES } from './rewriteMessages';

export function useRegenerateReply(): (chatId: string) => void {
  const services = useServices();
  const showToast = useToast();
  const reportFailure = useFailureToast();

  async function regenerateAndReport(chatId: string): Promise<void> {
    const message = REWRITE_MESSAGES[await regenerateReply(services, chatId)];
    if (message) showToast({ message });
  }

  return (chatId) => reportFailure(regenerateAndReport(chatId), 'Couldn’t try again.');
}
