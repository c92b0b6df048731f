import { extractText } from 'unpdf';
import { REPORT_MARKDOWN } from '../../../../dev/documents/sampleDocuments';
import { generateFile } from '../../../../test/support/documentFixtures';
import { createPrintJob } from './createPrintJob';

const OPTIONS = { title: 'Report', languageTag: 'en-US' };

test('prints to a PDF that has the text', async () => {
  const bytes = await generateFile('pdf', `${REPORT_MARKDOWN}\n\nПривет`);

  const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });

  expect(text).toMatch(/Boiler replacement.*Northside \$1,840 5 years.*Привет/s);
});

test.each([
  ['en-US', 612],
  ['de-DE', 595],
])('uses the paper of %s', (languageTag, expectedWidth) => {
  expect(createPrintJob('Text', { ...OPTIONS, languageTag }).width).toBe(expectedWidth);
});

test.each([
  '<script>alert(1)</script>',
  'a <img src="https://a.example/a.png">',
  'a <code><img src=a onerror=alert(1)//</code>',
  '![chart](https://a.example/a.png)',
  '[link](javascript:alert(1))',
])('passes no active content for %s', (markdown) => {
  expect(createPrintJob(markdown, OPTIONS).html).not.toMatch(/<script|<img|href=/);
});
