const OUTLINE = { outline: '3px solid #12a06e', outlineOffset: '3px' };

/** Outlines `element` with an animation, which changes no DOM node and passes a strict CSP. */
export function highlightElement(element: Element, durationMs: number): Animation {
  return element.animate([OUTLINE, OUTLINE], { duration: durationMs });
}
