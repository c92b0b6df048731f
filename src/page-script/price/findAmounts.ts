import { listAncestors } from '../dom/composedTree';
import { getElementAt, type FlatPage } from './flattenPage';

export interface Amount {
  numberText: string;
  marker: string;
  /** The range of the number and its marker in the flat text. */
  start: number;
  end: number;
  element: Element;
}

const NUMBER = /\d{1,3}(?: \d{3})+(?!\d)(?:[.,]\d+)?|\d+(?:[.,'’]\d+)*/g;
const MARKER_WINDOW_LENGTH = 10;

/** The number of levels from `element` up to its common ancestor with `other`. */
function getTreeDistance(element: Element, other: Element): number {
  return listAncestors(element).findIndex((ancestor) => ancestor.contains(other));
}

/** Finds each number, with the currency marker that belongs to it or an empty one. */
export function findAmounts(page: FlatPage, markerPattern: string): Amount[] {
  const { text } = page;
  const prefixPattern = new RegExp(`(${markerPattern})\\.?\\s?$`);
  const suffixPattern = new RegExp(`^(?:[.,][-–])?\\s?(${markerPattern})`);
  const amounts: Amount[] = [];

  /** A marker between two numbers belongs to the one that is closer in the tree, or in the text. */
  function isMarkerOfNextNumber(element: Element, markerEnd: number): boolean {
    const gap = /^\s?(?=\d)/.exec(text.slice(markerEnd, markerEnd + 2))?.[0];
    if (gap === undefined) return false;
    const markerElement = getElementAt(page, markerEnd - 1);
    const ownDistance = getTreeDistance(markerElement, element);
    const nextDistance = getTreeDistance(markerElement, getElementAt(page, markerEnd + gap.length));
    return nextDistance === ownDistance ? gap === '' : nextDistance < ownDistance;
  }

  for (const { 0: numberText, index: start } of text.matchAll(NUMBER)) {
    const previousEnd = amounts.at(-1)?.end ?? 0;
    if (start < previousEnd) continue;
    const end = start + numberText.length;
    const element = getElementAt(page, start);
    const textAfter = text.slice(end, end + MARKER_WINDOW_LENGTH);
    if (/^ ?%/.test(textAfter)) continue;
    const prefix = prefixPattern.exec(
      text.slice(Math.max(previousEnd, start - MARKER_WINDOW_LENGTH), start),
    );
    const suffix = suffixPattern.exec(textAfter);
    const euroCents = /^ ?€ ?(\d{2})(?![\d.,]| ?[€%])/.exec(textAfter);

    if (prefix?.[1]) {
      amounts.push({
        numberText,
        marker: prefix[1],
        start: start - prefix[0].length,
        end,
        element,
      });
    } else if (euroCents && /^\d+$/.test(numberText)) {
      amounts.push({
        numberText: `${numberText},${euroCents[1]}`,
        marker: '€',
        start,
        end: end + euroCents[0].length,
        element,
      });
    } else if (suffix?.[1] && !isMarkerOfNextNumber(element, end + suffix[0].length)) {
      amounts.push({ numberText, marker: suffix[1], start, end: end + suffix[0].length, element });
    } else {
      amounts.push({ numberText, marker: '', start, end, element });
    }
  }
  return amounts;
}
