import type { ActionOutcome, PageAction } from '../../core/browser/actionProtocol';
import { markActionStarted } from '../idle/pageActivity';
import { getSecretKind } from '../policy/getSecretKind';
import { clickElement } from './clickElement';
import { fillField } from './fillField';
import { blurFocusedElement } from './focus';
import { highlightElement } from './highlightElement';
import { pressEnter } from './pressEnter';
import { resolveTarget } from './resolveTarget';

const HIGHLIGHT_DURATION_MS = 900;

let lastTarget: Element | null = null;

/** Returns the element of the latest action while it is in the document. */
export function getLastTarget(): Element | null {
  return lastTarget?.isConnected ? lastTarget : null;
}

/** Synchronous, so that the result is sent before a navigation unloads the document. */
export function performAction(
  action: PageAction,
  isUnchanged = (): boolean => true,
): ActionOutcome {
  const target = resolveTarget(action.elementId);
  if (target.kind === 'refused') return target;
  const { element, visibleElement } = target;
  if ('value' in action && getSecretKind(element)) return { kind: 'refused', reason: 'secret' };

  highlightElement(visibleElement, HIGHLIGHT_DURATION_MS);
  lastTarget = element;
  markActionStarted(element);
  if ('value' in action) return fillField(element, action.value);
  const isPressed =
    action.kind === 'click'
      ? clickElement(visibleElement, isUnchanged)
      : pressEnter(element, isUnchanged);
  return isPressed ? { kind: 'performed' } : { kind: 'refused', reason: 'changed' };
}

export function blurField(): null {
  markActionStarted(null);
  blurFocusedElement();
  return null;
}
