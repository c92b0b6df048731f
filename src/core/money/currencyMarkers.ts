/** Each symbol with the currencies that use it. The first is assumed when nothing else is known. */
const CURRENCIES_BY_SYMBOL: Record<string, string> = {
  $: 'USD CAD AUD NZD MXN ARS CLP COP SGD HKD TWD UYU',
  US$: 'USD',
  'US $': 'USD',
  CA$: 'CAD',
  C$: 'CAD',
  'C $': 'CAD',
  AU$: 'AUD',
  'AU $': 'AUD',
  A$: 'AUD',
  NZ$: 'NZD',
  HK$: 'HKD',
  MX$: 'MXN',
  NT$: 'TWD',
  R$: 'BRL',
  S$: 'SGD',
  '€': 'EUR',
  '£': 'GBP EGP',
  '¥': 'JPY CNY',
  '￥': 'JPY CNY',
  円: 'JPY',
  元: 'CNY TWD',
  '₹': 'INR',
  Rs: 'INR PKR LKR',
  '₩': 'KRW',
  원: 'KRW',
  '₽': 'RUB',
  руб: 'RUB BYN',
  'р.': 'RUB BYN',
  '₴': 'UAH',
  грн: 'UAH',
  '₸': 'KZT',
  тг: 'KZT',
  лв: 'BGN',
  '₺': 'TRY',
  TL: 'TRY',
  '₪': 'ILS',
  '₫': 'VND',
  '฿': 'THB',
  '₱': 'PHP',
  '₦': 'NGN',
  zł: 'PLN',
  Kč: 'CZK',
  Ft: 'HUF',
  lei: 'RON',
  Lei: 'RON',
  kr: 'SEK NOK DKK ISK',
  kn: 'HRK',
  Kn: 'HRK',
  Rp: 'IDR',
  RM: 'MYR',
  'ر.س': 'SAR',
  'د.إ': 'AED',
  'د.ك': 'KWD',
};

const CURRENCY_CODES = (
  'AED ARS AUD BGN BHD BRL BYN CAD CHF CLP CNY COP CZK DKK EGP EUR GBP HKD HRK HUF IDR ILS INR ISK JOD JPY KES KRW KWD KZT ' +
  'LKR MAD MXN MYR NGN NOK NZD OMR PEN PHP PKR PLN QAR RON RSD RUB SAR SEK SGD THB TND TRY TWD UAH USD UYU VND ZAR'
).split(' ');

const CASED_LETTER = '[A-Za-zÀ-žА-я]';

function toPattern(marker: string): string {
  const start = new RegExp(`^${CASED_LETTER}`).test(marker) ? `(?<!${CASED_LETTER})` : '';
  const end = new RegExp(`${CASED_LETTER}$`).test(marker) ? `(?!${CASED_LETTER})` : '';
  return start + marker.replace(/[$.]/g, '\\$&') + end;
}

export const CURRENCY_CODE_PATTERN = CURRENCY_CODES.map(toPattern).join('|');

/** Matches one currency symbol or code that is not part of a word, longest first. */
export const MARKER_PATTERN = [...Object.keys(CURRENCIES_BY_SYMBOL), ...CURRENCY_CODES]
  .sort((first, second) => second.length - first.length)
  .map(toPattern)
  .join('|');

export function isCurrencyCode(text: string): boolean {
  return CURRENCY_CODES.includes(text);
}

/** `hints` are currency codes or country codes, strongest first, that decide a shared symbol. */
export function resolveCurrency(marker: string, hints: readonly string[] = []): string {
  const currencies = (CURRENCIES_BY_SYMBOL[marker] ?? marker).split(' ');
  const hintedCurrencies = hints.flatMap((hint) =>
    currencies.filter((code) => hint && code.startsWith(hint)),
  );
  return hintedCurrencies[0] ?? currencies[0] ?? marker;
}
