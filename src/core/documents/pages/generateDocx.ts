import {
  Document,
  Footer,
  Packer,
  PageNumber,
  Paragraph,
  Table,
  TableBorders,
  TableCell,
  TableRow,
  TextRun,
  type ILevelsOptions,
  type IParagraphOptions,
} from 'docx';
import type { MarkedToken, Token, Tokens } from 'marked';
import type { DocumentOptions } from '../DocumentContent';
import { DOCUMENT_COLORS, getPaper } from '../documentStyle';
import { distributeColumnWidths, isRightToLeft } from '../textMetrics';
import { createDocxRuns, createTextRuns } from './createDocxRuns';
import {
  createListLevels,
  DOCX_STYLES,
  LIST_INDENT,
  LIST_LEVEL_COUNT,
  THIN_BORDER,
  TWIPS_PER_POINT,
} from './docxStyles';
import { getTableTexts, lexMarkdown } from './lexMarkdown';

const HEADING_STYLES = ['Heading1', 'Heading2', 'Heading3', 'Heading4'] as const;

type Block = Paragraph | Table;

interface BlockContext {
  /** In twips. */
  contentWidth: number;
  /** Receives one definition for each list, so that each starts its own numbering. */
  numberings: { reference: string; levels: ILevelsOptions[] }[];
  listLevel: number;
  paragraphOptions: IParagraphOptions;
}

function createParagraph(spans: Token[], text: string, options: IParagraphOptions): Paragraph {
  const direction = isRightToLeft(text) && { bidirectional: true };
  return new Paragraph({ ...options, ...direction, children: createDocxRuns(spans) });
}

function convertList(list: Tokens.List, context: BlockContext): Block[] {
  const reference = `list-${context.numberings.length}`;
  const level = Math.min(context.listLevel, LIST_LEVEL_COUNT - 1);
  const start = list.ordered ? Number(list.start) : null;
  context.numberings.push({ reference, levels: createListLevels(start) });

  return list.items.flatMap((item) => {
    const blocks = item.tokens.filter(({ type }) => type !== 'checkbox') as MarkedToken[];
    const [firstBlock] = blocks;
    const hasText = firstBlock?.type === 'text' || firstBlock?.type === 'paragraph';
    const spans = hasText
      ? (firstBlock.tokens ?? []).filter(({ type }) => type !== 'checkbox')
      : [];
    if (item.task) spans.unshift({ type: 'text', raw: '', text: item.checked ? '☑ ' : '☐ ' });
    return [
      createParagraph(spans, item.text, { numbering: { reference, level } }),
      ...convertBlocks(blocks.slice(hasText ? 1 : 0), {
        ...context,
        listLevel: level + 1,
        paragraphOptions: { indent: { left: LIST_INDENT * (level + 1) } },
      }),
    ];
  });
}

function convertTable(table: Tokens.Table, contentWidth: number): Table {
  const { accent, paper, stripe } = DOCUMENT_COLORS;
  const columnWidths = distributeColumnWidths(getTableTexts(table), contentWidth).map(Math.floor);
  const rows = [table.header, ...table.rows].map((cells, rowIndex) => {
    const isHeader = rowIndex === 0;
    const bodyFill = rowIndex % 2 === 0 ? stripe : paper;
    const children = cells.map(({ tokens, align }, columnIndex) => {
      const runs = createDocxRuns(tokens, isHeader ? { bold: true, color: paper } : {});
      return new TableCell({
        width: { size: columnWidths[columnIndex] ?? 0, type: 'dxa' },
        shading: { type: 'clear', fill: isHeader ? accent : bodyFill },
        children: [
          new Paragraph({ style: 'TableText', alignment: align ?? undefined, children: runs }),
        ],
      });
    });
    return new TableRow({ children, cantSplit: true, ...(isHeader && { tableHeader: true }) });
  });
  return new Table({
    rows,
    columnWidths,
    layout: 'fixed',
    width: { size: contentWidth, type: 'dxa' },
    margins: { top: 90, bottom: 90, left: 130, right: 130 },
    borders: { ...TableBorders.NONE, bottom: THIN_BORDER, insideHorizontal: THIN_BORDER },
  });
}

function convertBlock(block: MarkedToken, context: BlockContext): Block[] {
  switch (block.type) {
    case 'heading': {
      const heading = HEADING_STYLES[Math.min(block.depth, HEADING_STYLES.length) - 1];
      return [createParagraph(block.tokens, block.text, { heading })];
    }
    case 'paragraph':
    case 'text':
      return [createParagraph(block.tokens ?? [block], block.text, context.paragraphOptions)];
    case 'list':
      return convertList(block, context);
    case 'table':
      // Word joins adjacent tables, and a table has no spacing of its own.
      return [
        convertTable(block, context.contentWidth),
        new Paragraph({ spacing: { after: 0, line: 180, lineRule: 'exact' } }),
      ];
    case 'blockquote':
      return convertBlocks(block.tokens, { ...context, paragraphOptions: { style: 'Quote' } });
    case 'code':
      return [new Paragraph({ style: 'Code', children: createTextRuns(block.text) })];
    case 'html':
      return [new Paragraph({ children: createTextRuns(block.text.trim()) })];
    case 'hr':
      return [new Paragraph({ border: { bottom: THIN_BORDER } })];
    default:
      return [];
  }
}

function convertBlocks(blocks: readonly Token[], context: BlockContext): Block[] {
  return blocks.flatMap((block) => convertBlock(block as MarkedToken, context));
}

function createFooter(title: string): Footer {
  const pageNumber = new TextRun({ children: [PageNumber.CURRENT, ' / ', PageNumber.TOTAL_PAGES] });
  const children = [new TextRun(`${title}  ·  `), pageNumber];
  return new Footer({
    children: [new Paragraph({ style: 'Footer', alignment: 'right', children })],
  });
}

export async function generateDocx(
  markdown: string,
  { title, languageTag }: DocumentOptions,
): Promise<Uint8Array> {
  const paper = getPaper(languageTag);
  const size = { width: paper.width * TWIPS_PER_POINT, height: paper.height * TWIPS_PER_POINT };
  const margin = paper.margin * TWIPS_PER_POINT;
  const context: BlockContext = {
    contentWidth: size.width - 2 * margin,
    numberings: [],
    listLevel: 0,
    paragraphOptions: {},
  };
  const children = convertBlocks(lexMarkdown(markdown), context);
  const page = { size, margin: { top: margin, right: margin, bottom: margin, left: margin } };
  const document = new Document({
    title,
    styles: DOCX_STYLES,
    numbering: { config: context.numberings },
    sections: [{ properties: { page }, footers: { default: createFooter(title) }, children }],
  });
  return Packer.pack(document, 'uint8array');
}
