import type { StepDescription } from '../../runs/RunStep';
import {
  describePlaceholders,
  PROFILE_FIELD_LABELS,
  removePlaceholders,
} from '../policy/profilePlaceholders';

const MAX_QUOTE_LENGTH = 48;

export function describeStep(
  action: StepDescription['action'],
  title: string,
  activeTitle: string,
): StepDescription {
  return { action, title, activeTitle };
}

export function quoteText(text: string): string {
  return `“${text.length > MAX_QUOTE_LENGTH ? `${text.slice(0, MAX_QUOTE_LENGTH).trim()}…` : text}”`;
}

export function describePressStep(kind: 'click' | 'enter', label: string): StepDescription {
  if (kind === 'enter') return describeStep('click', 'Pressed Enter', 'Pressing Enter');
  const target = label ? quoteText(label) : 'a button';
  return describeStep('click', `Tapped ${target}`, `Tapping ${target}`);
}

/** `value` still holds its placeholders, so the step log names a detail without showing it. */
export function describeFillStep(
  kind: 'type' | 'select',
  fieldName: string,
  value: string,
): StepDescription {
  const labels = Object.entries(PROFILE_FIELD_LABELS)
    .filter(([field]) => value.includes(`profile.${field}`))
    .map(([, label]) => label.toLowerCase());
  const isProfileOnly = labels.length > 0 && !/[\p{L}\p{N}]/u.test(removePlaceholders(value));
  const content = isProfileOnly
    ? `your ${labels.join(' and ')}`
    : quoteText(describePlaceholders(value));
  if (kind === 'select') {
    const choice = fieldName ? `${content} for ${quoteText(fieldName)}` : content;
    return describeStep('select', `Chose ${choice}`, `Choosing ${choice}`);
  }
  const suffix = !isProfileOnly && fieldName ? ` in ${quoteText(fieldName)}` : '';
  return describeStep('type', `Typed ${content}${suffix}`, `Typing ${content}${suffix}`);
}

/** Returns the page's own name from a title such as "Reservations · Osteria Luna". */
export function quotePageTitle(title: string): string {
  const [pageName] = title.split(/ [·|–—-] /);
  return pageName ? quoteText(pageName) : 'the page';
}
