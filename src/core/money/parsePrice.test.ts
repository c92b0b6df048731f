import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getCurrencyExponent } from './getCurrencyExponent';
import { parseAmount, parsePrice, toMinorUnits } from './parsePrice';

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

test.each([
  ['Table for 4 $40.00', 4000],
  ['4 € 5 €', 400],
  ['35€99', 3599],
  ['$19.99', 1999],
])('finds the amount that the symbol belongs to in %s', (text, expectedAmountMinor) => {
  expect(parsePrice(text)?.amountMinor).toBe(expectedAmountMinor);
});

test('reads a bare decimal without a floating-point step', () => {
  expect(toMinorUnits(parseAmount('19.99')!, 2)).toBe(1999);
});

test('inverts Intl.NumberFormat across locales and currencies', () => {
  const locales = fc.constantFrom(
    'en-US',
    'en-IN',
    'de-DE',
    'de-CH',
    'fr-FR',
    'es-ES',
    'pt-BR',
    'nl-NL',
    'sv-SE',
    'pl-PL',
    'ja-JP',
    'ar-EG',
  );
  const currencies = fc.constantFrom('USD', 'EUR', 'GBP', 'CHF', 'INR', 'JPY', 'KWD');
  fc.assert(
    fc.property(
      locales,
      currencies,
      fc.integer({ min: 1, max: 999_999_999 }),
      (locale, currency, amountMinor) => {
        const amount = amountMinor / 10 ** getCurrencyExponent(currency);
        const text = amount.toLocaleString(locale, {
          style: 'currency',
          currency,
          currencyDisplay: 'code',
        });
        expect(parsePrice(text)).toEqual({ amountMinor, currency });
      },
    ),
    { seed: 6, numRuns: 1000 },
  );
});
