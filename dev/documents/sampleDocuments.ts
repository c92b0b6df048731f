import type { Sheet } from '../../src/core/documents/sheets/workbookSchema';
import type { Slide } from '../../src/core/documents/slides/presentationSchema';

export const SAMPLE_QUOTES = [
  {
    company: 'Northside',
    fileName: 'Northside quote.pdf',
    boiler: 1240,
    labor: 600,
    callOutFee: 0,
    warrantyYears: 5,
    startDate: '2027-02-01',
  },
  {
    company: 'Harbor Heat',
    fileName: 'Harbor Heat quote.docx',
    boiler: 1190,
    labor: 640,
    callOutFee: 135,
    warrantyYears: 2,
    startDate: '2027-01-25',
  },
  {
    company: 'Warmline',
    fileName: 'Warmline quote.xlsx',
    boiler: 1420,
    labor: 700,
    callOutFee: 90,
    warrantyYears: 3,
    startDate: '2027-02-08',
  },
] as const;

export type SampleQuote = (typeof SAMPLE_QUOTES)[number];

function getQuoteTotal({ boiler, labor, callOutFee }: SampleQuote): number {
  return boiler + labor + callOutFee;
}

function formatDollars(amount: number): string {
  return `$${amount.toLocaleString('en-US')}`;
}

export function formatMarkdownTable([header = [], ...rows]: string[][]): string {
  return [header, header.map(() => '---'), ...rows]
    .map((cells) => `| ${cells.join(' | ')} |`)
    .join('\n');
}

export function createQuoteSheet({ company, boiler, labor, callOutFee }: SampleQuote): Sheet {
  return {
    name: `${company} quote`,
    columns: [
      { name: 'Item', type: 'text' },
      { name: 'Price', type: 'money', currency: 'USD', total: 'sum' },
    ],
    rows: [
      ['Combi boiler, 30 kW', boiler],
      ['Labor', labor],
      ['Call-out fee', callOutFee],
    ],
  };
}

export function createQuoteMarkdown(quote: SampleQuote): string {
  const rows = createQuoteSheet(quote).rows.map(([item, price]) => [
    String(item),
    formatDollars(Number(price)),
  ]);
  const table = formatMarkdownTable([
    ['Item', 'Price'],
    ...rows,
    ['**Total**', `**${formatDollars(getQuoteTotal(quote))}**`],
  ]);
  return `# ${quote.company}\n\nQuote for a boiler replacement at 14 Pier Road.\n\n${table}\n\nWarranty: ${quote.warrantyYears} years. Earliest start: ${quote.startDate}.`;
}

export const COMPARISON_SHEET: Sheet = {
  name: 'Boiler quotes',
  columns: [
    { name: 'Company', type: 'text' },
    {
      name: 'Total',
      type: 'money',
      currency: 'USD',
      formula: '[Boiler] + [Labor] + [Call-out fee]',
      total: 'average',
    },
    ...['Boiler', 'Labor', 'Call-out fee'].map(
      (name) => ({ name, type: 'money', currency: 'USD', total: 'average' }) as const,
    ),
    { name: 'Warranty (years)', type: 'number' },
    { name: 'Earliest start', type: 'date' },
  ],
  rows: SAMPLE_QUOTES.map((quote) => [
    quote.company,
    null,
    quote.boiler,
    quote.labor,
    quote.callOutFee,
    quote.warrantyYears,
    quote.startDate,
  ]),
};

export const COMPARISON_TABLE = [
  ['Company', 'Total', 'Warranty'],
  ...SAMPLE_QUOTES.map((quote) => [
    quote.company,
    formatDollars(getQuoteTotal(quote)),
    `${quote.warrantyYears} years`,
  ]),
];

export const BUDGET_SHEET: Sheet = {
  name: 'Camping budget',
  columns: [
    { name: 'Item', type: 'text' },
    { name: 'Quantity', type: 'number' },
    { name: 'Price', type: 'money', currency: 'USD' },
    { name: 'Cost', type: 'money', currency: 'USD', formula: '[Quantity] * [Price]', total: 'sum' },
  ],
  rows: [
    ['Campsite', 2, 38, null],
    ['Firewood', 3, 8.5, null],
    ['Groceries', 1, 64.2, null],
  ],
};

export const REPORT_MARKDOWN = `# Boiler replacement

Prepared for Dana Whitfield
14 Pier Road, Portland

## Recommendation

Accept the quote from **Northside**. It is the cheapest once the call-out fee is counted, and it has the longest warranty.

## The three quotes

${formatMarkdownTable(COMPARISON_TABLE)}

### What each includes

- A 30 kW combi boiler and its flue
- Removal of the old boiler
  - Northside also flushes the radiators
  - Warmline charges extra for disposal

## Next steps

1. Confirm a start date with Northside.
2. Check their license at [the contractors board](https://licenses.example/search).
3. Keep the signed quote with the warranty.

> All three quotes are valid for 30 days.`;

export const SAMPLE_SLIDES: Slide[] = [
  {
    title: 'Boiler replacement',
    subtitle: 'Three quotes compared, and which to accept',
    notes: 'We need a decision this week.',
  },
  {
    title: 'Why replace it now',
    bullets: [
      'The boiler is 19 years old and failed twice this winter',
      'Repairs cost $610 in the last twelve months',
      'A new one uses about a quarter less gas',
      'All three quotes are valid for 30 days',
    ],
    notes: 'The repairs alone are a third of a new boiler.',
  },
  {
    title: 'The three quotes',
    subtitle: 'Totals include the call-out fee',
    table: COMPARISON_TABLE,
  },
  {
    title: 'Where the money goes',
    chart: {
      type: 'bar',
      labels: SAMPLE_QUOTES.map(({ company }) => company),
      series: [
        { name: 'Boiler ($)', values: SAMPLE_QUOTES.map(({ boiler }) => boiler) },
        {
          name: 'Labor and fees ($)',
          values: SAMPLE_QUOTES.map(({ labor, callOutFee }) => labor + callOutFee),
        },
      ],
    },
    notes: 'Harbor Heat has the cheapest boiler, but its fees cancel that out.',
  },
];
