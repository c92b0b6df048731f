import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DetailRow } from '../../core/approvals/Approval';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { useIsLargeText } from '../../ui/useIsLargeText';

/** Label and value pairs, each under a separator. Values are never shortened. */
export function DetailRows({ rows }: { rows: readonly DetailRow[] }): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const align = isLargeText ? 'left' : 'right';
  return (
    <View>
      {rows.map(({ label, value, isModelWritten }, index) => (
        <View
          key={index}
          style={[styles.row, !isLargeText && styles.inlineRow, { borderTopColor: colors.border }]}
        >
          <Text color="textSecondary" style={!isLargeText && styles.label}>
            {label}
          </Text>
          <View style={!isLargeText && styles.value}>
            <Text weight="medium" align={align}>
              {value}
            </Text>
            {isModelWritten && (
              <Text variant="caption" color="textSecondary" align={align}>
                Written by the assistant
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  inlineRow: { flexDirection: 'row', columnGap: SPACING.md },
  row: { paddingVertical: SPACING.md, borderTopWidth: 1 },
  label: { maxWidth: '45%' },
  value: { flex: 1 },
});
