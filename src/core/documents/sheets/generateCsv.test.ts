import { parse } from 'csv-parse/sync';
import { BUDGET_SHEET } from '../../../../dev/documents/sampleDocuments';
import { generateFile, NON_LATIN_TEXT } from '../../../../test/support/documentFixtures';

/** The reader converts only unquoted fields to numbers. */
async function roundTripCell(cell: string | number) {
  const bytes = await generateFile('csv', {
    sheets: [{ columns: [{ name: 'Value' }], rows: [[cell]] }],
  });
  return parse(bytes, {
    bom: true,
    cast: (value, { quoting }) => (quoting ? value : Number(value)),
  })[1]?.[0];
}

test.each(['00421', '+44 20 7946 0000', '4111111111111111', 'a, "b"\nc', NON_LATIN_TEXT, -12.5])(
  'keeps %j unchanged',
  async (cell) => {
    expect(await roundTripCell(cell)).toBe(cell);
  },
);

test.each(['=1+1', '+1-555-0142', '-2+3', '@SUM(A1)'])(
  'marks %s as text with an apostrophe',
  async (text) => {
    expect(await roundTripCell(text)).toBe(`'${text}`);
  },
);

test('starts with a byte order mark', async () => {
  expect((await generateFile('csv', { sheets: [BUDGET_SHEET] })).toString()).toMatch(
    /^\uFEFF"Item"/,
  );
});

test('refuses a second sheet', async () => {
  await expect(generateFile('csv', { sheets: [BUDGET_SHEET, BUDGET_SHEET] })).rejects.toThrow(
    'one sheet',
  );
});
