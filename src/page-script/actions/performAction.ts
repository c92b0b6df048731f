import type { ActionOutcome, PageAction } from '../../core/browser/actionProtocol';
import { findElement } from '../dom/elementRegistry';
import { markActionStarted } from '../idle/pageActivity';
import { getSecretKind } from '../policy/getSecretKind';
import { clickElement } from './clickElement';
import { fillField } from './fillField';
import { highlightElement } from './highlightElement';
import { pressEnter } from './pressEnter';
import { resolveTarget } from './resolveTarget';
import { scrollPage } from './scrollPage';

const HIGHLIGHT_DURATION_MS = 900;

/** Synchronous, so that the result is sent before a navigation unloads the document. */
export function performAction(action: PageAction): ActionOutcome {
  if (action.kind === 'scroll') {
    const element = action.elementId === undefined ? null : findElement(action.elementId);
    if (action.elementId !== undefined && !element) return { kind: 'refused', reason: 'stale' };
    markActionStarted(element);
    scrollPage(element, action.direction);
    return { kind: 'performed' };
  }

  const target = resolveTarget(action.elementId);
  if (target.kind === 'refused') return target;
  const { element, visibleElement } = target;
  if ('value' in action && getSecretKind(element)) return { kind: 'refused', reason: 'secret' };

  highlightElement(visibleElement, HIGHLIGHT_DURATION_MS);
  markActionStarted(element);
  if ('value' in action) return fillField(element, action.value);
  if (action.kind === 'click') clickElement(visibleElement);
  else pressEnter(element);
  return { kind: 'performed' };
}
