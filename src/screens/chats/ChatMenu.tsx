import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState, type ReactElement } from 'react';
import type { Chat } from '../../core/chats/Chat';
import { IconButton } from '../../ui/IconButton';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { ChatActionMenu } from './ChatActionMenu';
import { useOpenNewChat } from './useOpenNewChat';

export function ChatMenu({ chat }: { chat: Chat }): ReactElement {
  const navigation = useAppNavigation();
  const openNewChat = useOpenNewChat();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} label="Chat options" onPress={() => setIsVisible(true)} />
      <ChatActionMenu
        chat={chat}
        isVisible={isVisible}
        leadingActions={[{ label: 'New chat', icon: SquarePen, onPress: () => openNewChat() }]}
        onClose={() => setIsVisible(false)}
        onDeleted={navigation.goBack}
      />
    </>
  );
}
