import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from './useIsLargeText';

const MIN_REGULAR_WIDTH = 360;

/** True on a narrow screen or with large text, where a line holds few words. */
export function useIsCompact(): boolean {
  const isLargeText = useIsLargeText();
  return useWindowDimensions().width < MIN_REGULAR_WIDTH || isLargeText;
}
