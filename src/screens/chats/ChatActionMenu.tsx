import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import type { Chat } from '../../core/chats/Chat';
import { getMessageText } from '../../core/chats/getMessageText';
import { ActionMenu, type MenuAction } from '../../ui/ActionMenu';
import { TextPromptSheet } from '../../ui/TextPromptSheet';
import { useFailureToast } from '../services/useFailureToast';
import { useServices } from '../services/useServices';
import { useDeleteChat } from './useDeleteChat';

const MAX_TITLE_LENGTH = 80;

interface ChatActionMenuProps {
  chat: Chat;
  isVisible: boolean;
  leadingActions?: MenuAction[];
  onClose: () => void;
  onDeleted?: () => void;
}

export function ChatActionMenu({
  chat,
  isVisible,
  leadingActions = [],
  onClose,
  onDeleted,
}: ChatActionMenuProps): ReactElement {
  const { chats, device } = useServices();
  const deleteChat = useDeleteChat();
  const reportFailure = useFailureToast();
  const [isRenaming, setIsRenaming] = useState(false);

  async function renameChat(text: string): Promise<string | undefined> {
    if (text.trim() === '') return 'Give this chat a name';
    await chats.updateChat(chat.id, { title: text.trim() });
    return undefined;
  }

  async function shareChat(): Promise<void> {
    const paragraphs = (await chats.listMessages(chat.id)).flatMap((message) => {
      const text = getMessageText(message);
      return text === '' ? [] : [`${message.role === 'user' ? 'Me' : 'Assistant'}:\n${text}`];
    });
    await device.systemUi.shareText([chat.title, ...paragraphs].join('\n\n'));
  }

  const contentActions: MenuAction[] = [
    { label: 'Rename', icon: Pencil, onPress: () => setIsRenaming(true) },
    {
      label: 'Share chat',
      icon: Share,
      onPress: () => reportFailure(shareChat(), 'Couldn’t share this chat.'),
    },
  ];
  if (isRenaming) {
    return (
      <TextPromptSheet
        title="Rename chat"
        label="Name"
        maxLength={MAX_TITLE_LENGTH}
        initialText={chat.title}
        submitLabel="Save"
        onSubmit={renameChat}
        onClose={() => setIsRenaming(false)}
      />
    );
  }
  return (
    <ActionMenu
      isVisible={isVisible}
      title={chat.title || 'New chat'}
      onClose={onClose}
      actions={[
        ...leadingActions,
        ...(chat.previewText === '' ? [] : contentActions),
        {
          label: 'Delete chat',
          icon: Trash2,
          isDestructive: true,
          onPress: () => deleteChat(chat.id, onDeleted),
        },
      ]}
    />
  );
}
