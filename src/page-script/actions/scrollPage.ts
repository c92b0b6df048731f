import type { ActionOutcome, ScrollInput } from '../../core/browser/actionProtocol';
import { getParentElement, listAncestors } from '../dom/composedTree';
import { findElement } from '../dom/elementRegistry';
import { markActionContinued, markActionStarted } from '../idle/pageActivity';

const SCROLL_FRACTION = 0.85;
const MIN_OVERFLOW_PX = 20;
const MAX_STEP_COUNT = 20;
const FRAME_TIMEOUT_MS = 250;
const HIDDEN_FRAME_TIMEOUT_MS = 20;

export function isScrollContainer(element: Element, style: CSSStyleDeclaration): boolean {
  return (
    (style.overflowY === 'auto' || style.overflowY === 'scroll') &&
    element !== document.body &&
    getParentElement(element) !== null &&
    element.scrollHeight > element.clientHeight + MIN_OVERFLOW_PX
  );
}

/**
 * Scrolls the container of the element, or the page. A snapshot already covers everything that is
 * loaded, so the page scrolls to its end, in steps that pass each lazy section. A container moves
 * by one screen, because a virtualized list drops the rows that it passes.
 */
export async function scrollPage({ elementId, direction }: ScrollInput): Promise<ActionOutcome> {
  const element = elementId === undefined ? null : findElement(elementId);
  if (elementId !== undefined && !element) return { kind: 'refused', reason: 'stale' };
  const container = findScrollContainer(element);
  const screenPx = (container?.clientHeight ?? innerHeight) * SCROLL_FRACTION;
  const remainingPx =
    direction === 'up' ? scrollY : document.documentElement.scrollHeight - innerHeight - scrollY;
  const distancePx = container ? screenPx : remainingPx;
  const stepCount = Math.min(MAX_STEP_COUNT, Math.ceil(distancePx / screenPx) || 1);
  const top = Math.ceil(distancePx / stepCount) * (direction === 'up' ? -1 : 1);

  markActionStarted(element);
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    (container ?? window).scrollBy({ top, behavior: 'instant' });
    // A hidden view dispatches no scroll event of its own.
    (container ?? document).dispatchEvent(new Event('scroll', { bubbles: !container }));
    await waitForRendering();
  }
  return { kind: 'performed' };
}

/** Without `element`, a page that does not scroll by itself has a container at its centre. */
function findScrollContainer(element: Element | null): Element | undefined {
  const isPageScrollable = document.documentElement.scrollHeight > innerHeight + MIN_OVERFLOW_PX;
  const start =
    element ??
    (isPageScrollable ? null : document.elementFromPoint(innerWidth / 2, innerHeight / 2));
  return (start ? listAncestors(start) : []).find((ancestor) =>
    isScrollContainer(ancestor, getComputedStyle(ancestor)),
  );
}

/** Intersection observers run after the next frame, and what they start belongs to the scroll. */
async function waitForRendering(): Promise<void> {
  await new Promise((resolve) => {
    requestAnimationFrame(resolve);
    setTimeout(resolve, document.hidden ? HIDDEN_FRAME_TIMEOUT_MS : FRAME_TIMEOUT_MS);
  });
  markActionContinued();
  await new Promise((resolve) => setTimeout(resolve));
}
