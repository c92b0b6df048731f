import { getParentElement, listAncestors } from './composedTree';

const UNRENDERED_TAGS = new Set(['script', 'style', 'noscript', 'template', 'head', 'datalist']);
const MIN_FONT_SIZE_PX = 5;
const MIN_OPACITY = 0.05;
const TRANSPARENT_COLOR = /^rgba\(.*, 0\)$/;

/** True when neither `element` nor any descendant can be seen. It does not check ancestors. */
export function isSubtreeHidden(element: Element, style: CSSStyleDeclaration): boolean {
  if (UNRENDERED_TAGS.has(element.localName) || style.display === 'none') return true;
  if (style.contentVisibility === 'hidden' || isInClosedDetails(element)) return true;
  if (style.display === 'contents' || isFocusProxy(element, style)) return false;
  // An element that is fading in counts as visible, because animations are not waited for.
  const isTransparent = Number(style.opacity) < MIN_OPACITY && element.getAnimations().length === 0;
  if (isTransparent && !isOverlayControl(element)) return true;
  if (style.clipPath === 'inset(50%)' || style.clipPath === 'inset(100%)') return true;

  const isOutOfFlow = style.position === 'absolute' || style.position === 'fixed';
  const isClipping = style.overflow !== 'visible' && element !== document.body;
  if (!isOutOfFlow && !isClipping) return false;
  const { width, height, right, bottom } = element.getBoundingClientRect();
  if (isClipping && (width <= 1 || height <= 1)) return true;
  if (!isOutOfFlow) return false;
  const isOffscreen = right + scrollX < 0 || bottom + scrollY < -innerHeight;
  return isOffscreen || /^rect\((0|1)px, (0|1)px, (0|1)px/.test(style.clip);
}

/** True when a person can read the text nodes that are direct children of `element`. */
export function isTextVisible(element: Element, style: CSSStyleDeclaration): boolean {
  if (style.visibility !== 'visible' || parseFloat(style.fontSize) < MIN_FONT_SIZE_PX) return false;
  if (element instanceof HTMLDetailsElement && !element.open) return false;
  if (parseFloat(style.textIndent) < -500) return false;
  if (TRANSPARENT_COLOR.test(style.color)) return style.backgroundClip === 'text';
  return style.color !== getBackdropColor(element);
}

export function isElementVisible(element: Element): boolean {
  return (
    getComputedStyle(element).visibility === 'visible' &&
    listAncestors(element).every((each) => !isSubtreeHidden(each, getComputedStyle(each)))
  );
}

/** Returns what a person sees of a control: itself, the label of a styled input, or null. */
export function getVisibleTarget(element: Element): Element | null {
  if (isElementVisible(element)) {
    return isFocusProxy(element, getComputedStyle(element)) ? getParentElement(element) : element;
  }
  if (!isToggleInput(element)) return null;
  return [...(element.labels ?? [])].find(isElementVisible) ?? null;
}

export function isToggleInput(element: Element | null): element is HTMLInputElement {
  return element instanceof HTMLInputElement && ['checkbox', 'radio'].includes(element.type);
}

/** A custom dropdown can keep its role and focus in a transparent input inside the visible box. */
function isFocusProxy(element: Element, style: CSSStyleDeclaration): boolean {
  return Number(style.opacity) < MIN_OPACITY && element.matches('input[role=combobox]');
}

/** A styled checkbox or menu is often a transparent native control over a picture of one. */
function isOverlayControl(element: Element): boolean {
  const isNativeControl = isToggleInput(element) || element.localName === 'select';
  if (!isNativeControl) return false;
  const { width, height } = element.getBoundingClientRect();
  const hasLabel = isToggleInput(element) && [...(element.labels ?? [])].some(isElementVisible);
  return width > 1 && height > 1 && !hasLabel;
}

function isInClosedDetails(element: Element): boolean {
  const parent = element.parentElement;
  return parent instanceof HTMLDetailsElement && !parent.open && element.localName !== 'summary';
}

/** Returns null when an image or a positioned layer may lie behind `element`. */
function getBackdropColor(element: Element): string | null {
  for (let current: Element | null = element; current; current = getParentElement(current)) {
    const style = getComputedStyle(current);
    if (style.backgroundImage !== 'none') return null;
    if (!TRANSPARENT_COLOR.test(style.backgroundColor)) return style.backgroundColor;
    if (style.position !== 'static') return null;
  }
  return 'rgb(255, 255, 255)';
}
