import { CURRENCY_CODE_PATTERN, MARKER_PATTERN, resolveCurrency } from './currencyMarkers';
import { getCurrencyExponent } from './getCurrencyExponent';
import type { Money } from './Money';

const NUMBER = String.raw`(\d+(?:[.,'’٫٬]\d+|\s\d{3}(?!\d)|[.,] \d{2}(?=$| ?\p{Sc}(?! ?\d)))*|(?<![\p{L}\d.])\.\d+)`;
const PREFIXED_PRICE = new RegExp(
  String.raw`(${MARKER_PATTERN})(?:\.(?=\s|\d{3}))?\s*${NUMBER}(?:\s(${CURRENCY_CODE_PATTERN})(?!\s*\d))?`,
  'u',
);
const SUFFIXED_PRICE = new RegExp(String.raw`${NUMBER}(?:[.,]-)?\s*(${MARKER_PATTERN})`, 'u');
const BARE_NUMBER = new RegExp(String.raw`${NUMBER}(?![\d.,]*\s*%)`, 'u');
const MARKER_AS_SEPARATOR = /(\d)\s?€\s?(\d{2})(?![\d.,]|\s*[€%])/;
const FREE = /^free\W*$/i;
const FORMER_PRICE = /\bwas\b.{1,20}\bnow\b/i;
const DATE = /\b\d{1,2}[./]\d{1,2}[./]\d{4}\b/g;

/** Converts Arabic-Indic digits, removes direction marks and rewrites "35€99" as "35,99 €". */
function normalizePriceText(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replace(/\s+/g, ' ')
    .replace(MARKER_AS_SEPARATOR, '$1,$2 €')
    .trim();
}

/** In "Table for 4 $40" the symbol belongs to 40, and in "4 € 5 €" to 4. */
function findMarkedNumber(text: string): { numberText: string; marker: string } | null {
  const prefixed = PREFIXED_PRICE.exec(text);
  const suffixed = SUFFIXED_PRICE.exec(text);
  const isMarkerShared =
    prefixed &&
    suffixed &&
    prefixed.index < suffixed.index + suffixed[0].length &&
    suffixed.index < prefixed.index;
  const isSuffixFirst = isMarkerShared
    ? new RegExp(`^\\s*(${MARKER_PATTERN})(?!\\s*\\d)`).test(
        text.slice(prefixed.index + prefixed[0].length),
      )
    : (suffixed?.index ?? Infinity) < (prefixed?.index ?? Infinity);
  const [numberText, marker] = isSuffixFirst
    ? [suffixed?.[1], suffixed?.[2]]
    : [prefixed?.[2], prefixed?.[3] ?? prefixed?.[1]];
  return numberText && marker ? { numberText, marker } : null;
}

/**
 * Returns a decimal such as "1299.00". Three final digits are a thousands group, unless the
 * currency has three decimal digits, another separator precedes them or the integer part is zero.
 */
function toDecimal(numberText: string, exponent = 2): string {
  const [, integerText = numberText, separator = '', finalDigits = ''] =
    /^(.*)([.,٫]) ?(\d+)$/.exec(numberText) ?? [];
  const isGroup =
    finalDigits.length === 3 &&
    (integerText.includes(separator) || (exponent !== 3 && /^[1-9][\d\s'’]*$/.test(integerText)));
  const integerDigits = (isGroup ? numberText : integerText).replace(/\D/g, '') || '0';
  return isGroup || !finalDigits ? integerDigits : `${integerDigits}.${finalDigits}`;
}

/** Converts by moving digits, so that no floating-point step can change the amount. */
export function toMinorUnits(decimal: string, exponent: number): number {
  const [integerDigits = '', fraction = ''] = decimal.split('.');
  const roundingCarry = Number(fraction[exponent] ?? 0) >= 5 ? 1 : 0;
  return Number(integerDigits + fraction.padEnd(exponent, '0').slice(0, exponent)) + roundingCarry;
}

/** Returns the first amount in `text` as a decimal, with or without a currency, or null. */
export function parseAmount(text: string): string | null {
  const normalizedText = normalizePriceText(text).replace(DATE, '').replace(FORMER_PRICE, '');
  if (FREE.test(normalizedText)) return '0';
  const marked = findMarkedNumber(normalizedText);
  if (marked)
    return toDecimal(marked.numberText, getCurrencyExponent(resolveCurrency(marked.marker)));
  const numberText = BARE_NUMBER.exec(normalizedText)?.[1];
  return numberText ? toDecimal(numberText) : null;
}

/** Returns null when the amount exceeds the safe integer range. */
export function toMoney(numberText: string, currency: string): Money | null {
  const exponent = getCurrencyExponent(currency);
  const amountMinor = toMinorUnits(toDecimal(numberText, exponent), exponent);
  return Number.isSafeInteger(amountMinor) ? { amountMinor, currency } : null;
}

/** Returns the first amount in `text` that has a currency, or null. A bare `$` is read as USD. */
export function parsePrice(text: string): Money | null {
  const marked = findMarkedNumber(normalizePriceText(text));
  return marked && toMoney(marked.numberText, resolveCurrency(marked.marker));
}
