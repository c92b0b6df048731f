import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { SIZE, SPACING } from './theme';

/** The title shares a line with two buttons and does not scroll away. */
const MAX_TITLE_FONT_SCALE = 1.4;

interface HeaderProps {
  title?: string;
  /** Replaces `title`. */
  center?: ReactNode;
  onBack?: () => void;
  /** Replaces the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The header of a pushed screen. */
export function Header({ title, center, onBack, leading, trailing }: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leading ?? (onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />)}
      </View>
      <View style={styles.center}>
        {center ?? (
          <Text
            role="heading"
            weight="semibold"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  side: { minWidth: SIZE.target, minHeight: SIZE.target, flexDirection: 'row', gap: SPACING.sm },
  center: { flex: 1, alignItems: 'center' },
});
