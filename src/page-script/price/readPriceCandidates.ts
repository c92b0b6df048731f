import type { PriceCandidate } from '../../core/browser/productProtocol';
import { joinAttributes, listAncestors } from '../dom/composedTree';
import { findAmounts, type Amount } from './findAmounts';
import type { FlatPage } from './flattenPage';

const MAX_CANDIDATE_COUNT = 200;
const CONTEXT_LENGTH = 40;
const NEAR_ANCESTOR_COUNT = 3;
const MAX_CARD_DEPTH = 8;
const NAME_ATTRIBUTES = ['class', 'id', 'itemprop', 'data-testid'];

/** Splits identifiers such as `oldPrice__value` into words. */
function getNames(elements: Element[]): string {
  return elements
    .map((element) => `${element.localName} ${joinAttributes(element, NAME_ATTRIBUTES)}`)
    .join(' ')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[^a-zA-Z]+/g, ' ');
}

function isLinkToOtherPage(element: Element): boolean {
  return (
    element instanceof HTMLAnchorElement &&
    /^http/.test(element.href) &&
    element.pathname !== location.pathname
  );
}

/** Iterates without copying the siblings, of which a listing can have thousands. */
function hasPricedTwin(element: Element, pricedElements: Set<Element>): boolean {
  for (const sibling of element.parentElement?.children ?? []) {
    const isSameKind =
      sibling.localName === element.localName && sibling.classList[0] === element.classList[0];
    if (sibling !== element && isSameKind && pricedElements.has(sibling)) return true;
  }
  return false;
}

/** A card has a link and a picture, and a sibling of the same kind that also shows a price. */
function isCard(element: Element, pricedElements: Set<Element>): boolean {
  return (
    hasPricedTwin(element, pricedElements) &&
    element.querySelector('img') !== null &&
    [...element.querySelectorAll('a')].some(isLinkToOtherPage)
  );
}

/** Classes with digits are left out, because build tools generate them anew on each release. */
function createLocator(ancestors: Element[], label: string): string {
  const path = ancestors
    .slice(0, NEAR_ANCESTOR_COUNT + 1)
    .map(({ localName, classList }) =>
      [localName, ...[...classList].filter((name) => !/\d/.test(name))].join('.'),
    );
  return `${path.join('<')}|${label.replace(/\d/g, '')}`;
}

/** Returns the rest of the amount's line, or the previous line when that is a label. */
function getContext(
  { text }: FlatPage,
  amount: Amount,
  previous?: Amount,
  next?: Amount,
): Pick<PriceCandidate, 'textBefore' | 'textAfter'> {
  const linesBefore = text
    .slice(Math.max(previous?.end ?? 0, amount.start - CONTEXT_LENGTH), amount.start)
    .split('\n');
  const label = linesBefore.at(-2)?.endsWith(':') ? linesBefore.at(-2) : '';
  const textAfter = text.slice(
    amount.end,
    Math.min(next?.start ?? Infinity, amount.end + CONTEXT_LENGTH),
  );
  return {
    textBefore: (linesBefore.at(-1) || label || '').trim(),
    textAfter: textAfter.replace(/\n.*/s, '').trim(),
  };
}

export function readPriceCandidates(
  page: FlatPage,
  markerPattern: string,
  heading: { element: Element; start: number } | null,
): PriceCandidate[] {
  const amounts = findAmounts(page, markerPattern).filter(
    ({ marker, element }) => marker || /price/i.test(getNames(listAncestors(element).slice(0, 2))),
  );
  const pricedElements = new Set(amounts.flatMap(({ element }) => listAncestors(element)));
  const bodyFontSize = parseFloat(getComputedStyle(document.body).fontSize) || 16;
  const getHeadingDistance = ({ start }: Amount): number => Math.abs(start - (heading?.start ?? 0));

  return amounts
    .map((amount, index) => ({
      amount,
      context: getContext(page, amount, amounts[index - 1], amounts[index + 1]),
    }))
    .sort((first, second) => getHeadingDistance(first.amount) - getHeadingDistance(second.amount))
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ amount: { numberText, marker, element, start }, context }) => {
      const ancestors = listAncestors(element);
      // An ancestor that also holds the heading describes the page, not this amount.
      const ownAncestors = ancestors.filter(
        (ancestor) => !ancestor.contains(heading?.element ?? document.body),
      );
      return {
        numberText,
        marker,
        ...context,
        nearNames: getNames(ownAncestors.slice(0, NEAR_ANCESTOR_COUNT)),
        farNames: getNames(ownAncestors.slice(NEAR_ANCESTOR_COUNT)),
        fontScale: parseFloat(getComputedStyle(element).fontSize) / bodyFontSize,
        isStruck: ownAncestors.some((ancestor) =>
          getComputedStyle(ancestor).textDecorationLine.includes('line-through'),
        ),
        isInListing: ownAncestors
          .slice(0, MAX_CARD_DEPTH)
          .some((ancestor) => isLinkToOtherPage(ancestor) || isCard(ancestor, pricedElements)),
        headingDistance: heading && start - heading.start,
        locator: createLocator(ancestors, context.textBefore),
      };
    });
}
