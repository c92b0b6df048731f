import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HapticsContext } from './HapticsContext';
import { ScalePressable } from './ScalePressable';
import type { SingleChoiceProps } from './SegmentedControl';
import { Text } from './Text';
import { RADIUS, SIZE, SPACING, useTheme } from './theme';

interface ChipsProps<Value extends string | number> extends SingleChoiceProps<Value> {
  /** Narrows the chips, so that seven short labels share a line. */
  isDense?: boolean;
}

/** One choice of several, wrapped over lines. */
export function Chips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDense = false,
}: ChipsProps<Value>): ReactElement {
  const { colors } = useTheme();
  const playHaptic = useContext(HapticsContext);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, isDense && styles.denseGroup]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playHaptic();
              onChange(option.value);
            }}
            style={[
              styles.chip,
              isDense && styles.denseChip,
              { backgroundColor: isSelected ? colors.text : colors.fill },
            ]}
          >
            <Text variant="small" weight="semibold" color={isSelected ? 'background' : 'text'}>
              {option.label}
            </Text>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    maxWidth: '100%',
    minWidth: SIZE.target,
    minHeight: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.full,
  },
  denseGroup: { gap: 6 },
  denseChip: { paddingHorizontal: 6 },
});
