import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import {
  BUDGET_SHEET,
  COMPARISON_SHEET,
  REPORT_MARKDOWN,
  SAMPLE_SLIDES,
} from '../dev/documents/sampleDocuments';
import {
  collapseWhitespace,
  generateFile,
  NON_LATIN_TEXT,
  NUMBER_LIKE_TEXTS,
  RESERVED_TEXT,
} from '../test/support/documentFixtures';

const OUTPUT_DIRECTORY = resolve('artifacts/documents');
const EDGE_CASE_TEXTS = [NON_LATIN_TEXT, 'مرحبا بالعالم', RESERVED_TEXT, ...NUMBER_LIKE_TEXTS];
const EXPECTED_EDGE_CASE_TEXTS = ['Привет', 'Tom & Jerry < 5', ...NUMBER_LIKE_TEXTS];
const LONG_TEXT = 'A sentence that is long enough to wrap when it is repeated. '.repeat(3).trim();

const EDGE_CASE_SLIDES = [
  {
    title: LONG_TEXT.slice(0, 140),
    bullets: [...EDGE_CASE_TEXTS, ...Array<string>(4).fill(LONG_TEXT)],
    notes: RESERVED_TEXT,
  },
  {
    title: 'A long table',
    table: [['Number', 'Text'], ...Array.from({ length: 8 }, (_, index) => [index + 1, LONG_TEXT])],
  },
  ...['pie', 'line'].map((type) => ({
    title: `A ${type} chart`,
    chart: {
      type,
      labels: ['R&D <new>', 'Привет', '你好'],
      series: [{ name: 'Q&A', values: [5, 3, 2.5] }],
    },
  })),
];
const EDGE_CASE_SHEET = {
  name: 'Text & “edge” cases',
  columns: [{ name: 'Text' }, { name: 'Rate', type: 'percent' }],
  rows: [...EDGE_CASE_TEXTS, LONG_TEXT].map((text) => [text, 0.075]),
};

const SAMPLES = [
  {
    format: 'docx',
    source: [REPORT_MARKDOWN, '## Edge cases', ...EDGE_CASE_TEXTS].join('\n\n'),
    expectedText: 'Next steps',
  },
  {
    format: 'xlsx',
    source: { sheets: [COMPARISON_SHEET, BUDGET_SHEET, EDGE_CASE_SHEET] },
    expectedText: '$165.70',
  },
  {
    format: 'pptx',
    source: { slides: [...SAMPLE_SLIDES, ...EDGE_CASE_SLIDES] },
    expectedText: 'R&D <new>',
  },
] as const;

function runCommand(command: string, ...parameters: string[]): string {
  return execFileSync(command, parameters, { cwd: OUTPUT_DIRECTORY, encoding: 'utf8' });
}

/** Converts each Office format with LibreOffice, checks its text and writes its pages as PNG. */
async function renderDocuments(profileDirectory: string): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const { format, source } of SAMPLES) {
    writeFileSync(
      join(OUTPUT_DIRECTORY, `${format}.${format}`),
      await generateFile(format, source),
    );
  }
  const profileOption = `-env:UserInstallation=${pathToFileURL(profileDirectory).href}`;
  const fileNames = SAMPLES.map(({ format }) => `${format}.${format}`);
  runCommand('soffice', profileOption, '--headless', '--convert-to', 'pdf', ...fileNames);

  for (const { format, expectedText } of SAMPLES) {
    runCommand('pdftoppm', '-png', '-r', '70', `${format}.pdf`, format);
    const text = collapseWhitespace(runCommand('pdftotext', `${format}.pdf`, '-'));
    const missingText = [expectedText, ...EXPECTED_EDGE_CASE_TEXTS].find(
      (part) => !text.includes(part),
    );
    if (missingText) throw new Error(`The rendered ${format} lacks ${JSON.stringify(missingText)}`);
  }
  console.log(`Rendered pages are in ${OUTPUT_DIRECTORY}`);
}

const profileDirectory = mkdtempSync(join(tmpdir(), 'libreoffice-'));
renderDocuments(profileDirectory)
  .catch((error: unknown) => {
    console.error(error);
    process.exitCode = 1;
  })
  .finally(() => rmSync(profileDirectory, { recursive: true, force: true }));
