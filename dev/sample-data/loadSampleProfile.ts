import { userProfileSetting, type UserProfile } from '../../src/core/profile/UserProfile';
import type { Services } from '../../src/core/services/Services';

const SAMPLE_PROFILE: UserProfile = {
  firstName: 'Sam',
  lastName: 'Taylor',
  email: 'sam@example.com',
  phone: '555 0142',
  street: '14 Pier Road',
  city: 'Portland',
  region: 'OR',
  postalCode: '97209',
  country: 'United States',
};

export async function loadSampleProfile({ settings }: Services): Promise<void> {
  await settings.updateSetting(userProfileSetting, (profile) =>
    profile.firstName ? profile : SAMPLE_PROFILE,
  );
}
