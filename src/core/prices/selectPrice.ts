import type { RankedPrice } from './rankPrices';

const MIN_SCORE = 1.5;
const MIN_MARGIN = 0.75;

function isSameMoney({ money: first }: RankedPrice, { money: second }: RankedPrice): boolean {
  return first.amountMinor === second.amountMinor && first.currency === second.currency;
}

/**
 * Returns the price at `locator`, or else the best price when it clearly leads every other amount.
 * Returns null instead of guessing. `prices` must be sorted by descending score.
 */
export function selectPrice(
  prices: RankedPrice[],
  locator: string | null = null,
): RankedPrice | null {
  const [locatedPrice, ...otherLocatedPrices] = prices.filter(
    ({ candidate }) => candidate.locator === locator,
  );
  if (locatedPrice && otherLocatedPrices.every((price) => isSameMoney(price, locatedPrice)))
    return locatedPrice;

  const [bestPrice] = prices;
  if (!bestPrice || bestPrice.score < MIN_SCORE) return null;
  const rivalScore = prices.find((price) => !isSameMoney(price, bestPrice))?.score ?? -Infinity;
  return bestPrice.score - rivalScore >= MIN_MARGIN ? bestPrice : null;
}
