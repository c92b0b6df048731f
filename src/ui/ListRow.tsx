import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { SIZE, SPACING, useTheme, type ColorName } from './theme';
import { useIsCompact } from './useIsCompact';
import { useIsLargeText } from './useIsLargeText';

/** On a narrow screen a longer value moves below the title. */
const MAX_COMPACT_VALUE_LENGTH = 8;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The current value, shown on the right. */
  value?: string;
  /** A `StatusPill` or a small `Button`. It moves below the title when the row has no room for it. */
  badge?: ReactNode;
  icon?: IconComponent;
  iconColor?: ColorName;
  /** Replaces `icon`, for example with an `IconTile`. */
  leading?: ReactNode;
  /** Content on the right. In a row with `onPress` it must not be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a row with `onPress` that is not destructive or selectable. */
  hasChevron?: boolean;
  /** When set, the row is a radio button. */
  isSelected?: boolean;
  isDestructive?: boolean;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const { onPress, isSelected } = props;
  if (!onPress) {
    return (
      <View style={styles.row}>
        <ListRowContent {...props} />
      </View>
    );
  }
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.fill }]}
    >
      <ListRowContent {...props} />
    </Pressable>
  );
}

function ListRowContent({
  title,
  subtitle,
  value = '',
  badge,
  icon,
  iconColor,
  leading,
  trailing,
  onPress,
  isSelected,
  isDestructive = false,
  hasChevron = onPress !== undefined && !isDestructive && isSelected === undefined,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isCompact = useIsCompact();
  const isValueStacked = isLargeText || (isCompact && value.length > MAX_COMPACT_VALUE_LENGTH);
  // A coloured icon shows a status. A plain one gives its width to large text.
  const isIconHidden = isLargeText && !iconColor;
  const titleColor = isDestructive ? 'danger' : 'text';
  const valueText = value ? (
    <Text color="textSecondary" style={!isValueStacked && styles.value}>
      {value}
    </Text>
  ) : null;
  return (
    <>
      {leading ?? (icon && !isIconHidden && <Icon icon={icon} color={iconColor ?? titleColor} />)}
      <View style={[styles.content, { borderTopColor: colors.border }]}>
        <View style={styles.text}>
          <Text weight="medium" color={titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
          {isValueStacked && valueText}
          {badge && isCompact ? <View style={styles.stackedBadge}>{badge}</View> : null}
        </View>
        {!isValueStacked && valueText}
        {!isCompact && badge}
        {trailing}
        {hasChevron && <Icon icon={ChevronRight} color="textSecondary" size={18} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingLeft: SPACING.lg },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.row + 1,
    paddingRight: SPACING.lg,
    borderTopWidth: 1,
  },
  text: { flex: 1, paddingVertical: 11 },
  stackedBadge: { flexDirection: 'row', paddingTop: SPACING.xs },
  value: { maxWidth: '55%', textAlign: 'right', paddingVertical: SPACING.sm },
});
