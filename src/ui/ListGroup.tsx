import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from './SectionHeader';
import { Text } from './Text';
import { RADIUS, SPACING, useTheme } from './theme';

interface ListGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A rounded group of `ListRow`s. */
export function ListGroup({ title, footer, children }: ListGroupProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.section}>
      {title ? <SectionHeader title={title} /> : null}
      <View style={[styles.group, { backgroundColor: colors.surface }]}>
        <View style={styles.rows}>{children}</View>
      </View>
      {footer ? (
        <Text variant="caption" color="textSecondary" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  group: { borderRadius: RADIUS.card, borderCurve: 'continuous', overflow: 'hidden' },
  // Every row draws a separator above itself. The offset clips the first one.
  rows: { marginTop: -1 },
  footer: { paddingHorizontal: SPACING.lg },
});
