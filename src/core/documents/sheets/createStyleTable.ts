import { DOCUMENT_COLORS, DOCUMENT_FONT } from '../documentStyle';
import { escapeMarkup } from '../escapeMarkup';

export const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const FIRST_CUSTOM_FORMAT_ID = 164;
/** A space as wide as two letters. LibreOffice applies an indent to numbers inconsistently. */
const NUMBER_PADDING = '_W_W';

/** Indexes into the fonts, fills and borders of `createStylesXml`. */
const ROW_STYLES = {
  header: 'fontId="1" fillId="2" borderId="0"',
  body: 'fontId="0" fillId="0" borderId="1"',
  total: 'fontId="2" fillId="3" borderId="2"',
};

export type RowKind = keyof typeof ROW_STYLES;

export interface StyleTable {
  getStyleIndex(rowKind: RowKind, formatCode: string, alignment: 'left' | 'right'): number;
  toXml(): string;
}

/** Returns the index of `key`, adding it when it is new. */
export function internKey(indexesByKey: Map<string, number>, key: string): number {
  const index = indexesByKey.get(key) ?? indexesByKey.size;
  indexesByKey.set(key, index);
  return index;
}

export function createStyleTable(): StyleTable {
  const formatCodes = new Map<string, number>();
  const cellFormats = new Map([['<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>', 0]]);
  return {
    getStyleIndex(rowKind, formatCode, alignment) {
      const isNumber = rowKind !== 'header' && alignment === 'right';
      const paddedCode = isNumber ? formatCode + NUMBER_PADDING : formatCode;
      const formatId = FIRST_CUSTOM_FORMAT_ID + internKey(formatCodes, paddedCode);
      // The header's larger indent keeps its text clear of the filter button.
      const textIndent = alignment === 'right' ? 2 : 1;
      const indent = isNumber ? 0 : textIndent;
      return internKey(
        cellFormats,
        `<xf numFmtId="${formatId}" ${ROW_STYLES[rowKind]} xfId="0" applyNumberFormat="1" applyFont="1" applyFill="1" applyBorder="1" applyAlignment="1"><alignment horizontal="${alignment}" vertical="center" wrapText="1" indent="${indent}"/></xf>`,
      );
    },
    toXml: () => createStylesXml([...formatCodes.keys()], [...cellFormats.keys()]),
  };
}

function createFont(color: string, isBold: boolean): string {
  return `<font>${isBold ? '<b/>' : ''}<sz val="10"/><color rgb="FF${color}"/><name val="${DOCUMENT_FONT}"/></font>`;
}

function createFill(color: string): string {
  return `<fill><patternFill patternType="solid"><fgColor rgb="FF${color}"/></patternFill></fill>`;
}

function createBorder(side: 'top' | 'bottom', color: string): string {
  return `<border><${side} style="thin"><color rgb="FF${color}"/></${side}></border>`;
}

function createStylesXml(formatCodes: string[], cellFormats: string[]): string {
  const { text, paper, accent, accentFill, border } = DOCUMENT_COLORS;
  const numberFormats = formatCodes.map(
    (code, index) =>
      `<numFmt numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}" formatCode="${escapeMarkup(code)}"/>`,
  );
  return [
    `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">`,
    `<numFmts count="${numberFormats.length}">${numberFormats.join('')}</numFmts>`,
    `<fonts count="3">${createFont(text, false)}${createFont(paper, true)}${createFont(text, true)}</fonts>`,
    // Excel reserves the first two fills.
    '<fills count="4"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill>',
    `${createFill(accent)}${createFill(accentFill)}</fills>`,
    `<borders count="3"><border/>${createBorder('bottom', border)}${createBorder('top', accent)}</borders>`,
    '<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>',
    `<cellXfs count="${cellFormats.length}">${cellFormats.join('')}</cellXfs>`,
    '<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>',
    '</styleSheet>',
  ].join('');
}
