import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { RADIUS, SPACING, TONE_COLORS, useTheme, type Tone } from './theme';

interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  isLoading?: boolean;
}

export function StatusPill({
  label,
  tone = 'neutral',
  icon,
  isLoading = false,
}: StatusPillProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {isLoading && <Spinner color={foreground} size={14} />}
      {!isLoading && icon && <Icon icon={icon} color={foreground} size={14} />}
      <Text variant="caption" weight="semibold" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.full,
  },
  label: { flexShrink: 1 },
});
