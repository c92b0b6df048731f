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

/** Synchronous, so that the result is sent before a navigation unloads the document. */
export function performAction(action: PageAction): ActionOutcome {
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

export function blurField(): null {
  markActionStarted(null);
  blurFocusedElement();
  return null;
}
