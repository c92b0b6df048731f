import type { Tokens } from 'marked';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { MarkdownSpans } from './MarkdownSpans';

const CHARACTER_WIDTH = 8.5;
const MIN_COLUMN_CHARACTERS = 4;
const MAX_COLUMN_CHARACTERS = 26;

/** Estimates widths from text length, because flexbox cannot align columns across rows. */
function computeColumnWidths(
  table: Tokens.Table,
  fontScale: number,
  minTotalWidth: number,
): number[] {
  const widths = table.header.map((header, columnIndex) => {
    const lengths = table.rows.map((row) => row[columnIndex]?.text.length ?? 0);
    const longestLength = Math.max(MIN_COLUMN_CHARACTERS, header.text.length, ...lengths);
    const textWidth = Math.min(longestLength, MAX_COLUMN_CHARACTERS) * CHARACTER_WIDTH * fontScale;
    return textWidth + 2 * SPACING.md;
  });
  const totalWidth = widths.reduce((sum, width) => sum + width, 0);
  return widths.map((width) => width * Math.max(1, minTotalWidth / totalWidth));
}

export function MarkdownTable({ table }: { table: Tokens.Table }): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [containerWidth, setContainerWidth] = useState(0);
  const columnWidths = computeColumnWidths(table, fontScale, containerWidth);
  return (
    <View
      onLayout={(event) => setContainerWidth(event.nativeEvent.layout.width)}
      style={[styles.container, { backgroundColor: colors.surface }]}
    >
      <ScrollView horizontal tabIndex={0}>
        <View role="table">
          {[table.header, ...table.rows].map((cells, rowIndex) => (
            <View
              key={rowIndex}
              role="row"
              style={[
                styles.row,
                rowIndex > 0 && { borderTopWidth: 1, borderTopColor: colors.border },
              ]}
            >
              {cells.map((cell, columnIndex) => (
                <Text
                  key={columnIndex}
                  role={cell.header ? 'columnheader' : 'cell'}
                  variant="small"
                  weight={cell.header ? 'semibold' : 'regular'}
                  color={cell.header ? 'textSecondary' : 'text'}
                  align={cell.align ?? undefined}
                  style={[styles.cell, { width: columnWidths[columnIndex] }]}
                >
                  <MarkdownSpans tokens={cell.tokens} />
                </Text>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADIUS.field, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  cell: { paddingHorizontal: SPACING.md, paddingVertical: 10 },
});
