import readWorkbook, { readSheet } from 'read-excel-file/node';
import { BUDGET_SHEET, COMPARISON_SHEET } from '../../../../dev/documents/sampleDocuments';
import {
  collapseWhitespace,
  EXPECTED_RESERVED_TEXT,
  generateFile,
  NON_LATIN_TEXT,
  NUMBER_LIKE_TEXTS,
  readArchivePart,
  RESERVED_TEXT,
} from '../../../../test/support/documentFixtures';

function generateSheet(columns: object[], rows: unknown[][]) {
  return generateFile('xlsx', { sheets: [{ name: 'Data', columns, rows }] });
}

async function roundTripCell(column: object, cell: unknown) {
  const rows = await readSheet(await generateSheet([{ name: 'Value', ...column }], [[cell]]));
  return rows[1]?.[0];
}

async function readBudgetXml(path = 'xl/worksheets/sheet1.xml') {
  return readArchivePart(await generateFile('xlsx', { sheets: [BUDGET_SHEET] }), path);
}

test('stores values, formula results and the total', async () => {
  expect(await readSheet(await generateFile('xlsx', { sheets: [BUDGET_SHEET] }))).toEqual([
    ['Item', 'Quantity', 'Price', 'Cost'],
    ['Campsite', 2, 38, 76],
    ['Firewood', 3, 8.5, 25.5],
    ['Groceries', 1, 64.2, 64.2],
    ['Total', null, null, 165.7],
  ]);
});

test.each([
  ['a column formula', '<f>B2*C2</f>'],
  ['a total formula', '<f>SUBTOTAL(109,D2:D4)</f>'],
  ['a frozen header', 'ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"'],
  ['a filter that excludes the total', '<autoFilter ref="A1:D4"/>'],
])('writes %s', async (_, expectedXml) => {
  expect(await readBudgetXml()).toContain(expectedXml);
});

test('formats money with its currency', async () => {
  expect(await readBudgetXml('xl/styles.xml')).toContain('&quot;$&quot;#,##0.00');
});

test('formats a percentage with the digits that it needs', async () => {
  const bytes = await generateSheet([{ name: 'Rate', type: 'percent' }], [[0.075]]);

  expect(readArchivePart(bytes, 'xl/styles.xml')).toContain('formatCode="0.0%');
});

test('stores a date as a date', async () => {
  expect(await roundTripCell({ type: 'date' }, '2027-02-01')).toEqual(new Date('2027-02-01'));
});

test('makes a column of long text wider than a column of digits', async () => {
  const bytes = await generateSheet([{ name: 'A' }, { name: 'B' }], [['A long description', 1]]);
  const xml = readArchivePart(bytes, 'xl/worksheets/sheet1.xml');

  const [textWidth, digitWidth] = [...xml.matchAll(/ width="(\d+)"/g)].map(([, width]) =>
    Number(width),
  );

  expect(textWidth).toBeGreaterThan(digitWidth! + 10);
});

test.each([...NUMBER_LIKE_TEXTS, NON_LATIN_TEXT])('keeps %s as text', async (text) => {
  expect(await roundTripCell({}, text)).toBe(text);
});

test('escapes markup and drops control characters', async () => {
  expect(collapseWhitespace(String(await roundTripCell({}, RESERVED_TEXT)))).toBe(
    EXPECTED_RESERVED_TEXT,
  );
});

test('gives sheets valid and distinct names', async () => {
  const sheets = [BUDGET_SHEET, COMPARISON_SHEET].map((sheet) => ({
    ...sheet,
    name: 'Q1/Q2: costs',
  }));

  const workbook = await readWorkbook(await generateFile('xlsx', { sheets }));

  expect(workbook.map(({ sheet }) => sheet)).toEqual(['Q1 Q2 costs', 'Q1 Q2 costs 2']);
});

test('accepts rows without the cells of formula columns', async () => {
  const columns = [{ name: 'VAT', formula: '=round([net] * 0.1, 2)' }, { name: 'Net' }];

  expect((await readSheet(await generateSheet(columns, [[10.05]])))[1]).toEqual([1.01, 10.05]);
});

test('leaves a division by zero empty', async () => {
  const bytes = await generateSheet(
    [{ name: 'Count' }, { name: 'Share', formula: '1/[Count]' }],
    [[0]],
  );

  expect(readArchivePart(bytes, 'xl/worksheets/sheet1.xml')).toContain('IFERROR(1/A2,"")');
});

test.each([
  'WEBSERVICE("https://a.example")',
  '[Net]; 1',
  '$0',
  '[Missing] * 2',
  '[Result] + 1',
  ' ',
])('refuses the formula "%s"', async (formula) => {
  const columns = [{ name: 'Net' }, { name: 'Result', formula }];

  await expect(generateSheet(columns, [[1]])).rejects.toThrow('Invalid formula');
});

test.each([
  [{ type: 'number' }, ['1,299'], 'needs a JSON number'],
  [{ type: 'date' }, ['01/02/2027'], 'needs a YYYY-MM-DD date'],
  [{ type: 'money' }, [1], 'needs currency'],
  [{ type: 'text' }, ['a', 'b'], 'Expected 1 cells, received 2'],
])('refuses the column %j with the row %j', async (column, row, expectedMessage) => {
  await expect(generateSheet([{ name: 'Value', ...column }], [row])).rejects.toThrow(
    expectedMessage,
  );
});
