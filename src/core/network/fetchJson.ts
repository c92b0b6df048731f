import type { Clock } from '../device/Clock';

const TIMEOUT_MS = 15_000;

/** Rejects on an error status, and when the response takes more than 15 seconds. */
export async function fetchJson(
  dependencies: { fetch: typeof fetch; clock: Clock },
  url: string,
  init: RequestInit = {},
): Promise<unknown> {
  const controller = new AbortController();
  const cancelTimer = dependencies.clock.setTimer(() => controller.abort(), TIMEOUT_MS);
  try {
    const response = await dependencies.fetch(url, { ...init, signal: controller.signal });
    if (!response.ok) throw new Error(`${new URL(url).host} returned status ${response.status}`);
    return await response.json();
  } finally {
    cancelTimer();
  }
}
