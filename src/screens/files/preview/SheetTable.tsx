import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { computeSheet } from '../../../core/documents/sheets/computeSheet';
import { createColumnFormats } from '../../../core/documents/sheets/createColumnFormats';
import {
  isNumericType,
  type Cell,
  type Sheet,
} from '../../../core/documents/sheets/workbookSchema';
import { estimateTextWidth } from '../../../core/documents/textMetrics';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACING, TYPOGRAPHY, useTheme } from '../../../ui/theme';
import { useServices } from '../../services/useServices';

/** In em. Longer text wraps. */
const MAX_TEXT_WIDTH = 15;
/** The system font at semibold is wider than the document font. */
const FONT_WIDTH_RATIO = 1.1;

interface TableColumn {
  width: number;
  align: 'left' | 'right';
  formatCell(cell: Cell): string;
}

/** The header stays in view, and only the visible rows are mounted. */
export function SheetTable({ sheet }: { sheet: Sheet }): ReactElement {
  const { colors } = useTheme();
  const { languageTag } = useServices().device.locale;
  const { fontScale } = useWindowDimensions();
  const [containerWidth, setContainerWidth] = useState(0);
  const { rows, totalRow, formats } = useMemo(() => {
    const computedSheet = computeSheet(sheet);
    return { ...computedSheet, formats: createColumnFormats(computedSheet, languageTag) };
  }, [sheet, languageTag]);

  const fittedColumns = sheet.columns.map((column, index): TableColumn => {
    const { contentWidth = 0, formatCell = String } = formats[index] ?? {};
    const textWidth = Math.min(
      Math.max(contentWidth, estimateTextWidth(column.name)),
      MAX_TEXT_WIDTH,
    );
    const width =
      textWidth * TYPOGRAPHY.small.fontSize * FONT_WIDTH_RATIO * fontScale + 2 * SPACING.md;
    return { width, formatCell, align: isNumericType(column) ? 'right' : 'left' };
  });
  const totalWidth = fittedColumns.reduce((sum, { width }) => sum + width, 0);
  const stretch = Math.max(1, containerWidth / totalWidth);
  const columns = fittedColumns.map((column) => ({ ...column, width: column.width * stretch }));

  return (
    <View
      onLayout={(event) => setContainerWidth(event.nativeEvent.layout.width)}
      style={[styles.table, { backgroundColor: colors.surface }]}
    >
      <ScrollView horizontal tabIndex={0}>
        <FlatList
          role="table"
          tabIndex={0}
          data={rows}
          stickyHeaderIndices={[0]}
          initialNumToRender={20}
          ListHeaderComponent={
            <TableRow
              kind="header"
              columns={columns}
              cells={sheet.columns.map(({ name }) => name)}
            />
          }
          renderItem={({ item }) => <TableRow kind="body" columns={columns} cells={item} />}
          ListFooterComponent={
            totalRow && <TableRow kind="total" columns={columns} cells={totalRow} />
          }
        />
      </ScrollView>
    </View>
  );
}

const ROW_COLORS = { header: 'fill', body: 'surface', total: 'accentFill' } as const;

interface TableRowProps {
  kind: keyof typeof ROW_COLORS;
  columns: TableColumn[];
  cells: Cell[];
}

function TableRow({ kind, columns, cells }: TableRowProps): ReactElement {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors[ROW_COLORS[kind]], borderTopColor: colors.border };
  return (
    <View role="row" style={[styles.row, kind !== 'header' && styles.separator, colorStyle]}>
      {columns.map(({ width, align, formatCell }, index) => (
        <View
          key={index}
          role={kind === 'header' ? 'columnheader' : 'cell'}
          style={[styles.cell, { width }]}
        >
          <Text variant="small" weight={kind === 'body' ? 'regular' : 'semibold'} align={align}>
            {formatCell(cells[index] ?? null)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexShrink: 1, borderRadius: RADIUS.field, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  separator: { borderTopWidth: 1 },
  cell: { padding: SPACING.md },
});
