import PptxGenJS from 'pptxgenjs';
import type { DocumentOptions } from '../DocumentContent';
import { CHART_COLORS, DOCUMENT_COLORS, DOCUMENT_FONT } from '../documentStyle';
import { isNumericColumn, isRightToLeft } from '../textMetrics';
import {
  BULLET_STYLE,
  FRAMES,
  TABLE_CELL_PADDING,
  type FittedText,
  type Frame,
  type SlidePage,
  type TableBody,
} from './layOutSlides';
import type { Chart } from './presentationSchema';

const POINTS_PER_INCH = 72;
const MAX_LABELLED_VALUE_COUNT = 16;
const LAYOUT_NAMES = { cover: 'Title', bullets: 'Bullets', table: 'Table', chart: 'Chart' };

type LayoutObject = NonNullable<PptxGenJS.SlideMasterProps['objects']>[number];

function toInches(points: number): number {
  return points / POINTS_PER_INCH;
}

function toPosition({ x, y, width, height }: Frame): Record<'x' | 'y' | 'w' | 'h', number> {
  return { x: toInches(x), y: toInches(y), w: toInches(width), h: toInches(height) };
}

function createRectangle(frame: Frame, color: string): LayoutObject {
  return { rect: { ...toPosition(frame), fill: { color } } };
}

function createPlaceholder(type: 'title' | 'body', frame: Frame, color: string): LayoutObject {
  const valign = type === 'title' ? 'bottom' : 'top';
  const options = { name: type, type, color, valign, align: 'left', margin: 0 } as const;
  return { placeholder: { options: { ...options, ...toPosition(frame) }, text: '' } };
}

function defineLayouts(presentation: PptxGenJS): void {
  const { text, textSecondary, accent, accentFill, paper } = DOCUMENT_COLORS;
  presentation.defineSlideMaster({
    title: LAYOUT_NAMES.cover,
    background: { color: accent },
    objects: [
      createRectangle({ x: FRAMES.coverTitle.x, y: 306, width: 72, height: 5 }, accentFill),
      createPlaceholder('title', FRAMES.coverTitle, paper),
      createPlaceholder('body', FRAMES.coverSubtitle, accentFill),
    ],
  });
  for (const kind of ['bullets', 'table', 'chart'] as const) {
    presentation.defineSlideMaster({
      title: LAYOUT_NAMES[kind],
      background: { color: paper },
      objects: [
        createRectangle({ x: 0, y: 0, width: 14, height: 540 }, accent),
        createPlaceholder('title', FRAMES.title, accent),
        ...(kind === 'bullets' ? [createPlaceholder('body', FRAMES.body, text)] : []),
      ],
      slideNumber: {
        ...toPosition({ x: 846, y: 500, width: 60, height: 24 }),
        align: 'right',
        fontSize: 11,
        color: textSecondary,
      },
    });
  }
}

function getDirection(text: string): PptxGenJS.TextPropsOptions {
  return isRightToLeft(text) ? { rtlMode: true, align: 'right' } : {};
}

function addText(
  slide: PptxGenJS.Slide,
  { text, fontSize }: FittedText,
  options: PptxGenJS.TextPropsOptions,
): void {
  slide.addText(text, { ...options, ...getDirection(text), fontSize });
}

function addBullets(slide: PptxGenJS.Slide, bullets: readonly string[], fontSize: number): void {
  const { indent, spacing } = BULLET_STYLE;
  const paragraphs = bullets.map((text) => ({
    text: text.replace(/\n/g, ' '),
    options: {
      fontSize,
      bullet: { indent },
      paraSpaceAfter: spacing,
      breakLine: true,
      ...getDirection(text),
    },
  }));
  slide.addText(paragraphs, { placeholder: 'body' });
}

