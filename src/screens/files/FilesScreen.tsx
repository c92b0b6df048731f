import Folder from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { LargeHeader } from '../../ui/LargeHeader';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { useOpenNewChat } from '../chats/useOpenNewChat';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';
import { FileList } from './FileList';

export function FilesScreen(): ReactElement {
  const { files } = useServices();
  const openNewChat = useOpenNewChat();
  const storedFiles = useObservable(() => files.observeFiles(), [files]);
  const header = <LargeHeader title="Files" />;

  if (storedFiles && storedFiles.length > 0) {
    return (
      <Screen header={header} layout="fixed">
        <FileList files={storedFiles} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {storedFiles ? (
        <EmptyState
          icon={Folder}
          title="No files yet"
          description="Documents, spreadsheets and slides that the assistant makes appear here, with the tickets and receipts that it downloads."
          action={{
            label: 'Make a spreadsheet',
            onPress: () => openNewChat('Make me a spreadsheet of '),
          }}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
