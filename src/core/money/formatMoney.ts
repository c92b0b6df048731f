import { getCurrencyExponent } from './getCurrencyExponent';
import type { Money } from './Money';

export function formatMoney({ amountMinor, currency }: Money, languageTag: string): string {
  const format = new Intl.NumberFormat(languageTag, { style: 'currency', currency });
  return format.format(amountMinor / 10 ** getCurrencyExponent(currency));
}