function addTable(slide: PptxGenJS.Slide, table: TableBody): void {
  const { text, accent, paper, stripe, border } = DOCUMENT_COLORS;
  const noBorder = { type: 'none' } as const;
  const rows = table.rows.map((cells, rowIndex): PptxGenJS.TableRow => {
    const bodyFill = rowIndex % 2 === 0 ? stripe : paper;
    return cells.map((cell, columnIndex) => ({
      text: cell,
      options: {
        bold: rowIndex === 0,
        color: rowIndex === 0 ? paper : text,
        fill: { color: rowIndex === 0 ? accent : bodyFill },
        align: isNumericColumn(table.rows, columnIndex) ? 'right' : 'left',
        border: [noBorder, noBorder, { pt: 0.75, color: border }, noBorder],
      },
    }));
  });
  const horizontalMargin = toInches(TABLE_CELL_PADDING.horizontal);
  const height = table.rowHeights.reduce((sum, rowHeight) => sum + rowHeight);
  slide.addTable(rows, {
    ...toPosition({ ...FRAMES.body, height }),
    colW: table.columnWidths.map(toInches),
    rowH: table.rowHeights.map(toInches),
    fontSize: table.fontSize,
    valign: 'middle',
    margin: [0.05, horizontalMargin, 0.05, horizontalMargin],
  });
}

function addChart(slide: PptxGenJS.Slide, { type, labels, series }: Chart): void {
  const { text, textSecondary, border, paper } = DOCUMENT_COLORS;
  const values = series.flatMap((entry) => entry.values);
  const isPie = type === 'pie';
  const formatCode = values.every(Number.isInteger) ? '#,##0' : '#,##0.0#';
  slide.addChart(
    type,
    series.map((entry) => ({ ...entry, labels: [...labels] })),
    {
      ...toPosition(FRAMES.body),
      altText: series.map(({ name }) => name).join(', '),
      chartColors: isPie ? CHART_COLORS : CHART_COLORS.slice(0, series.length),
      barGapWidthPct: 70,
      lineSize: 3,
      showLegend: true,
      legendPos: isPie ? 'r' : 'b',
      legendFontSize: 14,
      legendFontFace: DOCUMENT_FONT,
      showPercent: isPie,
      showValue: type === 'bar' && values.length <= MAX_LABELLED_VALUE_COUNT,
      dataLabelColor: isPie ? paper : text,
      dataLabelFontSize: 14,
      dataLabelFormatCode: isPie ? '0%' : formatCode,
      catAxisLabelColor: text,
      catAxisLabelFontSize: 14,
      valAxisLabelColor: textSecondary,
      valAxisLabelFormatCode: formatCode,
      valAxisLineShow: false,
      // A bar's length is its value only when the axis starts at zero.
      ...(type === 'bar' && values.every((value) => value >= 0) && { valAxisMinVal: 0 }),
      valGridLine: { color: border, size: 0.5 },
    },
  );
}

function addPage(presentation: PptxGenJS, { title, subtitle, body, notes }: SlidePage): void {
  const slide = presentation.addSlide({ masterName: LAYOUT_NAMES[body.kind] });
  addText(slide, title, { placeholder: 'title', bold: true });
  if (subtitle) {
    const lineOptions = {
      ...toPosition(FRAMES.subtitle),
      margin: 0,
      color: DOCUMENT_COLORS.textSecondary,
    };
    addText(slide, subtitle, body.kind === 'cover' ? { placeholder: 'body' } : lineOptions);
  }
  if (body.kind === 'bullets') addBullets(slide, body.bullets, body.fontSize);
  if (body.kind === 'table') addTable(slide, body);
  if (body.kind === 'chart') addChart(slide, body.chart);
  if (notes) slide.addNotes(notes);
}

export async function generatePptx(
  pages: readonly SlidePage[],
  { title }: DocumentOptions,
): Promise<Uint8Array> {
  const presentation = new PptxGenJS();
  presentation.layout = 'LAYOUT_WIDE';
  presentation.theme = { headFontFace: DOCUMENT_FONT, bodyFontFace: DOCUMENT_FONT };
  // The library would otherwise put its own name in these properties.
  Object.assign(presentation, { title, subject: '', author: '', company: '' });
  defineLayouts(presentation);
  for (const page of pages) addPage(presentation, page);
  return (await presentation.write({ outputType: 'uint8array' })) as Uint8Array;
}
