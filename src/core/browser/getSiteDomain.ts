import { getDomain } from 'tldts';

/** Returns the registrable domain of `url`, or its host for an IP address or a bare name. */
export function getSiteDomain(url: string): string {
  return getDomain(url, { allowPrivateDomains: true }) ?? new URL(url).hostname;
}
