import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { DURATION_MS } from './theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.45;

interface ScalePressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Shrinks and dims while pressed. With Reduce Motion it only dims. */
export function ScalePressable({
  style,
  disabled,
  ...pressableProps
}: ScalePressableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: isMotionReduced ? 1 : 1 - pressProgress.get() * (1 - PRESSED_SCALE) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: DURATION_MS.press }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: DURATION_MS.press }))}
      style={[style, animatedStyle]}
    />
  );
}
