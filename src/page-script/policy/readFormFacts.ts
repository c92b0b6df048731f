import type { FieldFacts, FormFacts } from '../../core/browser/policy/policyProtocol';
import { iterateElements, joinAttributes } from '../dom/composedTree';
import { getFieldValue, isFieldElement, type FieldElement } from '../dom/controls';
import { getControlName, splitIdentifier } from '../dom/getControlName';
import { getVisibleTarget } from '../dom/visibility';
import { getSecretKind } from './getSecretKind';

/** Reads attributes, not properties, because a field named `action` shadows `form.action`. */
export function readFormFacts(form: HTMLFormElement, submitter: Element | undefined): FormFacts {
  const getSetting = (name: string): string =>
    submitter?.getAttribute(`form${name}`) ?? form.getAttribute(name) ?? '';
  const method = getSetting('method').toUpperCase();
  const actionUrl = new URL(getSetting('action') || location.href, document.baseURI);
  actionUrl.hash = '';
  return {
    method: method === 'POST' || method === 'DIALOG' ? method : 'GET',
    actionUrl: actionUrl.href,
    identifiers: joinAttributes(form, ['role', 'id', 'name', 'class', 'aria-label']),
    fields: listFields(form).map(readFieldFacts),
  };
}

/** Returns the enabled fields of `form`. For null, those of the document that have no form. */
export function listFields(form: HTMLFormElement | null): FieldElement[] {
  return [...iterateElements(document)]
    .filter(isFieldElement)
    .filter((field) => field.form === form && !field.disabled);
}

/** Reads the visible fields without a form in the nearest of `containers` that has any. */
export function readNearbyFields(containers: Element[]): FieldFacts[] {
  const fields = listFields(null).filter((field) => getVisibleTarget(field) !== null);
  const container = containers.find((each) => fields.some((field) => each.contains(field)));
  return fields.filter((field) => container?.contains(field)).map(readFieldFacts);
}

function readFieldFacts(field: FieldElement): FieldFacts {
  const isHidden = getVisibleTarget(field) === null;
  const secretKind = getSecretKind(field);
  const type = field instanceof HTMLInputElement ? field.type : field.localName;
  const isToggle = type === 'checkbox' || type === 'radio';
  const toggleValue = field.matches(':checked') ? 'Selected' : '';
  return {
    label: isHidden ? splitIdentifier(field.name) : getControlName(field),
    identifiers: splitIdentifier(joinAttributes(field, ['name', 'id', 'autocomplete'])),
    type: isHidden ? 'hidden' : type,
    value: secretKind ? '' : isToggle ? toggleValue : getFieldValue(field),
    secretKind,
  };
}
