import type { ModelFailure } from '../ModelFailure';

/** Gemini's hint is in the body. */
const BODY_DELAY_PATTERN = /"retryDelay":\s*"([\d.]+)s"/;

function readDelayMs(headers: Record<string, string>, body: string, now: number): number {
  const retryAfter = headers['retry-after'] ?? BODY_DELAY_PATTERN.exec(body)?.[1];
  // OpenRouter may send only this, in epoch milliseconds.
  if (retryAfter === undefined) return Number(headers['x-ratelimit-reset']) - now;
  return /^[\d.]+$/.test(retryAfter) ? Number(retryAfter) * 1_000 : Date.parse(retryAfter) - now;
}

/** `headers` has lower-case names. */
export function readRetryHint(
  headers: Record<string, string>,
  body: string,
  now: number,
): Pick<ModelFailure, 'retryAfterMs' | 'isRetryRefused'> {
  if (headers['x-should-retry'] === 'false') return { isRetryRefused: true };
  const delayMs = readDelayMs(headers, body, now);
  return delayMs > 0 ? { retryAfterMs: Math.round(delayMs) } : {};
}
