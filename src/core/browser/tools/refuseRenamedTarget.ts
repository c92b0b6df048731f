import type { ReferencedControl } from '../snapshot/createReferenceTable';
import { createRefusalResult, type ActionResult } from './ActionResult';
import type { RunBrowser } from './RunBrowser';

const NAMED_ACTION_ROLES = ['button', 'link', 'option'];

/**
 * A list that re-renders can reuse an element for another row. Returns a refusal when the control
 * no longer has the name that the model read. A second attempt passes, so that a label with a
 * countdown can be clicked.
 */
export function refuseRenamedTarget(
  { state }: RunBrowser,
  control: ReferencedControl,
  currentName: string,
): ActionResult | null {
  const elementKey = `${control.documentId}:${control.elementId}`;
  const isSecondAttempt = state.renamedElementKey === elementKey;
  state.renamedElementKey = null;
  if (isSecondAttempt || currentName === control.name) return null;
  if (!NAMED_ACTION_ROLES.includes(control.role)) return null;
  state.renamedElementKey = elementKey;
  return createRefusalResult({
    reason: 'renamed',
    detail: `It now reads ${JSON.stringify(currentName)}`,
  });
}
