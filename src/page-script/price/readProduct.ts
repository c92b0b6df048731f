import type { ProductFacts } from '../../core/browser/productProtocol';
import { isElementVisible } from '../dom/visibility';
import { getVisibleText } from '../dom/visibleText';
import { flattenPage, type FlatPage } from './flattenPage';
import { readVariantOptions, readVisibleStock } from './readAvailability';
import { readPriceCandidates } from './readPriceCandidates';
import { readStructuredOffers } from './readStructuredOffers';

const BOT_CHECK =
  /captcha|are you (a )?(human|robot)|not a robot|verify (that )?you are|unusual traffic|checking your browser|just a moment|access denied/i;
const MAX_OBSTACLE_TEXT_LENGTH = 1500;
const PRODUCT_TEXT_LENGTH = 600;

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns the heading that shares the most words with the title. An `h1` counts double. */
function findProductHeading({ spans }: FlatPage): { element: Element; start: number } | null {
  const titleWords = new Set(splitWords(document.title));
  const headings = [...document.querySelectorAll('h1, h2, h3, [itemprop=name]')].map((element) => {
    const words = splitWords(element.textContent);
    const sharedCount = words.filter((word) => titleWords.has(word)).length;
    const overlap = sharedCount ** 2 / Math.max(words.length, 1);
    return { element, score: element.localName === 'h1' ? 2 * overlap + 1 : overlap };
  });
  for (const { element, score } of headings.sort((first, second) => second.score - first.score)) {
    const span = score >= 1 && spans.find((each) => element.contains(each.element));
    if (span) return { element, start: span.start };
  }
  return null;
}

function findObstacle({ text }: FlatPage): ProductFacts['obstacle'] {
  if (text.length > MAX_OBSTACLE_TEXT_LENGTH) return null;
  if (BOT_CHECK.test(`${document.title} ${text}`)) return 'bot_check';
  return [...document.querySelectorAll('input[type=password]')].some(isElementVisible)
    ? 'sign_in_required'
    : null;
}

export function readProduct({ markerPattern }: { markerPattern: string }): ProductFacts {
  const page = flattenPage(document.body);
  const heading = findProductHeading(page);
  const productStart = heading?.start ?? 0;
  return {
    url: location.href,
    productName: (heading ? getVisibleText(heading.element) : document.title).slice(0, 200),
    candidates: readPriceCandidates(page, markerPattern, heading),
    offers: readStructuredOffers(),
    variants: readVariantOptions(),
    isVisiblyInStock: readVisibleStock(
      page.text.slice(productStart, productStart + PRODUCT_TEXT_LENGTH),
    ),
    obstacle: findObstacle(page),
  };
}
