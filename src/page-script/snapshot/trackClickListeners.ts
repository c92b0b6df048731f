import { iterateElements } from '../dom/composedTree';
import { CLICK_TARGET_EVENT, LIST_CLICK_TARGETS_EVENT } from '../worldEvents';

/** Suggestion lists act on `mousedown`, which comes before their field blurs. */
const TAP_EVENT_TYPES: unknown[] = ['click', 'mousedown'];

/** Main world. Reports the elements with a click handler, which the isolated world cannot see. */
export function trackClickListeners(): void {
  const listenerTargets = new WeakSet<EventTarget>();
  EventTarget.prototype.addEventListener = new Proxy(EventTarget.prototype.addEventListener, {
    apply(addListener, target: unknown, parameters: unknown[]) {
      if (TAP_EVENT_TYPES.includes(parameters[0]) && target instanceof Element)
        listenerTargets.add(target);
      return Reflect.apply(addListener, target, parameters) as unknown;
    },
  });

  addEventListener(LIST_CLICK_TARGETS_EVENT, () => {
    for (const element of iterateElements(document)) {
      if (
        listenerTargets.has(element) ||
        (element instanceof HTMLElement && (element.onclick ?? element.onmousedown))
      ) {
        element.dispatchEvent(new Event(CLICK_TARGET_EVENT, { composed: true }));
      }
    }
  });
}
