import { expect, test } from 'vitest';
import { formatMoney } from './formatMoney';

test.each([
  [4000, 'USD', '$40.00'],
  [3980, 'JPY', '¥3,980'],
])('formats %i %s with the exponent of its currency', (amountMinor, currency, expectedText) => {
  expect(formatMoney({ amountMinor, currency }, 'en-US')).toBe(expectedText);
});
