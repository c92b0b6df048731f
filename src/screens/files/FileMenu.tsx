import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { defer } from 'rxjs';
import type { StoredFile } from '../../core/files/StoredFile';
import { ActionMenu, type MenuAction } from '../../ui/ActionMenu';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';
import { useFileActions } from './useFileActions';

interface FileMenuProps {
  file: StoredFile;
  onClose: () => void;
  onDeleted?: () => void;
}

export function FileMenu({ file, onClose, onDeleted }: FileMenuProps): ReactElement {
  const { chats } = useServices();
  const navigation = useAppNavigation();
  const { deleteFile } = useFileActions();
  const { chatId } = file;
  const chat = useObservable(
    () => defer(async () => (chatId ? chats.findChat(chatId) : null)),
    [chats, chatId],
  );

  const actions: MenuAction[] = [
    {
      label: 'Rename',
      icon: Pencil,
      onPress: () => navigation.navigate('FileRename', { fileId: file.id, name: file.name }),
    },
    {
      label: 'Delete',
      icon: Trash2,
      isDestructive: true,
      onPress: () => deleteFile(file, onDeleted),
    },
  ];
  if (chat) {
    const onPress = (): void => navigation.navigate('Chat', { chatId: chat.id }, { pop: true });
    actions.unshift({ label: 'Show in chat', icon: MessageCircle, onPress });
  }
  return (
    <ActionMenu
      isVisible={chat !== undefined}
      title={file.name}
      actions={actions}
      onClose={onClose}
    />
  );
}
