import { createSafeFileName, createUniqueFileName, splitFileName } from './fileNames';

test.each([
  ['Q1/Q2 costs.xlsx', 'Q1 Q2 costs.xlsx'],
  ['../../database.txt', 'database.txt'],
  ['..', 'Untitled'],
  ['.pdf', 'Untitled.pdf'],
  ['Version 1.2', 'Version 1.2'],
  ['CON.txt', 'CON file.txt'],
  ['invoice\u202Efdp.TXT', 'invoice fdp.txt'],
  ['見積書 🙂.docx', '見積書 🙂.docx'],
  [`${'🙂'.repeat(100)}.csv`, `${'🙂'.repeat(60)}.csv`],
])('makes %j safe', (name, expectedName) => {
  expect(createSafeFileName(splitFileName(name))).toBe(expectedName);
});

test('numbers a name that is in use, ignoring case', () => {
  expect(createUniqueFileName(splitFileName('Plan.txt'), ['plan.txt', 'Plan 2.txt'])).toBe(
    'Plan 3.txt',
  );
});
