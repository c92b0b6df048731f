import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusPill } from '../../ui/StatusPill';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';
import { FileRow } from './FileRow';

/** The height of a row with a one-line name, so that the transcript does not jump. */
const ROW_HEIGHT = 64;

/** A file that a run made or downloaded, in the chat. */
export function FileCard({ recordId }: { recordId: string }): ReactElement {
  const { files } = useServices();
  const file = useObservable(() => files.observeFile(recordId), [files, recordId]);
  if (file === undefined) return <View style={styles.loading} />;
  if (file) return <FileRow file={file} />;
  return (
    <View style={styles.deleted}>
      <StatusPill label="This file was deleted" icon={Trash2} />
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { height: ROW_HEIGHT },
  deleted: { flexDirection: 'row' },
});
