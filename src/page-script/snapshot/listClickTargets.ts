import { CLICK_TARGET_EVENT, LIST_CLICK_TARGETS_EVENT } from '../worldEvents';

/** Asks the main world for the elements with a click handler. Its answer is synchronous. */
export function listClickTargets(): Set<EventTarget | undefined> {
  const targets = new Set<EventTarget | undefined>();
  const addTarget = (event: Event): void => void targets.add(event.composedPath()[0]);
  addEventListener(CLICK_TARGET_EVENT, addTarget, true);
  dispatchEvent(new Event(LIST_CLICK_TARGETS_EVENT));
  removeEventListener(CLICK_TARGET_EVENT, addTarget, true);
  return targets;
}
