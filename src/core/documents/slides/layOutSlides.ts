import { distributeColumnWidths, estimateLineCount } from '../textMetrics';
import type { Chart, Slide } from './presentationSchema';

/** In points, on a slide of 960 by 540. */
export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const FRAMES = {
  coverTitle: { x: 80, y: 100, width: 800, height: 190 },
  coverSubtitle: { x: 80, y: 330, width: 800, height: 110 },
  title: { x: 60, y: 28, width: 840, height: 72 },
  subtitle: { x: 60, y: 100, width: 840, height: 34 },
  body: { x: 60, y: 144, width: 840, height: 346 },
} satisfies Record<string, Frame>;

export const BULLET_STYLE = { indent: 28, spacing: 18 };
/** Largest first. The last is used when the body needs several slides anyway. */
const BULLET_FONT_SIZES = [28, 24, 20];
const TABLE_FONT_SIZES = [24, 20, 16, 13];
/** In em. It spreads a short table over the slide. */
const MIN_ROW_HEIGHT = 2.5;
export const TABLE_CELL_PADDING = { horizontal: 10, vertical: 9 };
const LINE_HEIGHT = 1.25;
const MIN_FONT_SIZE = 10;

export interface FittedText {
  text: string;
  fontSize: number;
}

export interface TableBody {
  kind: 'table';
  /** The first row is the header. */
  rows: string[][];
  fontSize: number;
  columnWidths: number[];
  rowHeights: number[];
}

export type SlideBody =
  | { kind: 'cover' }
  | { kind: 'bullets'; bullets: string[]; fontSize: number }
  | { kind: 'chart'; chart: Chart }
  | TableBody;

/** One slide of the file. A `Slide` with more than fits becomes several. */
export interface SlidePage {
  title: FittedText;
  subtitle?: FittedText;
  body: SlideBody;
  notes?: string;
}

function estimateHeight(text: string, fontSize: number, width: number): number {
  return estimateLineCount(text, width / fontSize) * fontSize * LINE_HEIGHT;
}

class SlideOverflowError extends Error {
  constructor(text: string) {
    super(`Text does not fit on a slide. Shorten: ${JSON.stringify(text.slice(0, 60))}`);
  }
}

function fitText(text: string, frame: Frame, maxFontSize: number): FittedText {
  for (let fontSize = maxFontSize; fontSize >= MIN_FONT_SIZE; fontSize -= 2) {
    if (estimateHeight(text, fontSize, frame.width) <= frame.height) return { text, fontSize };
  }
  throw new SlideOverflowError(text);
}

/** Groups consecutive items so that the heights of each group add up to at most `maxHeight`. */
function paginateItems<Item extends { text: string; height: number }>(
  items: readonly Item[],
  maxHeight: number,
): Item[][] {
  const pages: Item[][] = [];
  let usedHeight = Infinity;
  for (const item of items) {
    if (item.height > maxHeight) throw new SlideOverflowError(item.text);
    if (usedHeight + item.height > maxHeight) {
      pages.push([]);
      usedHeight = 0;
    }
    pages.at(-1)?.push(item);
    usedHeight += item.height;
  }
  return pages;
}

/** Uses the largest font size at which the body takes one slide, or else the smallest. */
function fitBody(
  fontSizes: readonly number[],
  layOutBody: (fontSize: number) => SlideBody[],
): SlideBody[] {
  for (const fontSize of fontSizes.slice(0, -1)) {
    try {
      const bodies = layOutBody(fontSize);
      if (bodies.length <= 1) return bodies;
    } catch (error) {
      if (!(error instanceof SlideOverflowError)) throw error;
    }
  }
  return layOutBody(Math.min(...fontSizes));
}

function layOutBullets(bullets: readonly string[], fontSize: number): SlideBody[] {
  const { indent, spacing } = BULLET_STYLE;
  const items = bullets.map((text) => ({
    text,
    height: estimateHeight(text, fontSize, FRAMES.body.width - indent) + spacing,
  }));
  return paginateItems(items, FRAMES.body.height).map((page) => ({
    kind: 'bullets',
    fontSize,
    bullets: page.map(({ text }) => text),
  }));
}

function layOutTable(rows: string[][], fontSize: number): SlideBody[] {
  const columnWidths = distributeColumnWidths(rows, FRAMES.body.width);
  const [header, ...bodyRows] = rows.map((cells) => {
    const heights = cells.map((cell, index) =>
      estimateHeight(
        cell,
        fontSize,
        (columnWidths[index] ?? 0) - 2 * TABLE_CELL_PADDING.horizontal,
      ),
    );
    const height = Math.max(
      Math.max(...heights) + 2 * TABLE_CELL_PADDING.vertical,
      MIN_ROW_HEIGHT * fontSize,
    );
    return { cells, text: cells.join(' '), height };
  });
  if (!header) return [];
  return paginateItems(bodyRows, FRAMES.body.height - header.height).map((page) => ({
    kind: 'table',
    rows: [header, ...page].map(({ cells }) => cells),
    rowHeights: [header, ...page].map(({ height }) => height),
    fontSize,
    columnWidths,
  }));
}

function layOutSlide({ title, subtitle, bullets, table, chart, notes }: Slide): SlidePage[] {
  const bodies: SlideBody[] = [
    ...(chart ? [{ kind: 'chart' as const, chart }] : []),
    ...fitBody(TABLE_FONT_SIZES, (fontSize) => layOutTable(table ?? [], fontSize)),
    ...fitBody(BULLET_FONT_SIZES, (fontSize) => layOutBullets(bullets ?? [], fontSize)),
  ];
  if (bodies.length === 0) {
    return [
      {
        title: fitText(title, FRAMES.coverTitle, 48),
        subtitle: subtitle ? fitText(subtitle, FRAMES.coverSubtitle, 22) : undefined,
        body: { kind: 'cover' },
        notes,
      },
    ];
  }
  return bodies.map((body, index) => {
    const pageLabel = bodies.length > 1 ? ` (${index + 1}/${bodies.length})` : '';
    return {
      title: fitText(title + pageLabel, FRAMES.title, 32),
      subtitle: subtitle ? fitText(subtitle, FRAMES.subtitle, 16) : undefined,
      body,
      notes: index === 0 ? notes : undefined,
    };
  });
}

/** Shrinks titles, and continues long lists and tables on further slides. */
export function layOutSlides(slides: readonly Slide[]): SlidePage[] {
  return slides.flatMap(layOutSlide);
}
