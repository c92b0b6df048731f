import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import { useEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from './Icon';
import type { ColorName } from './theme';

interface SpinnerProps {
  color?: ColorName;
  size?: number;
}

/** Decorative: show it beside text that says what is in progress. */
export function Spinner({ color = 'textSecondary', size }: SpinnerProps): ReactElement {
  const degrees = useSharedValue(0);
  useEffect(() => {
    degrees.set(withRepeat(withTiming(360, { duration: 900, easing: Easing.linear }), -1));
  }, [degrees]);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees.get()}deg` }],
  }));

  return (
    <Animated.View style={animatedStyle}>
      <Icon icon={LoaderCircle} color={color} size={size} />
    </Animated.View>
  );
}
