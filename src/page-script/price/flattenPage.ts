import { getChildNodes } from '../dom/composedTree';
import { isSubtreeHidden, isTextVisible } from '../dom/visibility';
import { isInline, OPAQUE_TAGS } from '../dom/visibleText';

export interface TextSpan {
  start: number;
  element: Element;
}

/** The visible text as one string with a line per block, and the element of each part. */
export interface FlatPage {
  text: string;
  spans: TextSpan[];
}

/** Joins a price that is split across elements, such as `$39<sup>99</sup>`. */
function getSeparator(previousText: string, text: string, isNewLine: boolean): string {
  const endsWithDigit = /\d ?$/.test(previousText);
  const hasFraction = /[.,]\d{2} ?$/.test(previousText);
  if (endsWithDigit && !hasFraction && /^ ?[.,]\d{2}(?!\d)/.test(text)) return '';
  if (/\d[.,] ?$/.test(previousText) && /^ ?\d{2}(?!\d)/.test(text) && text.length < 8) return '';
  if (endsWithDigit && !hasFraction && /^ ?\d{2} ?\p{Sc}? ?$/u.test(text) && !isNewLine) return '.';
  if (isNewLine) return '\n';
  return / $/.test(previousText) || /^ /.test(text) || (endsWithDigit && /^\d/.test(text))
    ? ' '
    : '';
}

export function flattenPage(root: Element): FlatPage {
  const parts: string[] = [];
  const spans: TextSpan[] = [];
  let length = 0;
  let previousText = '';
  let isNewLine = false;

  function appendText(element: Element, rawText: string): void {
    const text = rawText.replace(/[\u200b\u200e\u200f]/g, '').replace(/\s+/g, ' ');
    if (!text.trim()) {
      previousText = `${previousText.trimEnd()} `;
      return;
    }
    const separator = getSeparator(previousText, text, isNewLine);
    spans.push({ start: length + separator.length, element });
    parts.push(separator, text.trim());
    length += separator.length + text.trim().length;
    previousText = text;
    isNewLine = false;
  }

  function visitElement(element: Element): void {
    const style = getComputedStyle(element);
    if (OPAQUE_TAGS.has(element.localName) || isSubtreeHidden(element, style)) return;
    const isBlock = !isInline(element, style);
    isNewLine ||= isBlock;
    for (const child of getChildNodes(element)) {
      if (child instanceof Element) visitElement(child);
      else if (child instanceof Text && (!child.data.trim() || isTextVisible(element, style)))
        appendText(element, child.data);
    }
    isNewLine ||= isBlock;
  }

  visitElement(root);
  return { text: parts.join(''), spans };
}

/** Returns the element whose text contains `offset`. `page` must have at least one span. */
export function getElementAt({ spans }: FlatPage, offset: number): Element {
  let [low, high] = [0, spans.length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (spans[middle]!.start <= offset) low = middle;
    else high = middle - 1;
  }
  return spans[low]!.element;
}
