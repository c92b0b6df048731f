const MICROS_PER_DOLLAR = 1_000_000;
const MICROS_PER_CENT = 10_000;

/** Formats what model requests cost. A null `costMicros` is an unknown price and shows tokens. */
export function formatCost(
  { costMicros, tokenCount }: { costMicros: number | null; tokenCount: number },
  languageTag: string,
): string {
  if (costMicros === null) return `${tokenCount.toLocaleString(languageTag)} tokens`;
  const isBelowOneCent = costMicros > 0 && costMicros < MICROS_PER_CENT;
  return (costMicros / MICROS_PER_DOLLAR).toLocaleString(languageTag, {
    style: 'currency',
    currency: 'USD',
    ...(isBelowOneCent && { maximumSignificantDigits: 1 }),
  });
}
