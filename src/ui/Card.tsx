import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ScalePressable } from './ScalePressable';
import { RADIUS, SPACING, TONE_COLORS, useTheme, type Tone } from './theme';

interface CardProps {
  children: ReactNode;
  tone?: Tone;
  /** Makes the whole card one button, so it must not contain other controls. */
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ tone, onPress, style, ...viewProps }: CardProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = colors[tone ? TONE_COLORS[tone].background : 'surface'];
  const cardStyle = [styles.card, { backgroundColor }, style];
  return onPress ? (
    <ScalePressable {...viewProps} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.lg,
    gap: SPACING.md,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
  },
});
