import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { ScalePressable } from './ScalePressable';
import { RADIUS, SIZE, useTheme, type ColorName } from './theme';

const VARIANT_COLORS = {
  surface: { foreground: 'text', background: 'surface' },
  secondary: { foreground: 'text', background: 'fill' },
  primary: { foreground: 'onAccent', background: 'accent' },
  plain: { foreground: 'textSecondary', background: null },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  color?: ColorName;
  iconSize?: number;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color,
  iconSize,
  isFilled,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <ScalePressable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color={color ?? foreground} size={iconSize} isFilled={isFilled} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.target,
    height: SIZE.target,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
