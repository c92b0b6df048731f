/** Returns the focused element, inside open shadow roots too. */
function getFocusedElement(): Element | null {
  let element = document.activeElement;
  while (element?.shadowRoot?.activeElement) element = element.shadowRoot.activeElement;
  return element === document.body ? null : element;
}

function dispatchFocusEvents(target: Element | null, types: string[], other: Element | null): void {
  for (const type of types) {
    const bubbles = type === 'focusin' || type === 'focusout';
    target?.dispatchEvent(new FocusEvent(type, { bubbles, composed: true, relatedTarget: other }));
  }
}

/**
 * Runs `operation` and reports any change of focus to the page. A view that is not the phone's
 * focused view moves `activeElement` without events, and widgets open and validate on them.
 */
export function runWithFocusEvents(operation: () => void): void {
  const previousElement = getFocusedElement();
  let hasNativeEvent = false;
  const recordEvent = (): void => void (hasNativeEvent = true);
  for (const type of ['focus', 'blur']) addEventListener(type, recordEvent, true);
  operation();
  for (const type of ['focus', 'blur']) removeEventListener(type, recordEvent, true);

  const element = getFocusedElement();
  if (hasNativeEvent || element === previousElement) return;
  dispatchFocusEvents(previousElement, ['blur', 'focusout'], element);
  dispatchFocusEvents(element, ['focus', 'focusin'], previousElement);
}

/** Focuses `element` without raising the phone's keyboard, until it blurs or a person taps. */
export function focusElement(element: HTMLElement): void {
  const { inputMode } = element;
  if (inputMode !== 'none' && element.matches('input,textarea,[contenteditable]')) {
    const listeners = new AbortController();
    const restoreInputMode = (event: Event): void => {
      if (event.type === 'pointerdown' && !event.isTrusted) return;
      element.inputMode = inputMode;
      listeners.abort();
    };
    element.inputMode = 'none';
    element.addEventListener('blur', restoreInputMode, { signal: listeners.signal });
    addEventListener('pointerdown', restoreInputMode, { signal: listeners.signal, capture: true });
  }
  runWithFocusEvents(() => element.focus({ preventScroll: true }));
}

export function blurFocusedElement(): void {
  const element = getFocusedElement();
  if (element instanceof HTMLElement) runWithFocusEvents(() => element.blur());
}
