import type { ReactElement, ReactNode } from 'react';
import { Text, type TextStyle } from 'react-native';
import { DOCUMENT_COLORS } from '../../../core/documents/documentStyle';

export type SlideColor = keyof typeof DOCUMENT_COLORS;

export function getSlideColor(name: SlideColor): string {
  return `#${DOCUMENT_COLORS[name]}`;
}

interface SlideTextProps {
  fontSize: number;
  color?: SlideColor;
  isBold?: boolean;
  style?: TextStyle;
  numberOfLines?: number;
  children: ReactNode;
}

/** A slide is a picture of the file, so it ignores the app's theme and the system's text size. */
export function SlideText({
  fontSize,
  color = 'text',
  isBold,
  style,
  ...textProps
}: SlideTextProps): ReactElement {
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[{ fontSize, color: getSlideColor(color), fontWeight: isBold ? '700' : '400' }, style]}
    />
  );
}
