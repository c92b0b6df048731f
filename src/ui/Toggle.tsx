import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { HapticsContext } from './HapticsContext';
import { ScalePressable } from './ScalePressable';
import { DURATION_MS, RADIUS, SIZE, useTheme } from './theme';

const TRACK_WIDTH = 51;
const THUMB_SIZE = 27;
const TRACK_PADDING = 2;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface ToggleProps {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Toggle({ label, isOn, onChange, isDisabled }: ToggleProps): ReactElement {
  const { colors } = useTheme();
  const playHaptic = useContext(HapticsContext);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATION_MS.transition }) },
    ],
  }));
  return (
    <ScalePressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => {
        playHaptic();
        onChange(!isOn);
      }}
      style={styles.target}
    >
      <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.border }]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.target, justifyContent: 'center' },
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: RADIUS.full },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: 'white',
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.2)',
  },
});
