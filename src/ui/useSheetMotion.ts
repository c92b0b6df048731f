import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 900;
const OPEN_TIMING = { duration: 320, easing: Easing.out(Easing.cubic) };
const CLOSE_TIMING = { duration: 200, easing: Easing.in(Easing.quad) };

interface SheetMotion {
  dragGesture: PanGesture;
  panelStyle: AnimatedStyle<ViewStyle>;
  scrimStyle: AnimatedStyle<ViewStyle>;
  dismissSheet: () => void;
}

/** Slides a sheet in on mount, and calls `onClose` after it has slid out. */
export function useSheetMotion(onClose: () => void): SheetMotion {
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);
  useEffect(() => offset.set(withTiming(0, OPEN_TIMING)), [offset]);

  function dismissSheet(): void {
    'worklet';
    offset.set(
      withTiming(height, CLOSE_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onClose);
      }),
    );
  }

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        dismissSheet();
      } else {
        offset.set(withTiming(0, OPEN_TIMING));
      }
    });
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));

  return { dragGesture, panelStyle, scrimStyle, dismissSheet };
}
