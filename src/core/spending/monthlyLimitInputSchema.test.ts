import { expect, test } from 'vitest';
import { monthlyLimitInputSchema } from './monthlyLimitInputSchema';

test.each([
  ['10', 10_000_000],
  ['$7.50', 7_500_000],
  ['7,5', 7_500_000],
  [' ', null],
])('converts %j to %s', (text, expectedMicros) => {
  expect(monthlyLimitInputSchema.parse(text)).toBe(expectedMicros);
});

test.each(['-1', 'ten', '1,000'])('rejects %j', (text) => {
  expect(monthlyLimitInputSchema.safeParse(text).success).toBe(false);
});
