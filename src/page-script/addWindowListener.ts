// Captured before any page script runs, because a replaced built-in would see the event's type.
const addNativeListener = addEventListener.bind(window);

/** Adds the listener now, and again after `document.open()` has removed every listener. */
export function addWindowListener(
  type: string,
  listener: (event: Event) => void,
  isCapturing = false,
): void {
  const addListener = (): void => addNativeListener(type, listener, isCapturing);
  addListener();
  new MutationObserver(addListener).observe(document, { childList: true });
}
