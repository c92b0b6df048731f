import type { PriceCandidate } from '../browser/productProtocol';

type TextField = 'textBefore' | 'textAfter' | 'nearNames' | 'farNames';

const FORMER_PRICE_LABEL =
  /(\b(was|rrp|msrp|uvp|pvp?r|list|regular|reg|original|orig|retail|compare at|before|antes|statt|avant|prima|normal|běžná|bežná|redna)\b|старая|定価|原價|原价|정가)[^\d]{0,14}$/i;
const OTHER_AMOUNT_LABEL =
  /(\b(shipping|postage|delivery|over|above|save|saving|savings|spend|deposit|fee|used|refurbished|pre-owned|approx\w*|estimate|subtotal|versand\w*|sparen|gebraucht|livraison|économie|environ|envío|ahorr\w+|portes|poupe|spedizione|risparm\w+|circa|doprava|ušetří\w+|payments of|instal+ments of|as low as)\b|доставка|экономия|скидка|送料|運費|运费|배송비|省|割引|할인(?!가)|쿠폰|\d\s?x)[^\d]{0,14}$/i;
const OTHER_AMOUNT_SUFFIX =
  /^\W{0,2}(\/|per |a |pro |par |al |por |в )\s?(mo\b|month|week|monat|mois|mes|mês|мес|kg|100|l\b|oz|lb)|^\W{0,2}(off|shipping|postage|delivery|discount|cashback|monthly|used|rabatt|versand|de descuento|de réduction)\b/i;
const NET_PRICE_LABEL = /\b(ex(cl)?\.? ?(vat|tax)|netto|ht|br?ez (dph|ddv|pdv)|sin iva|sem iva)\b/i;

/** Each rule adds its weight when the pattern matches the field. */
const RULES: [TextField, RegExp, number][] = [
  ['nearNames', /price|prix|preis|precio|pre[cç]o|prezzo|cena|prijs|amount/i, 2],
  ['nearNames', /(\b|price)(sale|special|current|final|now|new|actual|offer|our|main)\b/i, 1],
  [
    'nearNames',
    /(\b|price)(old|was|regular|original|compare|strike\w*|crossed|before|previous|rrp|msrp|list price|retail)\b/i,
    -2.5,
  ],
  [
    'nearNames',
    /\b(ship\w*|delivery|saving|save|instal+ment\w*|monthly|credit|unit|converted|coupon)\b/i,
    -2.5,
  ],
  [
    'farNames',
    /\b(related|recommend\w*|similar|upsell|cross ?sell|carousel|recently|accessories|mini ?cart|footer|nav|menu)\b/i,
    -2.5,
  ],
  [
    'textBefore',
    /\b(price|now|sale|only|preis|prix|precio|preço|prezzo|cena)\W{0,3}$|(цена|価格|价格|[價价])\W{0,3}$/i,
    1,
  ],
  ['textBefore', FORMER_PRICE_LABEL, -4],
  ['textBefore', OTHER_AMOUNT_LABEL, -6],
  ['textBefore', /[-−+]$/, -4],
  ['textAfter', OTHER_AMOUNT_SUFFIX, -6],
];

const LISTING_SCORE = -5;
const NET_PRICE_SCORE = -4;
const PROSE_SCORE = -1.5;
const PROSE_LENGTH = 50;

/** From 3 beside the heading to 0 about 2,000 characters after it, or 500 before it. */
function scoreProximity(headingDistance: number | null): number {
  if (headingDistance === null) return 0;
  const distance = headingDistance < 0 ? -4 * headingDistance : headingDistance;
  return Math.max(3 - Math.log2(1 + distance / 280), -2);
}

/** True for an amount that the page labels as shipping, a saving, an instalment or the like. */
export function isOtherAmount({ textBefore, textAfter }: PriceCandidate): boolean {
  return OTHER_AMOUNT_LABEL.test(textBefore) || OTHER_AMOUNT_SUFFIX.test(textAfter);
}

/** Returns how much the page presents `candidate` as the amount that a buyer pays. */
export function scoreCandidate(candidate: PriceCandidate): number {
  const { textBefore, textAfter, fontScale, isInListing, headingDistance } = candidate;
  const ruleScore = RULES.reduce(
    (sum, [field, pattern, weight]) => sum + (pattern.test(candidate[field]) ? weight : 0),
    0,
  );
  return (
    ruleScore +
    scoreProximity(headingDistance) +
    Math.min(2 * (fontScale - 1), 2.5) +
    (isInListing ? LISTING_SCORE : 0) +
    (NET_PRICE_LABEL.test(`${textBefore.slice(-14)} ${textAfter.slice(0, 14)}`)
      ? NET_PRICE_SCORE
      : 0) +
    (textBefore.length + textAfter.length > PROSE_LENGTH ? PROSE_SCORE : 0)
  );
}
