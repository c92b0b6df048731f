/**
 * Makes a page behave as in a web view without a window: hidden, with slow timers, and without
 * frames, intersections or trusted focus and scroll events. It must run before the page script.
 */
export const HIDDEN_VIEW_SCRIPT = `{
  Object.defineProperty(document, 'hidden', { value: true });
  let lastFrameId = 0;
  window.requestAnimationFrame = () => ++lastFrameId;
  IntersectionObserver.prototype.observe = () => {};
  const setFastTimeout = setTimeout.bind(window);
  window.setTimeout = (handler, delayMs = 0, ...rest) => setFastTimeout(handler, Math.max(delayMs, 4) * 5, ...rest);
  for (const type of ['focus', 'blur', 'focusin', 'focusout', 'scroll']) {
    addEventListener(type, (event) => event.isTrusted && event.stopImmediatePropagation(), true);
  }
}`;
