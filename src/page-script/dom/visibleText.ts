import { getChildNodes } from './composedTree';
import { isSubtreeHidden, isTextVisible } from './visibility';

/** Elements whose child nodes are a value or fallback content. */
export const OPAQUE_TAGS = new Set(['select', 'textarea', 'iframe', 'svg', 'canvas', 'video']);

/** Collapses white space and removes zero-width and Unicode tag characters. */
export function normalizeText(text: string | null | undefined): string {
  return (text ?? '')
    .replace(/[\u200b\u2060\ufeff\u{e0000}-\u{e007f}]/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function isInline(element: Element, style: CSSStyleDeclaration): boolean {
  return element.localName !== 'br' && /^(inline|contents)/.test(style.display);
}

export function getVisibleText(element: Element): string {
  return normalizeText(collectText(element));
}

/** Returns the visible text with one entry per block. */
export function getVisibleLines(element: Element): string[] {
  return collectText(element).split('\n').map(normalizeText).filter(Boolean);
}

function collectText(element: Element): string {
  const style = getComputedStyle(element);
  if (OPAQUE_TAGS.has(element.localName) || isSubtreeHidden(element, style)) return '';
  let text = '';
  for (const child of getChildNodes(element)) {
    if (child instanceof Element) text += collectText(child);
    else if (child instanceof Text && isTextVisible(element, style)) {
      text += child.data.replace(/\s+/g, ' ');
    }
  }
  return isInline(element, style) ? text : `\n${text}\n`;
}
