import { expect, test } from 'vitest';
import { createTitle } from './createTitle';

test.each([
  ['Hi, can you please find a dentist near me? I have a toothache.', 'Find a dentist near me?'],
  ['Call Dr. Lee about the results. Then book.', 'Call Dr. Lee about the results'],
  ['iPhone prices in Japan', 'iPhone prices in Japan'],
  ['word '.repeat(30), `Word${' word'.repeat(11)}…`],
])('derives the title of %j', (text, expectedTitle) => {
  expect(createTitle(text)).toBe(expectedTitle);
});
