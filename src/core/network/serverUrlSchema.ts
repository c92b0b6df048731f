import { z } from 'zod';
import { isLocalNetworkHost } from './isLocalNetworkHost';

export function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** A bare host gets `http` on the local network and `https` elsewhere. */
function addScheme(text: string): string {
  if (text === '' || text.includes('://')) return text;
  const hostname = parseUrl(`http://${text}`)?.hostname ?? '';
  return `${isLocalNetworkHost(hostname) ? 'http' : 'https'}://${text}`;
}

function findUrlProblem(text: string): string | null {
  const url = /\s/.test(text) ? null : parseUrl(text);
  if (!url) return 'Enter an address such as https://example.com';
  if (url.username || url.password) return 'Leave the user name and password out of the address';
  const isSecure =
    url.protocol === 'https:' || (url.protocol === 'http:' && isLocalNetworkHost(url.hostname));
  return isSecure ? null : 'Use https://. Plain http works only on your own network.';
}

/** The address of a provider or tool server, or the empty string. */
export const serverUrlSchema = z
  .string()
  .overwrite((text) => addScheme(text.trim()))
  .superRefine((text, context) => {
    const message = text === '' ? null : findUrlProblem(text);
    if (message) context.addIssue({ code: 'custom', message });
  });

/** Returns a note for an address that names the phone itself. */
export function getLoopbackHint(text: string): string | undefined {
  const hostname = parseUrl(addScheme(text.trim()))?.hostname ?? '';
  return /^(localhost|127\.[\d.]+|\[::1\])$/.test(hostname)
    ? 'This address means the phone itself. For a computer, use its network address, such as 192.168.1.20.'
    : undefined;
}
