import { BorderStyle, LevelFormat, type ILevelsOptions, type IStylesOptions } from 'docx';
import { DOCUMENT_COLORS, DOCUMENT_FONT } from '../documentStyle';
import { MONOSPACE_FONT } from './createDocxRuns';

// Word measures font sizes in half-points, borders in eighths of a point, and the rest in twips.
export const TWIPS_PER_POINT = 20;
export const LIST_INDENT = 400;
export const LIST_LEVEL_COUNT = 9;

const { text, textSecondary, accent, stripe, border, link } = DOCUMENT_COLORS;

export const THIN_BORDER = { style: BorderStyle.SINGLE, size: 4, color: border };
const ACCENT_BORDER = { style: BorderStyle.SINGLE, size: 12, color: accent, space: 8 };

function createHeadingStyle(size: number, color: string, outlineLevel: number): object {
  return {
    run: { size, color, bold: true },
    paragraph: {
      outlineLevel,
      keepNext: true,
      spacing: { before: 320, after: outlineLevel === 0 ? 240 : 120 },
      ...(outlineLevel === 0 && { border: { bottom: ACCENT_BORDER } }),
    },
  };
}

export const DOCX_STYLES: IStylesOptions = {
  default: {
    document: {
      run: { font: DOCUMENT_FONT, size: 21, color: text },
      paragraph: { spacing: { after: 160, line: 288, lineRule: 'auto' } },
    },
    heading1: createHeadingStyle(48, text, 0),
    heading2: createHeadingStyle(30, accent, 1),
    heading3: createHeadingStyle(24, text, 2),
    heading4: createHeadingStyle(21, textSecondary, 3),
    listParagraph: { paragraph: { spacing: { after: 80 } } },
    hyperlink: { run: { color: link, underline: {} } },
  },
  paragraphStyles: [
    { id: 'Normal', name: 'Normal', quickFormat: true },
    {
      id: 'Quote',
      name: 'Quote',
      run: { color: textSecondary },
      paragraph: { indent: { left: 240 }, border: { left: ACCENT_BORDER } },
    },
    {
      id: 'Code',
      name: 'Code',
      run: { font: MONOSPACE_FONT, size: 19 },
      paragraph: { shading: { fill: stripe } },
    },
    {
      id: 'TableText',
      name: 'Table Text',
      run: { size: 20 },
      paragraph: { spacing: { after: 0, line: 252, lineRule: 'auto' } },
    },
    { id: 'Footer', name: 'footer', run: { size: 17, color: textSecondary } },
  ],
};

/** `start` is the first number of an ordered list, and null for bullets. */
export function createListLevels(start: number | null): ILevelsOptions[] {
  return Array.from({ length: LIST_LEVEL_COUNT }, (_, level) => ({
    level,
    ...(start === null
      ? { format: LevelFormat.BULLET, text: level % 2 === 0 ? '•' : '–' }
      : { format: LevelFormat.DECIMAL, text: `%${level + 1}.`, start }),
    style: {
      run: { color: accent },
      paragraph: { indent: { left: LIST_INDENT * (level + 1), hanging: LIST_INDENT * 0.8 } },
    },
  }));
}
