import { isEditingHost, isFieldElement, NATIVE_CONTROL_SELECTOR } from './controls';
import { isToggleInput } from './visibility';
import { getVisibleText, normalizeText } from './visibleText';

const MAX_NAME_LENGTH = 160;
const MAX_CONTEXT_LENGTH = 60;
const MAX_CONTEXT_DEPTH = 3;

/** Returns the accessible name, or a name from the control's context when it has none. */
export function getControlName(element: Element): string {
  const name =
    getLabelledByText(element) ||
    normalizeText(element.getAttribute('aria-label')) ||
    (isFieldElement(element) || isEditingHost(element)
      ? getFieldName(element)
      : getButtonName(element));
  return name.length > MAX_NAME_LENGTH ? `${name.slice(0, MAX_NAME_LENGTH)}…` : name;
}

/** Turns an identifier such as `billing_firstName` into words. */
export function splitIdentifier(identifier: string): string {
  return normalizeText(identifier.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/[\W_]+/g, ' '));
}

function getLabelledByText(element: Element): string {
  const ids = element.getAttribute('aria-labelledby')?.split(/\s+/) ?? [];
  const root = element.getRootNode() as Document | ShadowRoot;
  const labels = ids.flatMap((id) => root.getElementById(id) ?? []);
  return normalizeText(labels.map(getVisibleText).join(' '));
}

function getFieldName(element: Element): string {
  const labels = isFieldElement(element) ? [...(element.labels ?? [])] : [];
  return (
    normalizeText(labels.map(getVisibleText).join(' ')) ||
    normalizeText(element.getAttribute('placeholder') || element.getAttribute('title')) ||
    getAdjacentText(element) ||
    splitIdentifier(element.getAttribute('name') ?? element.id)
  );
}

function getButtonName(element: Element): string {
  if (element instanceof HTMLInputElement) {
    return normalizeText(element.alt || element.value || element.title || element.type);
  }
  const icon = element.querySelector('img[alt]:not([alt=""]),[aria-label]');
  return (
    getVisibleText(element) ||
    normalizeText(icon?.getAttribute('alt') ?? icon?.getAttribute('aria-label')) ||
    normalizeText(element.getAttribute('title') || element.textContent).slice(0, 40) ||
    splitIdentifier(element.id || element.getAttribute('class') || '').slice(0, 40)
  );
}

/** A caption precedes a text field and follows a checkbox or radio button. */
function getAdjacentText(field: Element): string {
  const direction = isToggleInput(field) ? 'nextSibling' : 'previousSibling';
  let current: Element | null = field;
  for (let depth = 0; current && depth < MAX_CONTEXT_DEPTH; depth++) {
    for (let node: Node | null = current[direction]; node; node = node[direction]) {
      const text = getCaptionText(node);
      if (text === null || text.length > MAX_CONTEXT_LENGTH) return '';
      if (text) return text;
    }
    current = current.parentElement;
  }
  return '';
}

/** Returns null at another control, whose caption lies beyond it. */
function getCaptionText(node: Node): string | null {
  if (node instanceof Text) return normalizeText(node.data);
  if (!(node instanceof Element)) return '';
  const hasControl =
    node.matches(NATIVE_CONTROL_SELECTOR) || node.querySelector(NATIVE_CONTROL_SELECTOR);
  return hasControl ? null : getVisibleText(node);
}
