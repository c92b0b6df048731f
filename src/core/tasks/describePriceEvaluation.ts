import { formatMoney } from '../money/formatMoney';
import type { PriceEvaluation } from './evaluatePriceSample';
import type { FollowedPrice } from './Task';

/** Returns the size of a change to one decimal: "13.3%" for 4500 to 3900. */
export function formatPriceChange(oldMinor: number, newMinor: number, languageTag: string): string {
  const ratio = Math.abs(oldMinor - newMinor) / oldMinor;
  return ratio.toLocaleString(languageTag, {
    style: 'percent',
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
}

/** `summary` is the history entry, and `message` the body of the notification. */
export function describePriceEvaluation(
  baseline: FollowedPrice | null,
  { followedPrice, metKinds }: PriceEvaluation,
  languageTag: string,
): { summary: string; message: string } {
  const { amountMinor, isInStock } = followedPrice;
  const price = formatMoney(followedPrice, languageTag);
  const isRestocked = metKinds.includes('back_in_stock');
  const stockNote = isInStock === false ? ', sold out' : '';

  if (baseline && amountMinor < baseline.amountMinor) {
    const change = formatPriceChange(baseline.amountMinor, amountMinor, languageTag);
    const note = isRestocked ? ', back in stock' : stockNote;
    return {
      summary: `Dropped to ${price}${note}`,
      message: `Down ${change} to ${price}${note}. It was ${formatMoney(baseline, languageTag)}.`,
    };
  }
  if (isRestocked)
    return { summary: `Back in stock at ${price}`, message: `Back in stock at ${price}.` };
  const verb = baseline?.amountMinor === amountMinor ? 'Still' : 'Rose to';
  return {
    summary: `${baseline ? verb : 'Now'} ${price}${stockNote}`,
    message: `It’s ${price}${stockNote}, below your target.`,
  };
}
