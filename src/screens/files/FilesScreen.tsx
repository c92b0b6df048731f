import Folder from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { LargeHeader } from '../../ui/LargeHeader';
import { Screen } from '../../ui/Screen';
import { useOpenNewChat } from '../chats/useOpenNewChat';

export function FilesScreen(): ReactElement {
  const openNewChat = useOpenNewChat();
  return (
    <Screen header={<LargeHeader title="Files" />}>
      <EmptyState
        icon={Folder}
        title="No files yet"
        description="Documents, spreadsheets and slides that the assistant makes appear here."
        action={{
          label: 'Make a spreadsheet',
          onPress: () => openNewChat('Make me a spreadsheet of '),
        }}
      />
    </Screen>
  );
}
