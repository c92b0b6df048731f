import type { DetailRow } from '../../approvals/Approval';
import type { Authorization } from '../../approvals/Authorization';
import type { UserProfile } from '../../profile/UserProfile';
import type { SiteService } from '../../sites/SiteService';
import { getSiteDomain } from '../getSiteDomain';
import { getProfileValue, type ProfileField } from './profilePlaceholders';

const CONSENT_ROWS: Record<string, ProfileField[]> = {
  Name: ['fullName'],
  Email: ['email'],
  Phone: ['phone'],
  Address: ['street', 'city', 'region', 'postalCode', 'country'],
};

/** The consent covers the whole profile, so the prompt lists all of it. */
export async function authorizeProfileUse(
  sites: SiteService,
  profile: UserProfile,
  origin: string,
): Promise<Authorization> {
  if ((await sites.findSite(origin))?.hasProfileConsent) return { decision: 'allow' };
  return {
    decision: 'require_consent',
    consent: {
      title: `Use your details on ${getSiteDomain(origin)}?`,
      description:
        'Only what its forms ask for is filled in. The AI model doesn’t see your details.',
      details: describeProfile(profile),
      confirmLabel: 'Use my details',
    },
    onGranted: () => sites.updateSite(origin, { hasProfileConsent: true }),
  };
}

function describeProfile(profile: UserProfile): DetailRow[] {
  return Object.entries(CONSENT_ROWS)
    .map(([label, fields]) => ({
      label,
      value: fields.flatMap((field) => getProfileValue(profile, field) || []).join(', '),
    }))
    .filter(({ value }) => value);
}
