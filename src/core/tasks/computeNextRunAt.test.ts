import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { computeNextRunAt } from './computeNextRunAt';
import { DEFAULT_SCHEDULE, type Schedule } from './Schedule';

const ZONES = [
  'UTC',
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
];
const OPTIONS = { seed: 6, numRuns: 300 };
const DAY_MS = 86_400_000;

function listRuns(
  schedule: Partial<Schedule>,
  afterIso: string,
  count: number,
  zone = 'Europe/Berlin',
) {
  let runAt = DateTime.fromISO(afterIso, { zone }).toMillis();
  return Array.from({ length: count }, () => {
    runAt = computeNextRunAt({ ...DEFAULT_SCHEDULE, ...schedule }, runAt, zone);
    return DateTime.fromMillis(runAt, { zone }).toFormat('yyyy-MM-dd HH:mm');
  });
}

test('runs once on the day that skips 02:30', () => {
  expect(listRuns({ time: '02:30' }, '2027-03-27T12:00', 2)).toEqual([
    '2027-03-28 03:30',
    '2027-03-29 02:30',
  ]);
});

test('runs once on the day that repeats 02:30', () => {
  expect(listRuns({ time: '02:30' }, '2027-10-30T12:00', 2)).toEqual([
    '2027-10-31 02:30',
    '2027-11-01 02:30',
  ]);
});

test('does not run again when a late check ends in the repeated hour', () => {
  expect(listRuns({ time: '02:30' }, '2027-10-31T02:10+01:00', 1)).toEqual(['2027-11-01 02:30']);
});

test('runs a 06:25 task the next morning when computed at 22:37', () => {
  expect(listRuns({ time: '06:25' }, '2027-01-15T22:37', 1)).toEqual(['2027-01-16 06:25']);
});

test('clamps day 31 to the last day of each month', () => {
  expect(listRuns({ frequency: 'monthly', dayOfMonth: 31 }, '2028-02-01T00:00', 3)).toEqual([
    '2028-02-29 09:00',
    '2028-03-31 09:00',
    '2028-04-30 09:00',
  ]);
});

const instantArbitrary = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) });
const scheduleArbitrary = fc.record({
  frequency: fc.constantFrom('daily' as const, 'weekly' as const, 'monthly' as const),
  weekday: fc.integer({ min: 1, max: 7 }),
  dayOfMonth: fc.integer({ min: 1, max: 31 }),
  time: fc.constantFrom('00:00', '00:30', '01:45', '02:15', '02:30', '09:00', '23:30'),
});
const caseArbitraries = [scheduleArbitrary, instantArbitrary, fc.constantFrom(...ZONES)] as const;

test('returns a later instant within one period', () => {
  fc.assert(
    fc.property(...caseArbitraries, (schedule, after, zone) => {
      const delayMs = computeNextRunAt(schedule, after, zone) - after;
      expect(delayMs).toBeGreaterThan(0);
      expect(delayMs).toBeLessThan(
        ({ daily: 1, weekly: 7, monthly: 31 }[schedule.frequency] + 0.1) * DAY_MS,
      );
    }),
    OPTIONS,
  );
});

test('puts consecutive runs in consecutive periods', () => {
  fc.assert(
    fc.property(...caseArbitraries, (schedule, after, zone) => {
      const unit = ({ daily: 'day', weekly: 'week', monthly: 'month' } as const)[
        schedule.frequency
      ];
      const first = DateTime.fromMillis(computeNextRunAt(schedule, after, zone), { zone });
      const second = DateTime.fromMillis(computeNextRunAt(schedule, first.toMillis(), zone), {
        zone,
      });
      expect(second.hasSame(first.plus({ [unit]: 1 }), unit)).toBe(true);
    }),
    OPTIONS,
  );
});
