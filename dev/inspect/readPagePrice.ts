import type { PageOpener } from '../../src/core/browser/createPageOpener';
import { PageError } from '../../src/core/browser/driver/PageError';
import { checkUrl } from '../../src/core/browser/policy/checkUrl';
import { getCurrencyExponent } from '../../src/core/money/getCurrencyExponent';
import { loadProductFacts } from '../../src/core/prices/loadProductFacts';
import { rankPrices } from '../../src/core/prices/rankPrices';
import { selectPrice } from '../../src/core/prices/selectPrice';

export interface InspectedPrice {
  /** A decimal such as `39.00`. */
  amount: string;
  currency: string;
}

/** Loads `url` as a price check does, and returns what it reads without a model. */
export async function readPagePrice(
  pageOpener: PageOpener,
  url: string,
): Promise<InspectedPrice | null> {
  const urlCheck = checkUrl(url, [url]);
  if (urlCheck.kind === 'refused') return null;
  try {
    const price = selectPrice(rankPrices(await loadProductFacts(pageOpener, urlCheck.url)));
    if (!price) return null;
    const { amountMinor, currency } = price.money;
    const exponent = getCurrencyExponent(currency);
    return { amount: (amountMinor / 10 ** exponent).toFixed(exponent), currency };
  } catch (error) {
    if (error instanceof PageError) return null;
    throw error;
  }
}
