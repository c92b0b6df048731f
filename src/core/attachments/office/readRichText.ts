import {
  getLocalName,
  getPrefixedAttribute,
  getText,
  listChildren,
  selectElements,
  type Relationship,
  type XmlElement,
} from './OfficeArchive';

/** Properties, deleted or moved text, and the second copy of a drawing that Word writes. */
const SKIPPED_ELEMENTS = new Set(['pPr', 'rPr', 'del', 'moveFrom', 'Fallback', 'fld']);
const CHARACTER_ELEMENTS = new Map([
  ['tab', '\t'],
  ['br', '\n'],
  ['cr', '\n'],
  ['noBreakHyphen', '-'],
]);

function getParagraphPrefix(paragraph: XmlElement): string {
  const style = getPrefixedAttribute(selectElements(paragraph, 'pPr', 'pStyle')[0], 'val');
  const headingLevel = /^Heading(\d)$/i.exec(style)?.[1];
  if (headingLevel) return `${'#'.repeat(Number(headingLevel))} `;
  const [numbering] = selectElements(paragraph, 'pPr', 'numPr');
  if (!numbering) return '';
  const level = Number(getPrefixedAttribute(listChildren(numbering, 'ilvl')[0], 'val')) || 0;
  return `${'  '.repeat(Math.max(0, Math.min(level, 8)))}- `;
}

/** Converts WordprocessingML or DrawingML to lines, with Markdown's marks for the structure. */
export function readRichText(
  element: XmlElement,
  relationships: Map<string, Relationship>,
): string {
  const localName = getLocalName(element);
  if (SKIPPED_ELEMENTS.has(localName)) return '';
  if (localName === 't') return getText([element]);
  const text = listChildren(element)
    .map((child) => readRichText(child, relationships))
    .join('');

  switch (localName) {
    case 'p':
      return `${text && getParagraphPrefix(element)}${text}\n`;
    case 'tc': {
      const span = getPrefixedAttribute(selectElements(element, 'tcPr', 'gridSpan')[0], 'val');
      const separators = ' |'.repeat(Math.max(1, Math.min(Number(span) || 1, 63)));
      return ` ${text.trim().replace(/\n/g, ' / ').replace(/\|/g, '\\|')}${separators}`;
    }
    case 'tr':
      return `|${text}\n`;
    case 'hyperlink': {
      const url = relationships.get(getPrefixedAttribute(element, 'id'))?.target;
      return url && url !== text ? `[${text}](${url})` : text;
    }
    default:
      return CHARACTER_ELEMENTS.get(localName) ?? text;
  }
}
