import { splitFileName } from '../../../src/core/files/fileNames';
import { workbookSchema, type Column } from '../../../src/core/documents/sheets/workbookSchema';
import {
  BUDGET_SHEET,
  COMPARISON_SHEET,
  COMPARISON_TABLE,
  createQuoteSheet,
  formatMarkdownTable,
  REPORT_MARKDOWN,
  SAMPLE_QUOTES,
  SAMPLE_SLIDES,
} from '../../documents/sampleDocuments';
import { buildText, buildToolCall, type ReplyPart } from '../replyBuilders';
import type { Scenario, ScriptedTurn } from '../Scenario';

const VAT_RATE = 0.2;

interface DocumentPlan {
  name: string;
  content: string | object;
  replace?: boolean;
  /** Written before the call. */
  introduction?: string;
  /** Written after the file is saved. */
  conclusion: string;
}

function executePlan(turn: ScriptedTurn, plan: DocumentPlan): ReplyPart[] {
  const { name, content, replace, introduction, conclusion } = plan;
  const saveCall = turn.toolCalls.find(({ toolName }) => toolName === 'save_document');
  if (saveCall) {
    const isSaved = /^(Created|Replaced) /.test(saveCall.resultText);
    return [buildText(isSaved ? conclusion : `I couldn’t save the file. ${saveCall.resultText}`)];
  }
  const contentText = typeof content === 'string' ? content : JSON.stringify(content);
  return [
    ...(introduction ? [buildText(introduction)] : []),
    buildToolCall('save_document', { name, content: contentText, replace }),
  ];
}

function defineScenario(
  exampleRequest: string,
  pattern: RegExp,
  createPlan: (turn: ScriptedTurn) => DocumentPlan,
): Scenario {
  return {
    exampleRequest,
    isMatch: (userText) => pattern.test(userText),
    createReply: (turn) => executePlan(turn, createPlan(turn)),
  };
}

function isAttached({ request }: ScriptedTurn, fileName: string): boolean {
  return JSON.stringify(request.messages).includes(fileName);
}

function planComparison(turn: ScriptedTurn): DocumentPlan {
  const hasSamples = SAMPLE_QUOTES.every(({ fileName }) => isAttached(turn, fileName));
  const notice = hasSamples
    ? ''
    : 'I’m scripted, so I compared the three sample quotes under **+**.\n\n';
  return {
    name: 'Boiler quotes.xlsx',
    content: { sheets: [COMPARISON_SHEET] },
    introduction: `${notice}**Northside is cheapest** once the call-out fee is counted, and has the longest warranty.\n\n${formatMarkdownTable(COMPARISON_TABLE)}`,
    conclusion: 'The spreadsheet has the full breakdown.',
  };
}

function planPdfConversion(turn: ScriptedTurn): DocumentPlan {
  const [quote] = SAMPLE_QUOTES;
  const notice = turn.userText.includes('Attached file:')
    ? 'I’m scripted and can’t read your file, so I used the sample quote.'
    : 'No PDF is attached, so I used the sample quote. Tap **+** to attach one.';
  return {
    name: `${splitFileName(quote.fileName).baseName}.xlsx`,
    content: { sheets: [createQuoteSheet(quote)] },
    introduction: isAttached(turn, quote.fileName) ? undefined : notice,
    conclusion: 'The quote’s three items are in the spreadsheet, with a total.',
  };
}

function findLatestWorkbookName({ request }: ScriptedTurn): string | undefined {
  return request.messages
    .flatMap(({ parts }) => parts)
    .flatMap(
      (part) => (part.kind === 'tool_result' && /^\w+ "(.+\.xlsx)"/.exec(part.text)?.[1]) || [],
    )
    .at(-1);
}

function addVatColumn(turn: ScriptedTurn): ReplyPart[] {
  const name = findLatestWorkbookName(turn);
  if (!name) return [buildText('Ask me for a spreadsheet first, and I’ll add VAT to it.')];
  const [readCall] = turn.toolCalls;
  if (!readCall) return [buildToolCall('read_document', { name })];
  const contentJson = /\{.*\}/s.exec(readCall.resultText)?.[0];
  if (!contentJson) return [buildText(`I can’t find ${name} any more.`)];

  const sheets = workbookSchema.parse(JSON.parse(contentJson)).sheets.map((sheet) => {
    const amountColumn = sheet.columns.find(({ total }) => total);
    if (!amountColumn || sheet.columns.some((column) => column.name === 'VAT')) return sheet;
    const vatColumn: Column = {
      ...amountColumn,
      name: 'VAT',
      formula: `ROUND([${amountColumn.name}] * ${VAT_RATE}, 2)`,
    };
    return {
      ...sheet,
      columns: [...sheet.columns, vatColumn],
      rows: sheet.rows.map((row) => [...row, null]),
    };
  });
  const conclusion = `I added a VAT column at ${VAT_RATE * 100}%. It is a formula, so it follows your edits.`;
  return executePlan(turn, { name, content: { sheets }, replace: true, conclusion });
}

export const documentScenarios: readonly Scenario[] = [
  {
    exampleRequest: 'Add a VAT column',
    isMatch: (userText) => /\bVAT column\b/i.test(userText),
    createReply: addVatColumn,
  },
  defineScenario(
    'Compare these three quotes and make me a spreadsheet',
    /\bcompare\b.*\bquotes\b/i,
    planComparison,
  ),
  defineScenario(
    'Turn a PDF into a spreadsheet',
    /\bPDF (in)?to a spreadsheet\b/i,
    planPdfConversion,
  ),
  defineScenario(
    'Make me a spreadsheet of three rows',
    /\b(make|create)\b.*\bspreadsheet\b/i,
    () => ({
      name: 'Camping budget.xlsx',
      content: { sheets: [BUDGET_SHEET] },
      conclusion: 'Here is a sample budget of three rows. The costs and the total are formulas.',
    }),
  ),
  defineScenario(
    'Write a Word document about the boiler',
    /\b(Word document|PDF report)\b/i,
    ({ userText }) => ({
      name: `Boiler replacement.${/PDF report/i.test(userText) ? 'pdf' : 'docx'}`,
      content: REPORT_MARKDOWN,
      conclusion: 'The report has the recommendation, the quotes and the next steps.',
    }),
  ),
  defineScenario(
    'Make a slide deck about the boiler',
    /\b(make|create)\b.*\b(deck|slides|presentation)\b/i,
    () => ({
      name: 'Boiler replacement.pptx',
      content: { slides: SAMPLE_SLIDES },
      conclusion: 'The deck has four slides, with speaker notes.',
    }),
  ),
];
