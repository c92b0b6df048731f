import { getDomain } from 'tldts';

/** Returns the registrable domain of a URL or host that a person wrote, or null without one. */
export function parseSiteDomain(text: string): string | null {
  return getDomain(text.trim().toLowerCase(), { allowPrivateDomains: true });
}
