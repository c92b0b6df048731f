import { parseUrl } from '../network/serverUrlSchema';

const ENDPOINT_PATTERN = /\/(chat\/completions|completions|responses|models)$/;

/** Removes an endpoint and trailing slashes, and adds `/v1` to a bare host. Other paths stay. */
export function normalizeBaseUrl(text: string): string {
  const url = parseUrl(text);
  if (!url) return text;
  const path = url.pathname.replace(/\/+$/, '');
  return `${url.protocol}//${url.host}${path === '' ? '/v1' : path.replace(ENDPOINT_PATTERN, '')}`;
}
