import { formatCost } from '../../core/money/formatCost';
import type { SpendingTotal } from '../../core/spending/SpendingService';
import { useServices } from '../services/useServices';

interface SpendingFormatter {
  formatDollars(costMicros: number): string;
  /** "$1.84", or "12,000 tokens" when no request has a known price. */
  formatTotal(total: SpendingTotal): string;
  /** The tokens that `formatTotal` leaves out, if there are any. */
  formatUnpricedTokens(total: SpendingTotal): string | null;
}

export function useSpendingFormatter(): SpendingFormatter {
  const { languageTag } = useServices().device.locale;
  const formatDollars = (costMicros: number): string =>
    formatCost({ costMicros, tokenCount: 0 }, languageTag);
  const formatTokens = (tokenCount: number): string =>
    formatCost({ costMicros: null, tokenCount }, languageTag);
  return {
    formatDollars,
    formatTotal: ({ costMicros, unpricedTokenCount }) =>
      costMicros === 0 && unpricedTokenCount > 0
        ? formatTokens(unpricedTokenCount)
        : formatDollars(costMicros),
    formatUnpricedTokens: ({ costMicros, unpricedTokenCount }) =>
      costMicros > 0 && unpricedTokenCount > 0
        ? `plus ${formatTokens(unpricedTokenCount)} with no known price`
        : null,
  };
}
