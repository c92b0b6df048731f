import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { providerKindSchema, type ProviderKind } from '../../core/providers/Provider';
import { providerDefinitions } from '../../core/providers/providerDefinitions';
import { ScalePressable } from '../../ui/ScalePressable';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { ProviderTile } from './ProviderTile';

interface ProviderKindGridProps {
  value: ProviderKind;
  onChange: (kind: ProviderKind) => void;
}

export function ProviderKindGrid({ value, onChange }: ProviderKindGridProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label="Provider" style={styles.grid}>
      {providerKindSchema.options.map((kind) => (
        <ScalePressable
          key={kind}
          role="radio"
          aria-checked={kind === value}
          onPress={() => onChange(kind)}
          style={[
            styles.option,
            isLargeText && styles.wideOption,
            {
              backgroundColor: colors.surface,
              borderColor: kind === value ? colors.accent : colors.surface,
            },
          ]}
        >
          <ProviderTile kind={kind} />
          <Text variant="caption" weight="semibold" color={kind === value ? 'accent' : 'text'}>
            {providerDefinitions[kind].label}
          </Text>
        </ScalePressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADIUS.field,
    borderCurve: 'continuous',
  },
  wideOption: {
    flexBasis: '100%',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
});
