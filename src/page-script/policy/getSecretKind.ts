import type { SecretKind } from '../../core/browser/policy/policyProtocol';
import { iterateElements, joinAttributes } from '../dom/composedTree';
import { isFieldElement } from '../dom/controls';
import { getControlName, splitIdentifier } from '../dom/getControlName';

const PAYMENT_FIELD =
  /\b(cc ?(num|number|csc|exp)|(credit|debit) ?card|card ?(num|number|no|code|exp\w*|verification)|cvv2?|cvc2?|csc|security code|expir(y|ation)|mm yy|iban|(account|routing) number|sort code|kartennummer|numéro de carte|número de (la )?tarjeta)\b/i;
const ONE_TIME_CODE_FIELD =
  /\b(one time (code|passcode|password)|otp|totp|2fa|mfa|(verification|authentication|sms|login) code|\d digit code)\b/i;
const PASSWORD_FIELD = /\b(password|passwd|passcode|passwort|mot de passe|contraseña)\b/i;

/** A shorter value, such as an expiry month, also occurs by chance. */
const MIN_REDACTED_LENGTH = 3;

/** A field stays secret after "Show password" changes its type. */
const knownSecretKinds = new WeakMap<Element, SecretKind>();

/** Returns null unless `element` is a field whose value only the user may enter or see. */
export function getSecretKind(element: Element): SecretKind | null {
  if (!isFieldElement(element) || ['checkbox', 'radio'].includes(element.type)) return null;
  const identifiers = splitIdentifier(joinAttributes(element, ['autocomplete', 'name', 'id']));
  const name = element.type === 'hidden' ? '' : getControlName(element);
  const description = `${identifiers} ${name.replace(/[-/\s]+/g, ' ')}`;

  if (PAYMENT_FIELD.test(description)) knownSecretKinds.set(element, 'payment_details');
  else if (ONE_TIME_CODE_FIELD.test(description)) knownSecretKinds.set(element, 'one_time_code');
  else if (element.type === 'password' || PASSWORD_FIELD.test(description)) {
    knownSecretKinds.set(element, 'sign_in');
  }
  return knownSecretKinds.get(element) ?? null;
}

/** Replaces the values of the document's secret fields, also in their URL and JSON encodings. */
export function redactSecretValues(text: string): string {
  return [...iterateElements(document)]
    .filter(isFieldElement)
    .filter((field) => field.value.length >= MIN_REDACTED_LENGTH && getSecretKind(field))
    .flatMap(({ value }) => [
      value,
      value.replace(/\s/g, ''),
      encodeURIComponent(value),
      new URLSearchParams({ '': value }).toString().slice(1),
      JSON.stringify(value).slice(1, -1),
    ])
    .filter(Boolean)
    .reduce((redactedText, secret) => redactedText.replaceAll(secret, 'Hidden'), text);
}
