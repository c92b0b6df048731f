import type { ContentItem } from '../driver/PageDriver';

/** A line that is not a main heading must share this much with the document title. */
const MIN_SCORE = 0.5;
const MAIN_HEADING_SCORE = 0.5;
const HEADING_SCORE = 0.15;
const MAX_TITLE_LENGTH = 200;

/**
 * Returns the index of the line that names the page's subject, or -1. Many pages have no `h1`,
 * several, or one around the logo, so the line must also resemble `documentTitle`.
 */
export function findTitleIndex(items: ContentItem[], documentTitle: string): number {
  const titleBigrams = listBigrams(documentTitle);
  let best = { index: -1, score: 0 };
  for (const [index, item] of items.entries()) {
    if (item.kind !== 'text' || item.text.length > MAX_TITLE_LENGTH) continue;
    if (item.region === 'navigation' || item.region === 'dialog') continue;
    const headingScore = item.headingLevel === 1 ? MAIN_HEADING_SCORE : HEADING_SCORE;
    const similarity = computeSimilarity(listBigrams(item.text), titleBigrams);
    // Squaring discounts the letter pairs that any two texts share by chance.
    const score = (item.headingLevel ? headingScore : 0) + similarity ** 2;
    if (score >= MIN_SCORE && score > best.score + HEADING_SCORE) best = { index, score };
  }
  return best.index;
}

/** Character pairs also compare scripts that have no spaces between words. */
function listBigrams(text: string): Set<string> {
  const characters = text.toLowerCase().replace(/\s+/g, '');
  const bigrams = new Set<string>();
  for (let index = 1; index < characters.length; index++) {
    bigrams.add(characters.slice(index - 1, index + 1));
  }
  return bigrams;
}

/** The Sørensen–Dice coefficient, from 0 to 1. */
function computeSimilarity(first: Set<string>, second: Set<string>): number {
  const sharedCount = [...first].filter((bigram) => second.has(bigram)).length;
  return sharedCount === 0 ? 0 : (2 * sharedCount) / (first.size + second.size);
}
