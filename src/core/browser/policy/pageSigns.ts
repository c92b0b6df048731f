import type { Protection } from '../../sites/SiteSession';
import type { ContentItem, PageContent } from '../driver/PageDriver';

const USERNAME_LABEL =
  /user ?(name|id)|log ?in|log ?on|sign ?in|online id|access (id|number|card)|(customer|client|member|membership) (number|id)|gateway id|benutzer|anmeldename|identifiant|usuario/i;
const BANK_TITLE =
  /\b(bank|banking|credit union|building society|banque|banco|banca|sparkasse)\b|銀行|银行|은행|банк/i;
const BANK_TEXT =
  /member,? FDIC|FDIC.insured|insured by (the )?NCUA|Prudential Regulation Authority|\b(online|internet|net) ?-?banking\b/i;
const GOVERNMENT_TEXT = /official (web)?site of the .{0,40}government/i;
const UNSUPPORTED_SIGN_IN = /\bgoogle\b|passkey|security key/i;

/** True for a password field, and for the username field that a two-step sign-in starts with. */
export function isSignInField(item: ContentItem): boolean {
  if (item.kind !== 'control') return false;
  return (
    item.secretKind === 'sign_in' || (item.role === 'textbox' && USERNAME_LABEL.test(item.name))
  );
}

/** Returns the protection that a page with a sign-in form claims for its own site. */
export function detectProtection({ title, items }: PageContent): Protection | null {
  if (!items.some(isSignInField)) return null;
  const text = items.flatMap((item) => (item.kind === 'text' ? item.text : [])).join('\n');
  if (GOVERNMENT_TEXT.test(text)) return 'government';
  return BANK_TITLE.test(title) || BANK_TEXT.test(text) ? 'bank' : null;
}

/** Google refuses web views, and passkeys need an entitlement for each site. */
export function hasUnsupportedSignIn({ url, items }: PageContent): boolean {
  return (
    new URL(url).hostname === 'accounts.google.com' ||
    items.some((item) => item.kind === 'control' && UNSUPPORTED_SIGN_IN.test(item.name))
  );
}
