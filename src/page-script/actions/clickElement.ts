import { blurFocusedElement, focusElement, runWithFocusEvents } from './focus';

/** Focusing these opens the phone's own picker. */
const NATIVE_PICKER_SELECTOR = 'select,[type^=date],[type=time],[type=month],[type=week]';

/**
 * Dispatches the events of a tap. Many widgets open on `pointerdown` or `mousedown`. Returns false,
 * without the `click` event, when `canClick` is false after the page has handled the earlier ones.
 */
export function clickElement(element: Element, canClick: () => boolean): boolean {
  const { x, y, width, height } = element.getBoundingClientRect();
  const init: PointerEventInit = {
    bubbles: true,
    cancelable: true,
    composed: true,
    view: window,
    detail: 1,
    clientX: x + width / 2,
    clientY: y + height / 2,
    pointerType: 'mouse',
    isPrimary: true,
  };
  // The engine loads a new window in the same session anyway, and may block an untrusted one.
  if (element instanceof HTMLAnchorElement && element.target === '_blank') element.target = '_top';

  element.dispatchEvent(new PointerEvent('pointerover', init));
  element.dispatchEvent(new MouseEvent('mouseover', init));
  element.dispatchEvent(new PointerEvent('pointerdown', { ...init, buttons: 1 }));
  const mouseDown = new MouseEvent('mousedown', { ...init, buttons: 1 });
  runWithFocusEvents(() => element.dispatchEvent(mouseDown));
  if (!mouseDown.defaultPrevented) moveFocus(element);
  element.dispatchEvent(new PointerEvent('pointerup', init));
  element.dispatchEvent(new MouseEvent('mouseup', init));
  if (!canClick()) return false;
  runWithFocusEvents(() => element.dispatchEvent(new MouseEvent('click', init)));
  return true;
}

/** A suggestion that takes no focus must not close its own list before the click arrives. */
function moveFocus(element: Element): void {
  if (element.matches(NATIVE_PICKER_SELECTOR)) blurFocusedElement();
  else if (element instanceof HTMLElement) focusElement(element);
}
