import { z } from 'zod';

/** The details that the agent types into forms. An empty string is a field that is not set. */
export const userProfileSchema = z.object({
  firstName: z.string(),
  lastName: z.string(),
  email: z.string(),
  phone: z.string(),
  street: z.string(),
  city: z.string(),
  region: z.string(),
  postalCode: z.string(),
  country: z.string(),
});

export type UserProfile = z.infer<typeof userProfileSchema>;

export const EMPTY_USER_PROFILE: UserProfile = {
  firstName: '',
  lastName: '',
  email: '',
  phone: '',
  street: '',
  city: '',
  region: '',
  postalCode: '',
  country: '',
};

export const userProfileSetting = {
  key: 'userProfile',
  schema: userProfileSchema,
  defaultValue: EMPTY_USER_PROFILE,
};
