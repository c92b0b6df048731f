import type { ProductFacts, StructuredOffer, VariantOption } from '../browser/productProtocol';
import type { Money } from '../money/Money';
import { parsePrice, toMoney } from '../money/parsePrice';
import { isOfferPrice } from './rankPrices';

const IN_STOCK = /in ?stock|limitedavailability|onlineonly/i;
const OUT_OF_STOCK = /out ?of ?stock|sold ?out|discontinued|^oos$/i;

function splitTokens(label: string): string[] {
  return (label.toLowerCase().match(/\d+(?:[.,]\d+)?|\p{L}+/gu) ?? []).filter(
    (token) => !/^(size|colou?r)$/.test(token),
  );
}

/** Matches whole tokens, so that "9" matches "US 9" but neither "9.5" nor "19". Shortest first. */
function findByLabel<Item>(
  items: Item[],
  getLabel: (item: Item) => string,
  variant: string,
): Item | undefined {
  const variantTokens = splitTokens(variant);
  return items
    .map((item) => ({ item, tokens: splitTokens(getLabel(item)) }))
    .filter(({ tokens }) => variantTokens.every((token) => tokens.includes(token)))
    .sort((first, second) => first.tokens.length - second.tokens.length)[0]?.item;
}

function findVariant(
  facts: ProductFacts,
  variant: string,
): { option?: VariantOption; offer?: StructuredOffer } {
  return {
    option: findByLabel(facts.variants, ({ label }) => label, variant),
    offer: findByLabel(facts.offers, ({ name }) => name, variant),
  };
}

/** Returns null when the page lacks `variant`, or when `visiblePrice` may be another variant's. */
export function findVariantPrice(
  facts: ProductFacts,
  variant: string,
  visiblePrice: Money,
): Money | null {
  const { option, offer } = findVariant(facts, variant);
  if (!option && !offer) return null;
  if (option?.isSelected) return visiblePrice;
  const labelPrice = option && parsePrice(option.label);
  if (labelPrice && !option.label.includes('+'))
    return { ...labelPrice, currency: visiblePrice.currency };
  if (new Set(facts.offers.map(({ price }) => parseFloat(price))).size <= 1)
    return labelPrice ? null : visiblePrice;
  // Markup that lacks the visible price is stale.
  const isMarkupCurrent = facts.offers.some((each) => isOfferPrice(each, visiblePrice));
  return offer && isMarkupCurrent ? toMoney(offer.price, visiblePrice.currency) : null;
}

function readOfferStock(offers: StructuredOffer[]): boolean | null {
  if (offers.some(({ availability }) => IN_STOCK.test(availability))) return true;
  return offers.some(({ availability }) => OUT_OF_STOCK.test(availability)) ? false : null;
}

/** Returns null when the page does not say. With a `variant`, other variants do not count. */
export function readStock(facts: ProductFacts, variant: string | null): boolean | null {
  if (!variant) return facts.isVisiblyInStock ?? readOfferStock(facts.offers);
  const { option, offer } = findVariant(facts, variant);
  if (option && !option.isAvailable) return false;
  if (option?.isSelected && facts.isVisiblyInStock !== null) return facts.isVisiblyInStock;
  return readOfferStock(offer ? [offer] : []) ?? (option ? facts.isVisiblyInStock !== false : null);
}
