import mammoth from 'mammoth';
import {
  generateFile,
  NON_LATIN_TEXT,
  readArchivePart,
  RESERVED_TEXT,
} from '../../../../test/support/documentFixtures';

async function convertToHtml(markdown: string) {
  return (await mammoth.convertToHtml({ buffer: await generateFile('docx', markdown) })).value;
}

test.each([
  ['heading styles', '# One\n## Two', '<h1>One</h1><h2>Two</h2>'],
  ['a nested list', '- a\n  - b', '<ul><li>a<ul><li>b</li></ul></li></ul>'],
  ['a numbered list', '1. a\n2. b', '<ol><li>a</li><li>b</li></ol>'],
  ['a task list', '- [x] a', '<li>☑ a</li>'],
  [
    'a table header',
    '| A |\n|---|\n| 1 |',
    '<thead><tr><th><p><strong>A</strong></p></th></tr></thead>',
  ],
  [
    'a link',
    '[Site](https://a.example/?a=1&b=2)',
    '<a href="https://a.example/?a=1&amp;b=2">Site</a>',
  ],
  ['a local link as text', '[Site](file:///notes)', '<p>Site</p>'],
  ['a character reference', 'a &euro; b', '<p>a € b</p>'],
  ['non-Latin text', NON_LATIN_TEXT, NON_LATIN_TEXT],
  ['reserved characters', RESERVED_TEXT, 'Tom &amp; Jerry &lt; 5 🙂<br />end'],
])('writes %s', async (_, markdown, expectedHtml) => {
  expect(await convertToHtml(markdown)).toContain(expectedHtml);
});

test('numbers the pages with a field', async () => {
  expect(readArchivePart(await generateFile('docx', 'Text'), 'word/footer1.xml')).toContain(
    '>PAGE<',
  );
});

test('marks an Arabic paragraph as right-to-left', async () => {
  expect(readArchivePart(await generateFile('docx', 'مرحبا'), 'word/document.xml')).toContain(
    '<w:bidi/>',
  );
});
