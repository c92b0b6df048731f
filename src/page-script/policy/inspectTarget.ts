import type { ActionRefusal } from '../../core/browser/actionProtocol';
import type { TargetFacts, TargetInspection } from '../../core/browser/policy/policyProtocol';
import { findDefaultButton, isSubmitButton } from '../actions/pressEnter';
import { resolveTarget } from '../actions/resolveTarget';
import { joinAttributes, listAncestors } from '../dom/composedTree';
import { getControlRole, isEditingHost, isFieldElement } from '../dom/controls';
import { getControlName } from '../dom/getControlName';
import { getVisibleText } from '../dom/visibleText';
import { getSecretKind } from './getSecretKind';
import { listFields, readFormFacts, readNearbyFields } from './readFormFacts';
import { listContainers, readAmountText, readHeadingText, readSummaryRows } from './readSummary';

const MAX_LABEL_LENGTH = 160;
/** An overlay with more text is the page itself, with a link to its cookie policy. */
const MAX_COOKIE_NOTICE_LENGTH = 1500;
const PICKER_SELECTOR = 'summary,[aria-expanded],[aria-haspopup]:not([aria-haspopup=false])';
const PICKER_CONTAINER = /calendar|date-?picker|carousel|pagination|tablist/i;
/** A row that counts down changes by itself and does not invalidate an approval. */
const COUNTDOWN_ROW = /expir|remaining|left|held|hold/i;

export function inspectTarget(input: {
  elementId: number;
  isEnterKey: boolean;
}): TargetInspection | ActionRefusal {
  const target = resolveTarget(input.elementId);
  if (target.kind === 'refused') return target;
  const facts = readTargetFacts(target.element, input.isEnterKey);
  const detail = facts.isSubmit ? describeInvalidFields(target.element) : '';
  if (detail) return { kind: 'refused', reason: 'invalid_form', detail };
  return { kind: 'inspected', facts, binding: createBinding(target.element, facts) };
}

/** Returns a check that the form values and the amount of the target are still the current ones. */
export function watchCommitValues(element: Element): () => boolean {
  const { label } = readTargetFacts(element, false);
  const readValues = (): string =>
    JSON.stringify([listFieldValues(element), readAmountText(element, label)]);
  const initialValues = readValues();
  return () => !element.isConnected || readValues() === initialValues;
}

function readTargetFacts(element: Element, isEnterKey: boolean): TargetFacts {
  const form = findForm(element);
  const isImplicitSubmit = isEnterKey && element instanceof HTMLInputElement && form !== null;
  const ownSubmitter = isSubmitButton(element) ? element : undefined;
  const submitter = isImplicitSubmit ? findDefaultButton(form) : ownSubmitter;
  const control = submitter ?? element;
  const accessibleName = getControlName(control);
  const isField = isFieldElement(element) || isEditingHost(element);
  const visibleText = isEditingHost(control) ? '' : getVisibleText(control);
  const label = visibleText.slice(0, MAX_LABEL_LENGTH) || accessibleName;
  const containerText = listAncestors(element)
    .filter((ancestor) => !ancestor.matches('html,body'))
    .map((ancestor) => joinAttributes(ancestor, ['id', 'class', 'role', 'aria-label']))
    .join(' ');

  return {
    role: getControlRole(element) ?? 'button',
    label,
    accessibleName,
    isField,
    linkUrl: getLinkUrl(element),
    isPicker: element.matches(PICKER_SELECTOR) || PICKER_CONTAINER.test(containerText),
    isInCookieNotice:
      /cookie|consent|gdpr/i.test(containerText) ||
      (!submitter && listAncestors(element).some(isCookieOverlay)),
    isCaptcha: /captcha|turnstile|not a robot/i.test(
      `${location.host}${location.pathname} ${containerText} ${accessibleName}`,
    ),
    secretKind: getSecretKind(element),
    isSubmit: isImplicitSubmit || submitter !== undefined,
    form: form && readFormFacts(form, submitter),
    nearbyFields: form || isField ? [] : readNearbyFields(listContainers(control)),
    amountText: readAmountText(control, label),
    headingText: readHeadingText(control),
    summaryRows: readSummaryRows(control),
  };
}

function isCookieOverlay(element: Element): boolean {
  const isOverlay =
    element.matches('dialog,[role=dialog],[role=alertdialog]') ||
    ['fixed', 'sticky'].includes(getComputedStyle(element).position);
  const text = isOverlay ? getVisibleText(element) : '';
  return text.length <= MAX_COOKIE_NOTICE_LENGTH && /cookie/i.test(text);
}

function findForm(element: Element): HTMLFormElement | null {
  if (isFieldElement(element) || isSubmitButton(element)) return element.form;
  return listAncestors(element).find((ancestor) => ancestor instanceof HTMLFormElement) ?? null;
}

/** The engine would not submit such a form, so the user is not asked to approve it. */
function describeInvalidFields(element: Element): string {
  const form = findForm(element);
  if (form?.hasAttribute('novalidate') || element.hasAttribute('formnovalidate')) return '';
  return listFields(form)
    .filter((field) => field.willValidate && !field.validity.valid)
    .map(
      (field) => `${getControlName(field)} (${field.validity.valueMissing ? 'empty' : 'invalid'})`,
    )
    .join(', ');
}

function getLinkUrl(element: Element): string | null {
  if (!(element instanceof HTMLAnchorElement) || !/^https?:$/.test(element.protocol)) return null;
  const isScripted = element.getAttribute('href') === '#' || element.hasAttribute('data-method');
  return isScripted ? null : element.href;
}

/** A secret value contributes only its length, so that it never leaves the page. */
function listFieldValues(element: Element): unknown[] {
  return listFields(findForm(element)).map((field) => [
    field.name,
    getSecretKind(field) ? field.value.length : field.value,
    field.matches(':checked'),
  ]);
}

function createBinding(element: Element, facts: TargetFacts): string {
  return JSON.stringify([
    location.origin,
    [facts.label, facts.linkUrl, element.getAttribute('value')],
    [facts.form?.method, facts.form?.actionUrl, listFieldValues(element)],
    facts.amountText,
    facts.summaryRows.filter(({ label }) => !COUNTDOWN_ROW.test(label)),
  ]);
}
