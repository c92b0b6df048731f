import type { Clock } from '../../src/core/device/Clock';

export interface FakeClock extends Clock {
  /** Moves the clock forward and runs the timers that become due, earliest first. */
  advanceTime(durationMs: number): void;
  setTimeZone(timeZone: string): void;
}

interface Timer {
  dueAt: number;
  callback(): void;
  timeoutId?: ReturnType<typeof setTimeout>;
}

// setTimeout fires at once for a delay above this value.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** Follows real time, plus an offset that `advanceTime` increases. */
export function createFakeClock(initialOffsetMs = 0): FakeClock {
  const timers = new Set<Timer>();
  let offsetMs = initialOffsetMs;
  let timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const getNow = (): number => Date.now() + offsetMs;

  function cancelTimer(timer: Timer): void {
    clearTimeout(timer.timeoutId);
    timers.delete(timer);
  }

  function scheduleTimer(timer: Timer): void {
    clearTimeout(timer.timeoutId);
    const delayMs = Math.min(timer.dueAt - getNow(), MAX_TIMEOUT_MS);
    timer.timeoutId = setTimeout(() => runTimerIfDue(timer), Math.max(delayMs, 0));
  }

  function runTimerIfDue(timer: Timer): void {
    if (!timers.has(timer)) return;
    if (timer.dueAt > getNow()) return scheduleTimer(timer);
    cancelTimer(timer);
    timer.callback();
  }

  return {
    getNow,
    getTimeZone: () => timeZone,
    setTimeZone(newTimeZone) {
      timeZone = newTimeZone;
    },
    setTimer(callback, delayMs) {
      const timer: Timer = { dueAt: getNow() + delayMs, callback };
      timers.add(timer);
      scheduleTimer(timer);
      return () => cancelTimer(timer);
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
      [...timers].sort((first, second) => first.dueAt - second.dueAt).forEach(runTimerIfDue);
    },
  };
}
