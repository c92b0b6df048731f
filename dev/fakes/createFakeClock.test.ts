import { expect, test, vi } from 'vitest';
import { createFakeClock } from './createFakeClock';

const HOUR_MS = 3_600_000;

test('runs the timers that become due, earliest first', () => {
  const clock = createFakeClock();
  const firedHours: number[] = [];
  const cancellations = [2, 1, 3].map((hours) =>
    clock.setTimer(() => firedHours.push(hours), hours * HOUR_MS),
  );

  clock.advanceTime(2 * HOUR_MS);

  expect(firedHours).toEqual([1, 2]);
  cancellations.forEach((cancelTimer) => cancelTimer());
});

test('does not run a cancelled timer', () => {
  const clock = createFakeClock();
  const callback = vi.fn();
  clock.setTimer(callback, HOUR_MS)();

  clock.advanceTime(HOUR_MS);

  expect(callback).not.toHaveBeenCalled();
});
