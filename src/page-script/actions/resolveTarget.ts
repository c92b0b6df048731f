import type { ActionRefusal } from '../../core/browser/actionProtocol';
import { listAncestors } from '../dom/composedTree';
import { isDisabled } from '../dom/controls';
import { findElement } from '../dom/elementRegistry';
import { getVisibleTarget } from '../dom/visibility';
import { getVisibleText } from '../dom/visibleText';

const MAX_COVER_TEXT_LENGTH = 120;

export interface ResolvedTarget {
  kind: 'resolved';
  element: Element;
  /** What a person would tap: `element`, or its label when the input is hidden. */
  visibleElement: Element;
}

/** Scrolls the element into view and checks that a person could operate it now. */
export function resolveTarget(elementId: number): ResolvedTarget | ActionRefusal {
  const element = findElement(elementId);
  const visibleElement = element && getVisibleTarget(element);
  if (!element || !visibleElement) return { kind: 'refused', reason: 'stale' };
  if (isDisabled(element)) return { kind: 'refused', reason: 'disabled' };

  const { top, bottom } = visibleElement.getBoundingClientRect();
  let cover = findCover(element, visibleElement);
  if (cover || top < 0 || bottom > innerHeight) {
    visibleElement.scrollIntoView({ block: 'center', inline: 'nearest', behavior: 'instant' });
    cover = findCover(element, visibleElement);
  }
  if (!cover) return { kind: 'resolved', element, visibleElement };
  const detail = getVisibleText(cover).slice(0, MAX_COVER_TEXT_LENGTH);
  return { kind: 'refused', reason: 'covered', detail };
}

/** Returns the element that would receive a tap instead. A view without a size has none. */
function findCover(element: Element, visibleElement: Element): Element | null {
  const rect = visibleElement.getClientRects()[0];
  const hit = rect && findElementAtPoint(rect.x + rect.width / 2, rect.y + rect.height / 2);
  if (!hit) return null;
  const hitPath = listAncestors(hit);
  const isOwnPart = (node: Element): boolean =>
    node === visibleElement || (node instanceof HTMLLabelElement && node.control === element);
  if (hitPath.some(isOwnPart)) return null;

  const targetPath = listAncestors(visibleElement);
  const isBehindModal = document.querySelector(':modal') && !element.closest(':modal');
  if (targetPath.includes(hit) && !isBehindModal) return null;
  return hitPath.filter((node) => !targetPath.includes(node)).pop() ?? hit;
}

function findElementAtPoint(x: number, y: number): Element | null {
  let hit = document.elementFromPoint(x, y);
  while (hit?.shadowRoot) {
    const innerHit = hit.shadowRoot.elementFromPoint(x, y);
    if (!innerHit || innerHit === hit) break;
    hit = innerHit;
  }
  return hit;
}
