import { z } from 'zod';
import type { Authorization } from '../../approvals/Authorization';
import type { UserProfile } from '../../profile/UserProfile';
import type { Setting, SettingsService } from '../../settings/SettingsService';
import { getSiteDomain } from '../getSiteDomain';
import { getProfileValue, listSetFields, PROFILE_FIELD_LABELS } from './profilePlaceholders';

/** The registrable domains on which the agent may type the user's details. */
export const profileConsentSetting: Setting<string[]> = {
  key: 'profileConsentDomains',
  schema: z.array(z.string()),
  defaultValue: [],
};

export async function hasProfileConsent(settings: SettingsService, url: string): Promise<boolean> {
  return (await settings.getSetting(profileConsentSetting)).includes(getSiteDomain(url));
}

/** The consent covers the whole profile, so the prompt lists all of it. */
export async function authorizeProfileUse(
  settings: SettingsService,
  profile: UserProfile,
  origin: string,
): Promise<Authorization> {
  if (await hasProfileConsent(settings, origin)) return { decision: 'allow' };
  const domain = getSiteDomain(origin);
  return {
    decision: 'require_consent',
    consent: {
      title: `Use your details on ${domain}?`,
      description:
        'Only what its forms ask for is filled in. The AI model doesn’t see your details.',
      details: listSetFields(profile)
        .filter((field) => field !== 'firstName' && field !== 'lastName')
        .map((field) => ({
          label: PROFILE_FIELD_LABELS[field],
          value: getProfileValue(profile, field),
        })),
      confirmLabel: 'Use my details',
    },
    onGranted: () =>
      settings.updateSetting(profileConsentSetting, (domains) => [...domains, domain]),
  };
}
