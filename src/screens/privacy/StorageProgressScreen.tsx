import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StorageOperation } from '../../core/erasure/DataControls';
import { LargeHeader } from '../../ui/LargeHeader';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

const PROGRESS_TEXTS = {
  erase: {
    title: 'Deleting everything',
    description: 'If the app closes, this finishes the next time you open it.',
  },
  restore: {
    title: 'Restoring your backup',
    description: 'Keep the app open. A large backup takes a minute.',
  },
};

export function StorageProgressScreen({
  operation,
}: {
  operation: StorageOperation;
}): ReactElement {
  if (operation === 'open') {
    return (
      <Screen header={<LargeHeader title="Ai Task Agent" />}>
        <Skeleton />
      </Screen>
    );
  }
  const { title, description } = PROGRESS_TEXTS[operation];
  return (
    <Screen>
      <View role="status" style={styles.content}>
        <Spinner color="accent" size={32} />
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {description}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
