import type { PriceCandidate, ProductFacts, StructuredOffer } from '../browser/productProtocol';
import { isCurrencyCode, resolveCurrency } from '../money/currencyMarkers';
import { getCurrencyExponent } from '../money/getCurrencyExponent';
import type { Money } from '../money/Money';
import { parseAmount, toMinorUnits, toMoney } from '../money/parsePrice';
import { scoreCandidate } from './scoreCandidate';

export interface RankedPrice {
  money: Money;
  candidate: PriceCandidate;
  score: number;
}

const STRUCTURED_MATCH_SCORE = 3;

/** Markup should hold a plain decimal, but often holds the displayed text. */
export function isOfferPrice({ price }: StructuredOffer, money: Money): boolean {
  return (
    toMinorUnits(price, getCurrencyExponent(money.currency)) === money.amountMinor ||
    toMinorUnits(parseAmount(price) ?? '0', getCurrencyExponent(money.currency)) ===
      money.amountMinor
  );
}

/** Returns the visible prices that are not struck out, best first. Markup only adds evidence. */
export function rankPrices({ url, candidates, offers }: ProductFacts): RankedPrice[] {
  const offerCurrency = offers.map(({ currency }) => currency.toUpperCase()).find(isCurrencyCode);
  const countryCode = /\.([a-z]{2})$/.exec(new URL(url).hostname)?.[1]?.toUpperCase();
  const hints = [offerCurrency ?? '', countryCode ?? ''];

  return candidates
    .flatMap((candidate) => {
      const currency = candidate.marker ? resolveCurrency(candidate.marker, hints) : offerCurrency;
      const money = currency && toMoney(candidate.numberText, currency);
      if (!money || money.amountMinor === 0 || candidate.isStruck) return [];
      const isInMarkup = offers.some((offer) => isOfferPrice(offer, money));
      if (!candidate.marker && !isInMarkup) return [];
      return {
        money,
        candidate,
        score: scoreCandidate(candidate) + (isInMarkup ? STRUCTURED_MATCH_SCORE : 0),
      };
    })
    .sort((first, second) => second.score - first.score);
}
