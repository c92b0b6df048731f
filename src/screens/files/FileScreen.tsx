import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StoredFile } from '../../core/files/StoredFile';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { SPACING } from '../../ui/theme';
import { useIsLargeText } from '../../ui/useIsLargeText';
import type { ScreenProps } from '../navigation/routes';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';
import { FileMenu } from './FileMenu';
import { FilePreview } from './preview/FilePreview';
import { useFileActions } from './useFileActions';

export function FileScreen({ route, navigation }: ScreenProps<'File'>): ReactElement {
  const { files } = useServices();
  const { fileId } = route.params;
  const file = useObservable(() => files.observeFile(fileId), [files, fileId]);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  if (!file) {
    return (
      <Screen header={<Header title="File" onBack={navigation.goBack} />}>
        {file === null ? (
          <EmptyState
            icon={Trash2}
            tone="neutral"
            title="This file was deleted"
            description="Ask the assistant to make it again."
          />
        ) : (
          <Skeleton />
        )}
      </Screen>
    );
  }
  const menuButton = (
    <IconButton icon={Ellipsis} label="File options" onPress={() => setIsMenuVisible(true)} />
  );
  return (
    <Screen
      layout="fixed"
      header={<Header title={file.name} onBack={navigation.goBack} trailing={menuButton} />}
      footer={<FileButtons file={file} />}
    >
      <FilePreview file={file} />
      {isMenuVisible && (
        <FileMenu
          file={file}
          onClose={() => setIsMenuVisible(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </Screen>
  );
}

function FileButtons({ file }: { file: StoredFile }): ReactElement {
  const { shareFile, viewFile } = useFileActions();
  const isLargeText = useIsLargeText();
  const buttonStyle = !isLargeText && styles.button;
  return (
    <View style={[styles.buttons, !isLargeText && styles.row]}>
      <Button label="Open" variant="secondary" style={buttonStyle} onPress={() => viewFile(file)} />
      <Button label="Share" icon={Share} style={buttonStyle} onPress={() => shareFile(file)} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  button: { flex: 1 },
});
