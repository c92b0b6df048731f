import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, SIZE, SPACING, useTheme } from './theme';

/** The loading state of a list. */
export function Skeleton({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const fillStyle = { backgroundColor: colors.fill };

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <Animated.View style={[styles.rows, animatedStyle]}>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.tile, fillStyle]} />
            <View style={styles.lines}>
              <View style={[styles.title, fillStyle]} />
              <View style={[styles.subtitle, fillStyle]} />
            </View>
          </View>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card },
  rows: { gap: SPACING.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tile: { width: SIZE.tile, height: SIZE.tile, borderRadius: RADIUS.tile },
  lines: { flex: 1, gap: SPACING.sm },
  title: { width: '70%', height: 12, borderRadius: RADIUS.full },
  subtitle: { width: '45%', height: 10, borderRadius: RADIUS.full },
});
