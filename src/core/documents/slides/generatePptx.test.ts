import { parse } from 'pptxtojson/dist/index.js';
import { SAMPLE_SLIDES } from '../../../../dev/documents/sampleDocuments';
import {
  collapseWhitespace,
  EXPECTED_RESERVED_TEXT,
  generateFile,
  NON_LATIN_TEXT,
  RESERVED_TEXT,
} from '../../../../test/support/documentFixtures';
import { DomUtils, parseDocument } from 'htmlparser2';

async function roundTripSlides(slides: object[]) {
  const bytes = await generateFile('pptx', { slides });
  return (await parse(new Uint8Array(bytes).buffer)).slides;
}

function toText(html: string) {
  return collapseWhitespace(DomUtils.textContent(parseDocument(html.replace(/<\/p>|<br>/g, ' '))));
}

function readTexts(slide: { elements: object[] } | undefined) {
  return (slide?.elements ?? []).flatMap((element) =>
    'content' in element ? toText(String(element.content)) : [],
  );
}

test('writes the title slide', async () => {
  const [slide] = await roundTripSlides(SAMPLE_SLIDES);

  expect(readTexts(slide)).toEqual([
    'Boiler replacement',
    'Three quotes compared, and which to accept',
  ]);
});

test('writes speaker notes', async () => {
  const [slide] = await roundTripSlides(SAMPLE_SLIDES);

  expect(toText(slide!.note)).toBe('We need a decision this week.');
});

test('writes a table', async () => {
  const table = (await roundTripSlides(SAMPLE_SLIDES))[2]?.elements.find(
    (element) => element.type === 'table',
  );

  expect(table?.data[1]?.map(({ text }) => toText(text))).toEqual([
    'Northside',
    '$1,840',
    '5 years',
  ]);
});

test('writes a chart with its values', async () => {
  const chart = (await roundTripSlides(SAMPLE_SLIDES))[3]?.elements.find(
    (element) => element.type === 'chart',
  );

  expect(chart?.data[0]).toMatchObject({
    key: 'Boiler ($)',
    values: [{ y: 1240 }, { y: 1190 }, { y: 1420 }],
  });
});

test.each([
  [NON_LATIN_TEXT, NON_LATIN_TEXT],
  [RESERVED_TEXT, EXPECTED_RESERVED_TEXT],
])('writes the bullet %j', async (text, expectedText) => {
  const [slide] = await roundTripSlides([{ title: 'Title', bullets: [text] }]);

  expect(readTexts(slide)).toContain(expectedText);
});

test('continues a long list on further slides', async () => {
  const bullets = Array.from({ length: 20 }, (_, index) => `Point ${index + 1}`);

  const slides = await roundTripSlides([{ title: 'Plan', bullets }]);

  expect(slides.map((slide) => readTexts(slide)[0])).toEqual([
    'Plan (1/3)',
    'Plan (2/3)',
    'Plan (3/3)',
  ]);
});

test('repeats the header of a table that continues', async () => {
  const table = [['Number'], ...Array.from({ length: 12 }, (_, index) => [index])];

  const slides = await roundTripSlides([{ title: 'Plan', table }]);

  const continuedTable = slides[1]?.elements.find((element) => element.type === 'table');
  expect(toText(continuedTable!.data[0]![0]!.text)).toBe('Number');
});

test('refuses a table row that is taller than a slide', async () => {
  const table = [Array(8).fill('Header'), Array(8).fill('語'.repeat(300))];

  await expect(roundTripSlides([{ title: 'Plan', table }])).rejects.toThrow('does not fit');
});
