/** Returns the number of decimal digits of the minor unit: 2 for USD, 0 for JPY, 3 for KWD. */
export function getCurrencyExponent(currency: string): number {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return format.resolvedOptions().maximumFractionDigits ?? 2;
}
