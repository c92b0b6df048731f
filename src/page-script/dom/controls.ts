export type FieldElement = HTMLInputElement | HTMLSelectElement | HTMLTextAreaElement;

const ARIA_CONTROL_ROLES = new Set(
  'button link checkbox radio switch tab option menuitem menuitemcheckbox menuitemradio combobox textbox searchbox slider spinbutton treeitem'.split(
    ' ',
  ),
);
const BUTTON_INPUT_TYPES = ['submit', 'button', 'reset', 'image'];
const TEXT_INPUT_TYPES = ['text', 'email', 'tel', 'url', 'password'];

export const NATIVE_CONTROL_SELECTOR = 'a[href],button,input:not([type=hidden]),select,textarea';

/** Returns null for an element that is not a control by its tag or ARIA role. */
export function getControlRole(element: Element): string | null {
  if (element instanceof HTMLSelectElement) return 'select';
  const ariaRole = element.getAttribute('role') ?? '';
  if (ARIA_CONTROL_ROLES.has(ariaRole)) return ariaRole;
  if (element instanceof HTMLInputElement) return getInputRole(element.type);
  if (element instanceof HTMLTextAreaElement || isEditingHost(element)) return 'textbox';
  if (element.matches('button,summary')) return 'button';
  return element.matches('a[href]') ? 'link' : null;
}

export function isFieldElement(element: Element): element is FieldElement {
  if (element instanceof HTMLInputElement) return !BUTTON_INPUT_TYPES.includes(element.type);
  return element instanceof HTMLSelectElement || element instanceof HTMLTextAreaElement;
}

export function isEditingHost(element: Element): element is HTMLElement {
  return element.matches('[contenteditable]:not([contenteditable=false])');
}

export function isDisabled(element: Element): boolean {
  return element.matches(':disabled,[aria-disabled=true]');
}

/** Returns the text that the field shows, or an empty string for any other element. */
export function getFieldValue(element: Element): string {
  if (element instanceof HTMLSelectElement) {
    return [...element.selectedOptions].map(({ label }) => label.trim()).join(', ');
  }
  if (isFieldElement(element)) return element.value;
  return isEditingHost(element) ? element.innerText.trim() : '';
}

function getInputRole(type: string): string | null {
  if (type === 'hidden') return null;
  if (BUTTON_INPUT_TYPES.includes(type)) return 'button';
  if (type === 'search') return 'searchbox';
  return TEXT_INPUT_TYPES.includes(type) ? 'textbox' : type;
}
