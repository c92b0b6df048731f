/** A document links only to the web, an email address or a phone number. */
export function isSafeLinkUrl(url: string): boolean {
  return /^(https?:\/\/|mailto:|tel:)\S+$/i.test(url);
}
