import { listAncestors } from '../dom/composedTree';

const SCROLL_FRACTION = 0.85;
const MIN_OVERFLOW_PX = 20;

export function isScrollContainer(element: Element, style: CSSStyleDeclaration): boolean {
  return (
    (style.overflowY === 'auto' || style.overflowY === 'scroll') &&
    element !== document.body &&
    element.scrollHeight > element.clientHeight + MIN_OVERFLOW_PX
  );
}

/**
 * Scrolls the container of `element`, or the page. A snapshot already covers everything that is
 * loaded, so scrolling down goes to the end, where a lazy list loads more. A container moves by
 * one screen, because a virtualized list drops the rows that it passes.
 */
export function scrollPage(element: Element | null, direction: 'up' | 'down'): void {
  const container = (element ? listAncestors(element) : []).find((ancestor) =>
    isScrollContainer(ancestor, getComputedStyle(ancestor)),
  );
  const distance = container
    ? container.clientHeight * SCROLL_FRACTION
    : document.documentElement.scrollHeight;
  const top = direction === 'down' ? distance : -distance;
  (container ?? window).scrollBy({ top, behavior: 'instant' });
  // A hidden view dispatches no scroll event of its own.
  (container ?? document).dispatchEvent(new Event('scroll', { bubbles: !container }));
}
