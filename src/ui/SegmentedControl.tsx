import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HapticsContext } from './HapticsContext';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';
import { RADIUS, SIZE, SPACING, useTheme } from './theme';
import { useIsLargeText } from './useIsLargeText';

export interface SingleChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One choice of two to four. Use `Chips` for more. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const { colors } = useTheme();
  const playHaptic = useContext(HapticsContext);
  const flexDirection = useIsLargeText() ? 'column' : 'row';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { flexDirection, backgroundColor: colors.fill }]}
    >
      {options.map((option) => (
        <ScalePressable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => {
            playHaptic();
            onChange(option.value);
          }}
          style={[styles.segment, option.value === value && { backgroundColor: colors.surface }]}
        >
          <Text
            variant="small"
            weight="semibold"
            align="center"
            color={option.value === value ? 'text' : 'textSecondary'}
          >
            {option.label}
          </Text>
        </ScalePressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderRadius: RADIUS.card + 3 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZE.target,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.card,
  },
});
