import { expect, test } from 'vitest';
import { EMPTY_USER_PROFILE } from '../../profile/UserProfile';
import { maskProfileValues, substitutePlaceholders } from './profilePlaceholders';

const profile = {
  ...EMPTY_USER_PROFILE,
  firstName: 'Sam',
  lastName: 'Taylor',
  email: 'sam@example.com',
  phone: '+1 503 555 0142',
  city: 'Portland',
};

test.each([
  ['SAM TAYLOR', '{{profile.fullName}}'],
  ['?n=Sam+Taylor&e=sam%40example.com', '?n={{profile.fullName}}&e={{profile.email}}'],
  ['Call (503) 555-0142.', 'Call {{profile.phone}}.'],
  ['Thanks, Sam! Same time?', 'Thanks, {{profile.firstName}}! Same time?'],
])('masks %s', (text, expectedText) => {
  expect(maskProfileValues(text, profile, true)).toBe(expectedText);
});

test('leaves a city name on a site that has not received the profile', () => {
  expect(maskProfileValues('Pasta in Portland', profile, false)).toBe('Pasta in Portland');
});

test('substitutes the full name', () => {
  expect(substitutePlaceholders('{{profile.fullName}}', profile)).toMatchObject({
    text: 'Sam Taylor',
  });
});

test('reports a placeholder whose field is not set', () => {
  expect(substitutePlaceholders('{{profile.street}}', profile).kind).toBe('missing_field');
});
