import type { Tokens } from 'marked';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { getColumnAlignments } from './getColumnAlignments';
import { MarkdownSpans } from './MarkdownSpans';

const CHARACTER_WIDTH = 8.5;
const MIN_COLUMN_CHARACTERS = 4;
const MAX_COLUMN_CHARACTERS = 26;

/** A table that is at most this much wider than its container wraps its cells and does not scroll. */
const MAX_WRAP_RATIO = 2;

function sumWidths(widths: number[]): number {
  return widths.reduce((sum, width) => sum + width, 0);
}

/** Estimates widths from text length, because flexbox cannot align columns across rows. */
function computeColumnWidths(
  table: Tokens.Table,
  fontScale: number,
  containerWidth: number,
): number[] {
  const columns = table.header.map((header, index) => [
    header.text,
    ...table.rows.map((row) => row[index]?.text ?? ''),
  ]);
  function estimateWidth(texts: string[]): number {
    const length = Math.max(MIN_COLUMN_CHARACTERS, ...texts.map((text) => text.length));
    return Math.min(length, MAX_COLUMN_CHARACTERS) * CHARACTER_WIDTH * fontScale + 2 * SPACING.md;
  }
  const widths = columns.map(estimateWidth);
  const totalWidth = sumWidths(widths);
  if (totalWidth <= containerWidth)
    return widths.map((width) => (width * containerWidth) / totalWidth);

  const wordWidths = columns.map((texts) => estimateWidth(texts.join(' ').split(' ')));
  const spareWidth = containerWidth - sumWidths(wordWidths);
  if (spareWidth < 0 || totalWidth > containerWidth * MAX_WRAP_RATIO) return widths;
  const growthRatio = spareWidth / (totalWidth - sumWidths(wordWidths));
  return wordWidths.map(
    (wordWidth, index) => wordWidth + ((widths[index] ?? wordWidth) - wordWidth) * growthRatio,
  );
}

export function MarkdownTable({ table }: { table: Tokens.Table }): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [containerWidth, setContainerWidth] = useState(0);
  const columnWidths = computeColumnWidths(table, fontScale, containerWidth);
  const alignments = getColumnAlignments(table);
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
                <View
                  key={columnIndex}
                  role={cell.header ? 'columnheader' : 'cell'}
                  style={[styles.cell, { width: columnWidths[columnIndex] }]}
                >
                  <Text
                    variant="small"
                    weight={cell.header ? 'semibold' : 'regular'}
                    color={cell.header ? 'textSecondary' : 'text'}
                    align={alignments[columnIndex]}
                  >
                    <MarkdownSpans tokens={cell.tokens} />
                  </Text>
                </View>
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
