import type { ContentItem } from '../driver/PageDriver';
import { findTitleIndex } from './findTitleIndex';

/** A lower rank gets its share of the token limit first. */
export const RANKS = { urgent: 0, essential: 1, lead: 2, main: 3, other: 4, navigation: 5 };

const CURRENCY = String.raw`[$€£¥₹₩₽₺₴₪฿₫円元원]|\b(USD|EUR|GBP|CHF|CAD|AUD|SEK|PLN|Rs|Rp|kr|lei|Ft|TL)\b|zł|Kč|руб|грн|лв`;
const PRICE = new RegExp(String.raw`(${CURRENCY})\.?\s?\d|\d\s?(${CURRENCY})|^\d+[.,]\d\d$`);
const MAX_PRICE_LINE_LENGTH = 100;
const MAX_PRICE_LABEL_LENGTH = 30;
/** Some layouts put the price just above the title. */
const PRICE_LOOKBEHIND_COUNT = 6;
const MAX_PRICE_COUNT = 6;
/** This many links with no text between them are a menu, whatever the markup says. */
const MIN_MENU_LINK_COUNT = 10;
/** How many lines of each kind precede the rest of their region. */
const QUOTAS = { navigation: 6, navigationField: 2, afterTitle: 20, formButton: 12 };

/** Returns the rank of each of `items`. */
export function rankItems(items: ContentItem[], documentTitle: string): number[] {
  const titleIndex = findTitleIndex(items, documentTitle);
  const priceIndexes = findPriceIndexes(items, titleIndex);
  const menuIndexes = findMenuIndexes(items);
  const quotas = { ...QUOTAS };

  return items.map((item, index) => {
    const { region } = item;
    const control = item.kind === 'control' ? item : null;
    if (control?.isField && region !== 'navigation') return RANKS.essential;
    if (control?.isCalendarDay) return RANKS.essential;
    if (index === titleIndex || priceIndexes.has(index)) return RANKS.essential;
    if (region === 'dialog' || region === 'alert') return RANKS.urgent;
    if (control?.role === 'link' && !control.name) return RANKS.navigation;
    if (region === 'navigation') {
      const quotaName = control?.isField ? 'navigationField' : 'navigation';
      return control && quotas[quotaName]-- > 0 ? RANKS.lead : RANKS.navigation;
    }
    if (region === 'form' && control?.role === 'button' && quotas.formButton-- > 0) {
      return RANKS.essential;
    }
    if (index < titleIndex) return RANKS.other;
    if (menuIndexes.has(index) && region !== 'main') return RANKS.other;
    if (region === 'form' || quotas.afterTitle-- > 0) return RANKS.lead;
    return RANKS.main;
  });
}

/** Returns the first distinct prices from the title on, each with the label before it. */
function findPriceIndexes(items: ContentItem[], titleIndex: number): Set<number> {
  const indexes = new Set<number>();
  const priceTexts = new Set<string>();
  for (const [index, item] of items.entries()) {
    if (index < titleIndex - PRICE_LOOKBEHIND_COUNT || item.region === 'navigation') continue;
    const text = item.kind === 'text' ? item.text : item.name;
    const isMarked = item.kind === 'text' && item.isPrice && /\d/.test(text);
    if (text.length > MAX_PRICE_LINE_LENGTH || priceTexts.has(text)) continue;
    if (!isMarked && !PRICE.test(text)) continue;
    priceTexts.add(text);
    indexes.add(index);
    const label = items[index - 1];
    if (label?.kind === 'text' && label.text.length <= MAX_PRICE_LABEL_LENGTH)
      indexes.add(index - 1);
    if (priceTexts.size === MAX_PRICE_COUNT) break;
  }
  return indexes;
}

function findMenuIndexes(items: ContentItem[]): Set<number> {
  const indexes = new Set<number>();
  let linkCount = 0;
  for (const [index, item] of items.entries()) {
    linkCount = item.kind === 'control' && item.role === 'link' ? linkCount + 1 : 0;
    if (linkCount < MIN_MENU_LINK_COUNT) continue;
    for (let offset = 0; offset < MIN_MENU_LINK_COUNT; offset++) indexes.add(index - offset);
  }
  return indexes;
}
