import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DetailRow } from '../../core/approvals/Approval';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';

/** Label and value pairs, each under a separator. Values are never shortened. */
export function DetailRows({ rows }: { rows: readonly DetailRow[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      {rows.map(({ label, value, isModelWritten }, index) => (
        <View key={index} style={[styles.row, { borderTopColor: colors.border }]}>
          <Text color="textSecondary" style={styles.label}>
            {label}
          </Text>
          <View style={styles.value}>
            <Text weight="medium" align="right">
              {value}
            </Text>
            {isModelWritten && (
              <Text variant="caption" color="textSecondary" align="right">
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
  row: {
    flexDirection: 'row',
    columnGap: SPACING.md,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
  },
  label: { maxWidth: '45%' },
  value: { flex: 1 },
});
