import { z } from 'zod';

export const protectionSchema = z.enum(['bank', 'government', 'marked']);

/** One site's browser profile, and what the user has decided about the site. */
export const siteSessionSchema = z.object({
  /** The registrable domain. */
  id: z.string().max(255),
  profileId: z.string(),
  /** From the user's mark or the site's pages. The built-in rules are not stored. */
  protection: protectionSchema.nullable(),
  /** True once the user has signed in manually in this profile. */
  isSignedIn: z.boolean(),
  hasProfileConsent: z.boolean(),
  /** The protected domains that have data in this profile. Stored, so that it outlives a crash. */
  domainsToErase: z.array(z.string()),
  lastUsedAt: z.number().int().min(0).max(1e14),
});

export type Protection = z.infer<typeof protectionSchema>;
export type SiteSession = z.infer<typeof siteSessionSchema>;
