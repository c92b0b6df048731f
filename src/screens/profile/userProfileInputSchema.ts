import { z } from 'zod';
import type { UserProfile } from '../../core/profile/UserProfile';

const textSchema = z.string().trim().max(200, 'Use 200 characters or fewer');

/** `unicodeEmail` alone accepts a domain without a dot. */
function isEmailAddress(text: string): boolean {
  return z.regexes.unicodeEmail.test(text) && /@[^.]+(\.[^.]+)+$/.test(text);
}

function isPhoneNumber(text: string): boolean {
  const digitCount = text.replace(/\D/g, '').length;
  return /^\+?[\d\s()./-]+$/.test(text) && digitCount >= 5 && digitCount <= 17;
}

/** Every field is optional. */
export const userProfileInputSchema = z.object({
  firstName: textSchema,
  lastName: textSchema,
  email: textSchema.refine(
    (text) => text === '' || isEmailAddress(text),
    'Enter an email like sam@example.com',
  ),
  phone: textSchema.refine(
    (text) => text === '' || isPhoneNumber(text),
    'Enter a phone number like +1 503 555 0142',
  ),
  street: textSchema,
  city: textSchema,
  region: textSchema,
  postalCode: textSchema,
  country: textSchema,
}) satisfies z.ZodType<UserProfile>;
