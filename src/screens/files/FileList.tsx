import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StoredFile } from '../../core/files/StoredFile';
import { EmptyState } from '../../ui/EmptyState';
import { SearchField } from '../../ui/SearchField';
import { SectionHeader } from '../../ui/SectionHeader';
import { SPACING } from '../../ui/theme';
import { useDateFormatter } from '../services/useDateFormatter';
import { useNow } from '../services/useNow';
import { useServices } from '../services/useServices';
import { describeFile } from './describeFile';
import { FileMenu } from './FileMenu';
import { FileRow } from './FileRow';

function foldCaseAndAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();
}

/** Each word of `query` must be in the file's name, type or site. */
function searchFiles(files: StoredFile[], query: string, languageTag: string): StoredFile[] {
  const words = foldCaseAndAccents(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return files;
  return files.filter((file) => {
    const text = foldCaseAndAccents(`${file.name} ${describeFile(file, languageTag)}`);
    return words.every((word) => text.includes(word));
  });
}

export function FileList({ files }: { files: StoredFile[] }): ReactElement {
  const { languageTag } = useServices().device.locale;
  const { formatDay } = useDateFormatter();
  const now = useNow();
  const [query, setQuery] = useState('');
  const [menuFile, setMenuFile] = useState<StoredFile | null>(null);
  const matches = searchFiles(files, query, languageTag);

  function renderFile({ item: file, index }: { item: StoredFile; index: number }): ReactElement {
    const day = formatDay(file.updatedAt, now);
    const previousFile = matches[index - 1];
    const isFirstOfDay = !previousFile || formatDay(previousFile.updatedAt, now) !== day;
    return (
      <View style={styles.item}>
        {isFirstOfDay && <SectionHeader title={day} />}
        <FileRow file={file} onLongPress={() => setMenuFile(file)} />
      </View>
    );
  }

  return (
    <>
      <View style={styles.content}>
        <SearchField label="Search files" value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={matches}
        keyExtractor={(file) => file.id}
        renderItem={renderFile}
        ListEmptyComponent={
          <EmptyState
            icon={Search}
            tone="neutral"
            title="No files found"
            description="Try part of a name, or a type such as “spreadsheet”."
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {menuFile && <FileMenu file={menuFile} onClose={() => setMenuFile(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  item: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
