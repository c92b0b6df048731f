import { getDomainWithoutSuffix } from 'tldts';
import { BANK_DOMAINS, GOVERNMENT_DOMAINS } from './protectedDomains';
import type { Protection } from './SiteSession';

const GOVERNMENT_SUFFIX = /(^|\.)(gov|mil|(gov|gouv|gob|govt|go|gv|gub|mil|nic)\.[a-z]{2})$/;
const BANK_SUFFIX = /\.(bank|creditunion|bank\.in)$/;
/** A false match costs a manual sign-in, so the name rule is broad. */
const BANK_NAME =
  /bank|banque|^banc[oa]|banc[oa]$|sparkasse|raiffeisen|credit-?union|buildingsociety|savings|(f|e|s)cu$/;

/** Returns the protection that the built-in rules give `hostname`, matched on label boundaries. */
export function getHostProtection(hostname: string): Exclude<Protection, 'marked'> | null {
  const host = hostname.toLowerCase().replace(/\.$/, '');
  const parentDomains = host.split('.').map((_, index, labels) => labels.slice(index).join('.'));
  const isListed = (domains: ReadonlySet<string>): boolean =>
    parentDomains.some((domain) => domains.has(domain));

  if (GOVERNMENT_SUFFIX.test(host) || isListed(GOVERNMENT_DOMAINS)) return 'government';
  const hasBankName = BANK_NAME.test(getDomainWithoutSuffix(host) ?? '');
  return hasBankName || BANK_SUFFIX.test(host) || isListed(BANK_DOMAINS) ? 'bank' : null;
}
