import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { RADIUS, SPACING, TONE_COLORS, useTheme, type Tone } from './theme';
import { useIsCompact } from './useIsCompact';

interface BannerProps {
  tone: Tone;
  icon: IconComponent;
  title: string;
  description?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, icon, title, description, action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const { foreground, background } = TONE_COLORS[tone];
  const actionButton = action && <Button {...action} variant="surface" size="small" />;
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <View style={styles.row}>
        <Icon icon={icon} color={foreground} />
        <View style={styles.text}>
          <Text weight="semibold" color={tone === 'danger' ? 'danger' : 'text'}>
            {title}
          </Text>
          {description ? <Text variant="caption">{description}</Text> : null}
        </View>
        {!isCompact && actionButton}
      </View>
      {isCompact && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
