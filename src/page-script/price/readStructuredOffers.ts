import type { StructuredOffer } from '../../core/browser/productProtocol';

const MAX_OFFER_COUNT = 100;
const OTHER_PRODUCT_KEYS = /^(isRelatedTo|isSimilarTo|itemListElement|shippingDetails|addOn)$/;

function toText(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
}

function collectOffers(value: unknown, parentName = ''): StructuredOffer[] {
  if (typeof value !== 'object' || value === null) return [];
  const node = value as Record<string, unknown>;
  if (/Used|Refurbished/.test(toText(node.itemCondition)) && parentName) return [];
  const name =
    [toText(node.name), toText(node.size), toText(node.color)].join(' ').trim() || parentName;
  const price = toText(node.price ?? node.lowPrice);
  if (price)
    return [
      {
        price,
        name,
        currency: toText(node.priceCurrency),
        availability: toText(node.availability),
      },
    ];
  return Object.entries(node).flatMap(([key, child]) =>
    OTHER_PRODUCT_KEYS.test(key) ? [] : collectOffers(child, name),
  );
}

function readJsonLdOffers(script: Element): StructuredOffer[] {
  try {
    return collectOffers(JSON.parse(script.textContent.replace(/\s+/g, ' ')));
  } catch {
    // Invalid JSON-LD is common, and the visible price does not depend on it.
    return [];
  }
}

/** Reads the first match, because later ones usually describe recommended products. */
function readProperty(selector: string): string {
  const element = document.querySelector(selector);
  return toText(
    element?.getAttribute('content') ?? element?.getAttribute('href') ?? element?.textContent,
  );
}

export function readStructuredOffers(): StructuredOffer[] {
  const microdataOffer = {
    price: readProperty('[itemprop=price], [itemprop=lowPrice]'),
    currency: readProperty('[itemprop=priceCurrency]'),
    availability: readProperty('[itemprop=availability]'),
    name: '',
  };
  const openGraphOffer = {
    price: readProperty('meta[property$=":price:amount"]'),
    currency: readProperty('meta[property$=":price:currency"]'),
    availability: readProperty('meta[property$=":availability"]'),
    name: '',
  };
  const jsonLdOffers = [...document.querySelectorAll('script[type="application/ld+json"]')].flatMap(
    readJsonLdOffers,
  );
  return [...jsonLdOffers, microdataOffer, openGraphOffer]
    .filter(({ price }) => price)
    .slice(0, MAX_OFFER_COUNT);
}
