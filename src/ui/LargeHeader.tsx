import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SIZE, SPACING } from './theme';

interface LargeHeaderProps {
  title: string;
  /** A line above the title, such as the date. */
  overline?: string;
  trailing?: ReactNode;
}

/** The header of a tab. */
export function LargeHeader({ title, overline, trailing }: LargeHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        {overline ? (
          <Text variant="small" weight="medium" color="textSecondary">
            {overline}
          </Text>
        ) : null}
        <Text role="heading" variant="display">
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  text: { flex: 1, minHeight: SIZE.target, justifyContent: 'center' },
});
