import { expect, test } from 'vitest';
import { parsePrice } from './parsePrice';

test.each([
  ['Deposit $40.00, refundable until noon', 4000, 'USD'],
  ['$19.99 CAD', 1999, 'CAD'],
  ['1.299,00 €', 129900, 'EUR'],
  ['1 770 €', 177000, 'EUR'],
  ["CHF 1'249.50", 124950, 'CHF'],
  ['₹1,29,999', 12999900, 'INR'],
  ['¥3,980', 3980, 'JPY'],
  ['12.500 KWD', 12500, 'KWD'],
])('parses %s', (text, amountMinor, currency) => {
  expect(parsePrice(text)).toEqual({ amountMinor, currency });
});

test('returns null for a number without a currency', () => {
  expect(parsePrice('Table for 4 at 8:00')).toBeNull();
});
