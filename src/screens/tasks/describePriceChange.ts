import { formatPriceChange } from '../../core/tasks/describePriceEvaluation';
import type { FollowedPrice } from '../../core/tasks/Task';

export function describePriceChange(
  { amountMinor, previousAmountMinor }: FollowedPrice,
  languageTag: string,
): { label: string; isDrop: boolean } {
  if (previousAmountMinor === null) return { label: 'No change', isDrop: false };
  const isDrop = amountMinor < previousAmountMinor;
  return {
    label: `${isDrop ? '↓' : '↑'} ${formatPriceChange(previousAmountMinor, amountMinor, languageTag)}`,
    isDrop,
  };
}
