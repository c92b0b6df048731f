import type { UserProfile } from '../../profile/UserProfile';

export type ProfileField = keyof UserProfile | 'fullName';

export const PROFILE_FIELD_LABELS: Record<ProfileField, string> = {
  fullName: 'Name',
  firstName: 'First name',
  lastName: 'Last name',
  email: 'Email',
  phone: 'Phone',
  street: 'Street',
  city: 'City',
  region: 'State or region',
  postalCode: 'Postal code',
  country: 'Country',
};

const PLACEHOLDER = /\{\{\s*profile\.(\w+)\s*\}\}/g;
/** Values that identify the user on any page. A city or a first name is also an ordinary word. */
const IDENTIFYING_FIELDS: ProfileField[] = ['fullName', 'email', 'phone', 'street'];
const MIN_MASKED_LENGTH = 2;
const NATIONAL_NUMBER_LENGTH = 10;

export function getProfileValue(profile: UserProfile, field: ProfileField): string {
  const value = field === 'fullName' ? `${profile.firstName} ${profile.lastName}` : profile[field];
  return value.trim();
}

export function listSetFields(profile: UserProfile): ProfileField[] {
  const fields = Object.keys(PROFILE_FIELD_LABELS) as ProfileField[];
  return fields.filter((field) => getProfileValue(profile, field) !== '');
}

export function removePlaceholders(text: string): string {
  return text.replace(PLACEHOLDER, '');
}

/** Replaces each placeholder with words for the user, such as "[your name]". */
export function describePlaceholders(text: string): string {
  const labels: Partial<Record<string, string>> = PROFILE_FIELD_LABELS;
  return text.replace(
    PLACEHOLDER,
    (_, fieldName: string) => `[your ${labels[fieldName]?.toLowerCase() ?? fieldName}]`,
  );
}

export type Substitution =
  | { kind: 'substituted'; text: string; fields: ProfileField[] }
  | { kind: 'missing_field'; fieldName: string };

export function substitutePlaceholders(text: string, profile: UserProfile): Substitution {
  const fields: ProfileField[] = [];
  for (const [, fieldName = ''] of text.matchAll(PLACEHOLDER)) {
    const field = listSetFields(profile).find((candidate) => candidate === fieldName);
    if (!field) return { kind: 'missing_field', fieldName };
    fields.push(field);
  }
  const substitutedText = text.replace(PLACEHOLDER, (_, field: ProfileField) =>
    getProfileValue(profile, field),
  );
  return { kind: 'substituted', text: substitutedText, fields };
}

/**
 * Replaces profile values with placeholders, also where a page reformatted or URL-encoded them.
 * Values that are ordinary words are replaced only on a site that has received the profile.
 */
export function maskProfileValues(
  text: string,
  profile: UserProfile,
  hasSiteReceivedProfile: boolean,
): string {
  return listMaskedFields(profile, hasSiteReceivedProfile).reduce(
    (maskedText, field) =>
      maskedText.replace(createValuePattern(profile, field), `{{profile.${field}}}`),
    text,
  );
}

/** Returns the patterns that `maskProfileValues` replaces. */
export function listProfilePatterns(
  profile: UserProfile,
  hasSiteReceivedProfile: boolean,
): RegExp[] {
  return listMaskedFields(profile, hasSiteReceivedProfile).map((field) =>
    createValuePattern(profile, field),
  );
}

function listMaskedFields(profile: UserProfile, hasSiteReceivedProfile: boolean): ProfileField[] {
  return (
    listSetFields(profile)
      .filter((field) => hasSiteReceivedProfile || IDENTIFYING_FIELDS.includes(field))
      .filter((field) => getProfileValue(profile, field).length >= MIN_MASKED_LENGTH)
      // An email address or a street can contain a name, so longer values go first.
      .sort((a, b) => getProfileValue(profile, b).length - getProfileValue(profile, a).length)
  );
}

function createValuePattern(profile: UserProfile, field: ProfileField): RegExp {
  const value = getProfileValue(profile, field);
  const digits = value.replace(/\D/g, '').slice(-NATIONAL_NUMBER_LENGTH);
  const variants = [value, encodeURIComponent(value)].map((variant) =>
    variant.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/ |%20/g, '(?:\\s+|\\+|%20)'),
  );
  if (field === 'phone' && digits) {
    variants.push(`\\+?\\d{0,3}\\(?${[...digits].join('(?:[ ().+-]|%2[089]){0,3}')}`);
  }
  const flags = IDENTIFYING_FIELDS.includes(field) ? 'giu' : 'gu';
  return new RegExp(`(?<![A-Za-z\\d])(?:${variants.join('|')})(?![A-Za-z\\d])`, flags);
}
