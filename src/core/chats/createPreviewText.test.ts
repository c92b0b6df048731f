import { expect, test } from 'vitest';
import { createPreviewText } from './createPreviewText';

test.each([
  ['- Fruit\n  - Apples\n  - Pears', 'Fruit Apples Pears'],
  ['Fish &amp; **chips**', 'Fish & chips'],
  ['| A | B |\n|---|---|\n| 1 | 2 |', 'A B 1 2'],
])('converts %j to plain text', (markdown, expectedText) => {
  expect(createPreviewText(markdown)).toBe(expectedText);
});
