import { getCurrencyExponent } from './getCurrencyExponent';
import type { Money } from './Money';

const CURRENCY_BY_SYMBOL: Record<string, string> = {
  US$: 'USD',
  CA$: 'CAD',
  C$: 'CAD',
  AU$: 'AUD',
  A$: 'AUD',
  NZ$: 'NZD',
  HK$: 'HKD',
  MX$: 'MXN',
  R$: 'BRL',
  S$: 'SGD',
  $: 'USD',
  '€': 'EUR',
  '£': 'GBP',
  '¥': 'JPY',
  '￥': 'JPY',
  円: 'JPY',
  '₹': 'INR',
  '₩': 'KRW',
  '₽': 'RUB',
  '₺': 'TRY',
  '₪': 'ILS',
  zł: 'PLN',
  Kč: 'CZK',
};

const CURRENCY_CODES =
  'AED|ARS|AUD|BHD|BRL|CAD|CHF|CLP|CNY|COP|CZK|DKK|EUR|GBP|HKD|HUF|IDR|ILS|INR|JPY|KRW|KWD|MXN|MYR|NOK|NZD|PHP|PLN|RON|RUB|SAR|SEK|SGD|THB|TRY|TWD|UAH|USD|VND|ZAR';
const SYMBOLS = Object.keys(CURRENCY_BY_SYMBOL).join('|').replace(/\$/g, '\\$');
const CURRENCY = `(${SYMBOLS}|${CURRENCY_CODES})`;
const NUMBER = String.raw`(\d+(?:[.,'’]\d+|\s\d{3}(?!\d))*)`;
const PREFIXED_PRICE = new RegExp(`${CURRENCY}\\s?${NUMBER}(?:\\s(${CURRENCY_CODES}))?`);
const SUFFIXED_PRICE = new RegExp(`${NUMBER}\\s?${CURRENCY}`);

/** Returns the first amount in `text` that has a currency, or null. A bare `$` is read as USD. */
export function parsePrice(text: string): Money | null {
  const prefixed = PREFIXED_PRICE.exec(text);
  const suffixed = SUFFIXED_PRICE.exec(text);
  const [numberText, marker] = prefixed
    ? [prefixed[2], prefixed[3] ?? prefixed[1]]
    : [suffixed?.[1], suffixed?.[2]];
  if (!numberText || !marker) return null;

  const currency = CURRENCY_BY_SYMBOL[marker] ?? marker;
  const amountMinor = parseMinorUnits(numberText, getCurrencyExponent(currency));
  return Number.isSafeInteger(amountMinor) ? { amountMinor, currency } : null;
}

/** Three final digits are a thousands group, unless the currency has three decimal digits. */
function parseMinorUnits(numberText: string, exponent: number): number {
  const finalDigits = /[.,](\d+)$/.exec(numberText)?.[1] ?? '';
  const fraction = finalDigits.length === 3 && exponent !== 3 ? '' : finalDigits;
  const digits = numberText.replace(/\D/g, '');
  const integerDigits = digits.slice(0, digits.length - fraction.length);
  return Number(integerDigits + fraction.padEnd(exponent, '0').slice(0, exponent));
}
