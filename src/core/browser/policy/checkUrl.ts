import ipaddr from 'ipaddr.js';

export type UrlCheck =
  { kind: 'allowed'; url: string } | { kind: 'refused'; reason: 'not_web' | 'local_network' };

const LOCAL_HOST_NAME = /^[^.]+$|\.(local|localhost|internal|lan|home\.arpa)$/;

/** Allows http and https, and a local-network host only when the user wrote it. */
export function checkUrl(text: string, userTexts: string[]): UrlCheck {
  const url = parseUrl(text.trim());
  if (!url || !['http:', 'https:'].includes(url.protocol))
    return { kind: 'refused', reason: 'not_web' };

  if (isLocalHost(url.hostname) && !listWrittenHosts(userTexts).includes(url.hostname)) {
    return { kind: 'refused', reason: 'local_network' };
  }
  return { kind: 'allowed', url: url.href };
}

/** Returns the host of each word of `userTexts` that parses as a URL. */
export function listWrittenHosts(userTexts: string[]): string[] {
  return userTexts
    .flatMap((userText) => userText.split(/\s+/))
    .flatMap((word) => parseUrl(word.replace(/^[("'<]+|[)"'>.,;!?]+$/g, ''))?.hostname || []);
}

function parseUrl(text: string): URL | null {
  const hasScheme = /^[a-z][a-z\d+.-]*:(?!\d)/i.test(text);
  try {
    return new URL(hasScheme ? text : `https://${text}`);
  } catch {
    return null;
  }
}

function isLocalHost(hostname: string): boolean {
  const host = hostname.replace(/^\[|[\].]$/g, '');
  return ipaddr.isValid(host)
    ? ipaddr.process(host).range() !== 'unicast'
    : LOCAL_HOST_NAME.test(host);
}
