import type { Clock } from '../device/Clock';

export interface Stopwatch {
  startTiming(): void;
  stopTiming(): void;
  getElapsedMs(): number;
}

/** Returns a started stopwatch. */
export function createStopwatch(clock: Clock): Stopwatch {
  let accumulatedMs = 0;
  let startedAt: number | null = clock.getNow();
  const getElapsedMs = (): number =>
    accumulatedMs + (startedAt === null ? 0 : clock.getNow() - startedAt);
  return {
    getElapsedMs,
    startTiming() {
      startedAt ??= clock.getNow();
    },
    stopTiming() {
      accumulatedMs = getElapsedMs();
      startedAt = null;
    },
  };
}
