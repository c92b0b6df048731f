import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import type { Chat } from '../../core/chats/Chat';
import { ActionMenu } from '../../ui/ActionMenu';
import { IconButton } from '../../ui/IconButton';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useDeleteChat } from './useDeleteChat';
import { useOpenNewChat } from './useOpenNewChat';

export function ChatMenu({ chat }: { chat: Chat }): ReactElement {
  const navigation = useAppNavigation();
  const openNewChat = useOpenNewChat();
  const deleteChat = useDeleteChat();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} label="Chat options" onPress={() => setIsVisible(true)} />
      <ActionMenu
        isVisible={isVisible}
        title={chat.title || 'New chat'}
        onClose={() => setIsVisible(false)}
        actions={[
          { label: 'New chat', icon: SquarePen, onPress: () => openNewChat() },
          {
            label: 'Delete chat',
            icon: Trash2,
            isDestructive: true,
            onPress: () => deleteChat(chat.id, navigation.goBack),
          },
        ]}
      />
    </>
  );
}
