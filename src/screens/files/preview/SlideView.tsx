import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import {
  BULLET_STYLE,
  FRAMES,
  TABLE_CELL_PADDING,
  type Frame,
  type SlidePage,
  type TableBody,
} from '../../../core/documents/slides/layOutSlides';
import { isNumericColumn } from '../../../core/documents/textMetrics';
import { RADIUS } from '../../../ui/theme';
import { SlideChart } from './SlideChart';
import { getSlideColor, SlideText } from './SlideText';

const SLIDE_SIZE = { width: 960, height: 540 };

function toFrameStyle({ x, y, width, height }: Frame): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

/** Lays the slide out at its real size and scales it to `width`. */
export function SlideView({ page, width }: { page: SlidePage; width: number }): ReactElement {
  const { title, subtitle, body } = page;
  const scale = width / SLIDE_SIZE.width;
  const isCover = body.kind === 'cover';
  const backgroundColor = getSlideColor(isCover ? 'accent' : 'paper');
  return (
    <View style={[styles.viewport, { width, height: SLIDE_SIZE.height * scale, backgroundColor }]}>
      <View style={[styles.slide, { transform: [{ scale }] }]}>
        <View style={[toFrameStyle(isCover ? FRAMES.coverTitle : FRAMES.title), styles.title]}>
          <SlideText fontSize={title.fontSize} color={isCover ? 'paper' : 'accent'} isBold>
            {title.text}
          </SlideText>
        </View>
        {subtitle && (
          <View style={toFrameStyle(isCover ? FRAMES.coverSubtitle : FRAMES.subtitle)}>
            <SlideText
              fontSize={subtitle.fontSize}
              color={isCover ? 'accentFill' : 'textSecondary'}
            >
              {subtitle.text}
            </SlideText>
          </View>
        )}
        <View style={toFrameStyle(FRAMES.body)}>
          {body.kind === 'bullets' && (
            <SlideBullets bullets={body.bullets} fontSize={body.fontSize} />
          )}
          {body.kind === 'table' && <SlideTable table={body} />}
          {body.kind === 'chart' && <SlideChart chart={body.chart} />}
        </View>
      </View>
    </View>
  );
}

function SlideBullets({
  bullets,
  fontSize,
}: {
  bullets: string[];
  fontSize: number;
}): ReactElement[] {
  const { indent, spacing } = BULLET_STYLE;
  return bullets.map((text, index) => (
    <View key={index} style={[styles.row, { marginBottom: spacing }]}>
      <SlideText fontSize={fontSize} style={{ width: indent }}>
        •
      </SlideText>
      <SlideText fontSize={fontSize} style={styles.bulletText}>
        {text}
      </SlideText>
    </View>
  ));
}

function SlideTable({ table }: { table: TableBody }): ReactElement[] {
  return table.rows.map((cells, rowIndex) => {
    const isHeader = rowIndex === 0;
    const bodyFill = rowIndex % 2 === 0 ? 'stripe' : 'paper';
    const backgroundColor = getSlideColor(isHeader ? 'accent' : bodyFill);
    return (
      <View
        key={rowIndex}
        style={[styles.tableRow, { height: table.rowHeights[rowIndex], backgroundColor }]}
      >
        {cells.map((cell, columnIndex) => (
          <SlideText
            key={columnIndex}
            fontSize={table.fontSize}
            color={isHeader ? 'paper' : 'text'}
            isBold={isHeader}
            style={{
              width: table.columnWidths[columnIndex],
              paddingHorizontal: TABLE_CELL_PADDING.horizontal,
              textAlign: isNumericColumn(table.rows, columnIndex) ? 'right' : 'left',
            }}
          >
            {cell}
          </SlideText>
        ))}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  viewport: { borderRadius: RADIUS.tile, overflow: 'hidden' },
  slide: { ...SLIDE_SIZE, position: 'absolute', transformOrigin: 'top left' },
  title: { justifyContent: 'flex-end' },
  row: { flexDirection: 'row' },
  bulletText: { flex: 1 },
  tableRow: { flexDirection: 'row', alignItems: 'center' },
});
