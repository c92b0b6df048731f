import type { ActionOutcome } from '../../core/browser/actionProtocol';
import { isEditingHost, isFieldElement } from '../dom/controls';
import { isToggleInput } from '../dom/visibility';
import { normalizeText } from '../dom/visibleText';
import { listOptionLabels } from '../snapshot/describeControl';
import { focusElement } from './focus';

const MAX_LISTED_OPTION_COUNT = 60;

/** Replaces the field's content with `value`, or selects the option named `value`. */
export function fillField(element: Element, value: string): ActionOutcome {
  if (element instanceof HTMLSelectElement) return selectOption(element, value);
  if (isEditingHost(element)) {
    focusElement(element);
    getSelection()?.selectAllChildren(element);
    // No current API inserts text in a way that rich-text editors observe.
    document.execCommand('insertText', false, value);
  } else if (isTextField(element)) {
    typeText(element, value);
  } else {
    return { kind: 'refused', reason: 'not_editable' };
  }
  return { kind: 'performed', isFocused: true };
}

function isTextField(element: Element): element is HTMLInputElement | HTMLTextAreaElement {
  const isToggle: boolean = isToggleInput(element);
  return isFieldElement(element) && !isToggle && !element.matches('select,[readonly],[type=file]');
}

function typeText(field: HTMLInputElement | HTMLTextAreaElement, value: string): void {
  const init = { bubbles: true, composed: true };
  const key = value.at(-1) ?? 'Backspace';
  focusElement(field);
  field.dispatchEvent(new KeyboardEvent('keydown', { ...init, key }));
  // The prototype's setter bypasses React's value tracker, so React sees a change.
  Reflect.set(Object.getPrototypeOf(field) as object, 'value', value, field);
  field.dispatchEvent(new InputEvent('input', { ...init, inputType: 'insertText', data: value }));
  field.dispatchEvent(new KeyboardEvent('keyup', { ...init, key }));
  field.dispatchEvent(new Event('change', init));
}

function selectOption(select: HTMLSelectElement, value: string): ActionOutcome {
  const expectedText = normalizeText(value).toLowerCase();
  const options = [...select.options].filter((option) => !option.disabled);
  const getText = (option: HTMLOptionElement): string => normalizeText(option.label).toLowerCase();
  const partialMatches = options.filter((option) => getText(option).includes(expectedText));
  const option =
    options.find((candidate) => getText(candidate) === expectedText) ??
    options.find((candidate) => candidate.value.toLowerCase() === expectedText) ??
    (partialMatches.length === 1 ? partialMatches[0] : undefined);
  if (!option) {
    const detail = listOptionLabels(select).slice(0, MAX_LISTED_OPTION_COUNT).join(' | ');
    return { kind: 'refused', reason: 'no_such_option', detail };
  }
  option.selected = true;
  select.dispatchEvent(new Event('input', { bubbles: true, composed: true }));
  select.dispatchEvent(new Event('change', { bubbles: true }));
  return { kind: 'performed' };
}
