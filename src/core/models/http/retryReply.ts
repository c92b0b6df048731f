import type { Clock } from '../../device/Clock';
import type { ModelEvent } from '../ModelClient';
import type { ModelFailure } from '../ModelFailure';

const RETRY_DELAYS_MS = [2_000, 8_000];
const MAX_RETRY_DELAY_MS = 60_000;
const RETRIED_KINDS: ModelFailure['kind'][] = [
  'rate_limited',
  'overloaded',
  'invalid_tool_call',
  'stale_reasoning',
];

function getRetryDelayMs(failure: ModelFailure, retryCount: number): number | null {
  const backoffMs = RETRY_DELAYS_MS[retryCount];
  if (backoffMs === undefined || failure.isRetryRefused || !RETRIED_KINDS.includes(failure.kind))
    return null;
  // Waiting does not help the model's own mistake, or a request that changes for the retry.
  if (failure.kind === 'invalid_tool_call' || failure.kind === 'stale_reasoning') return 0;
  const delayMs = Math.max(backoffMs, failure.retryAfterMs ?? 0);
  return delayMs > MAX_RETRY_DELAY_MS ? null : delayMs;
}

/** Resolves early when `signal` aborts. */
function waitForDelay(clock: Clock, delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const cancelTimer = clock.setTimer(endDelay, delayMs);
    function endDelay(): void {
      cancelTimer();
      signal.removeEventListener('abort', endDelay);
      resolve();
    }
    signal.addEventListener('abort', endDelay);
  });
}

/** Repeats a failed attempt at most twice, and never after the user has seen some of its text. */
export async function* retryReply(
  startAttempt: (previousFailure?: ModelFailure) => AsyncIterable<ModelEvent>,
  clock: Clock,
  signal: AbortSignal,
): AsyncGenerator<ModelEvent> {
  let failure: ModelFailure | undefined;
  for (let retryCount = 0; !signal.aborted; retryCount++) {
    const finalEvents: ModelEvent[] = [];
    let hasText = false;
    for await (const event of startAttempt(failure)) {
      hasText ||= event.kind === 'text_delta';
      if (event.kind === 'text_delta' || event.kind === 'reasoning_delta') yield event;
      else finalEvents.push(event);
    }
    failure = finalEvents.find((event) => event.kind === 'failure')?.failure;
    const delayMs = failure && !hasText ? getRetryDelayMs(failure, retryCount) : null;
    if (delayMs === null) return yield* finalEvents;
    if (delayMs > 0 && !signal.aborted) await waitForDelay(clock, delayMs, signal);
  }
}
