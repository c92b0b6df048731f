import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { catchError, defer, of } from 'rxjs';
import { getFileType } from '../../../core/files/fileTypes';
import { getFilePath, type StoredFile } from '../../../core/files/StoredFile';
import { Card } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { Skeleton } from '../../../ui/Skeleton';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { Markdown } from '../../markdown/Markdown';
import { useObservable } from '../../services/useObservable';
import { useServices } from '../../services/useServices';
import { describeFile } from '../describeFile';
import { getFileTile } from '../FileTile';
import { PresentationPreview } from './PresentationPreview';
import { WorkbookPreview } from './WorkbookPreview';

export function FilePreview({ file }: { file: StoredFile }): ReactElement {
  const { files } = useServices();
  const content = useObservable(
    () => defer(() => files.readContent(file)).pipe(catchError(() => of('unreadable' as const))),
    [files, file],
  );

  if (content === undefined)
    return (
      <Page>
        <Skeleton />
      </Page>
    );
  if (content === null) return <DownloadPreview file={file} />;
  if (content === 'unreadable') {
    return (
      <Page>
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title="Couldn’t show a preview"
          description="Tap Open to see the file itself, or ask the assistant to make it again."
        />
      </Page>
    );
  }
  if (content.kind === 'workbook') return <WorkbookPreview sheets={content.sheets} />;
  if (content.kind === 'presentation') return <PresentationPreview slides={content.slides} />;
  return (
    <Page>
      <Card>
        {content.kind === 'markdown' ? (
          <Markdown text={content.text} />
        ) : (
          <Text selectable>{content.text}</Text>
        )}
      </Card>
    </Page>
  );
}

function DownloadPreview({ file }: { file: StoredFile }): ReactElement {
  const { fileStorage, locale } = useServices().device;
  if (getFileType(file.name).category === 'image') {
    const uri = fileStorage.getUri(getFilePath(file));
    return (
      <Image
        accessible
        aria-label={file.name}
        source={{ uri }}
        resizeMode="contain"
        style={styles.image}
      />
    );
  }
  return (
    <Page>
      <EmptyState
        {...getFileTile(file.name)}
        title="Downloaded for you"
        description={`${describeFile(file, locale.languageTag)}\nTap Open to view it.`}
      />
    </Page>
  );
}

function Page({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  image: { flex: 1, margin: SPACING.lg },
});
