import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { SPACING } from './theme';

export function SectionHeader({ title }: { title: string }): ReactElement {
  return (
    <Text
      role="heading"
      variant="small"
      weight="semibold"
      color="textSecondary"
      style={styles.header}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
