import type { ControlItem, PageRegion } from '../../core/browser/pageProtocol';
import { getFieldValue, isDisabled, isEditingHost, isFieldElement } from '../dom/controls';
import { getElementId } from '../dom/elementRegistry';
import { getControlName } from '../dom/getControlName';
import { isToggleInput } from '../dom/visibility';
import { getVisibleText, normalizeText } from '../dom/visibleText';
import { getSecretKind } from '../policy/getSecretKind';

const DAYS_PER_WEEK = 7;
const FORMAT_PLACEHOLDER =
  /^.{0,20}?([a-z]{2,4}\s?[./-]\s?[a-z]{2,4}\s?[./-]\s?[a-z]{2,4}|mm\s?\/\s?yy).{0,10}$/i;
const STATE_SELECTORS = {
  checked: 'input:checked,[aria-checked=true]',
  selected: '[aria-selected=true],[aria-pressed=true]',
  expanded: '[aria-expanded=true],details[open]>summary',
  required: ':required,[aria-required=true]',
  invalid: '[aria-invalid=true]',
  readonly: '[readonly]',
};

export function describeControl(element: Element, role: string, region: PageRegion): ControlItem {
  const states = Object.entries(STATE_SELECTORS).flatMap(([state, selector]) =>
    element.matches(selector) ? [state] : [],
  );
  if (isDisabled(element)) states.push('disabled');
  const item: ControlItem = {
    kind: 'control',
    region,
    elementId: getElementId(element),
    role,
    name: getControlName(element),
    states,
    isField: isFieldElement(element) || isEditingHost(element),
  };
  if (element instanceof HTMLAnchorElement) item.linkUrl = element.href;
  if (isCalendarDay(element)) item.isCalendarDay = true;
  if (element instanceof HTMLLIElement) item.isListItem = true;

  const secretKind = getSecretKind(element);
  if (secretKind) {
    item.secretKind = secretKind;
    states.push(getFieldValue(element) ? 'secret filled' : 'secret');
  } else if (element instanceof HTMLSelectElement) {
    item.value = getFieldValue(element);
    item.options = listOptionLabels(element);
  } else if (item.isField && !isToggleInput(element)) {
    item.value = normalizeText(getFieldValue(element));
    const placeholder = element.getAttribute('placeholder') ?? '';
    const isFormat = element.hasAttribute('pattern') || FORMAT_PLACEHOLDER.test(placeholder);
    if (isFormat && placeholder && placeholder !== item.name) item.valueFormat = placeholder;
  } else if (role === 'combobox' && getVisibleText(element) !== item.name) {
    item.value = getVisibleText(element);
  }
  return item;
}

function isCalendarDay(element: Element): boolean {
  const isInWeekRow = element.closest('tr,[role=row]')?.childElementCount === DAYS_PER_WEEK;
  return isInWeekRow && /^\s*\d{1,2}\s*$/.test(element.textContent);
}

export function listOptionLabels(select: HTMLSelectElement): string[] {
  return [...select.options]
    .filter((option) => !option.disabled && !option.hidden)
    .map(({ label }) => normalizeText(label))
    .filter(Boolean);
}
