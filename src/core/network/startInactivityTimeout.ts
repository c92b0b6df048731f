import type { Clock } from '../device/Clock';

const INACTIVITY_TIMEOUT_MS = 60_000;

export interface InactivityTimeout {
  /** Aborts when the parent signal aborts, when the timeout expires, and on `dispose`. */
  readonly signal: AbortSignal;
  hasExpired(): boolean;
  resetTimer(): void;
  dispose(): void;
}

export function startInactivityTimeout(clock: Clock, parentSignal: AbortSignal): InactivityTimeout {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let hasExpired = false;

  function startTimer(): () => void {
    return clock.setTimer(() => {
      hasExpired = true;
      abortRequest();
    }, INACTIVITY_TIMEOUT_MS);
  }

  let cancelTimer = startTimer();
  if (parentSignal.aborted) abortRequest();
  parentSignal.addEventListener('abort', abortRequest);

  return {
    signal: controller.signal,
    hasExpired: () => hasExpired,
    resetTimer() {
      cancelTimer();
      if (!controller.signal.aborted) cancelTimer = startTimer();
    },
    dispose() {
      cancelTimer();
      parentSignal.removeEventListener('abort', abortRequest);
      abortRequest();
    },
  };
}
