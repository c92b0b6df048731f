import { TRAIL_RUNNERS_URL } from '../../sites/shop/products';
import { readScriptedPage } from '../readScriptedPage';
import { buildText, buildToolCall, type ReplyPart } from '../replyBuilders';
import type { Scenario, ScriptedTurn } from '../Scenario';

const CAMPSITE_URL = 'https://pinehollow.example/';

function findUrl(text: string): string | undefined {
  return /https?:\/\/\S*[^\s.,]/.exec(text)?.[0];
}

function createTaskReply(
  { toolCalls, userText }: ScriptedTurn,
  input: Record<string, unknown>,
): ReplyPart[] {
  const resultText = toolCalls.at(-1)?.resultText;
  if (resultText === undefined) {
    const schedule = /\b(weekly|every week|mondays?)\b/i.test(userText) ? { weekday: 1 } : {};
    return [buildToolCall('create_task', { instruction: userText, ...schedule, ...input })];
  }
  return [
    buildText(
      resultText.includes('Created')
        ? 'I’m watching it, and I’ll only notify you when it happens.'
        : 'Okay, I didn’t set up the check.',
    ),
  ];
}

const watchPriceScenario: Scenario = {
  exampleRequest: 'Tell me when these shoes fall under $40 or come back in stock',
  isMatch: (userText) =>
    /\b(tell|notify|alert|watch|follow|check)\b.*\b(price|stock|under|below|cheaper)\b/is.test(
      userText,
    ),
  createReply(turn) {
    const limit = /(?:under|below) \$?(\d+(?:\.\d+)?)/i.exec(turn.userText)?.[1];
    const size = /\bsize \d+(\.5)?/i.exec(turn.userText)?.[0];
    const restock = /\bstock\b/i.test(turn.userText);
    const url = findUrl(turn.userText) ?? TRAIL_RUNNERS_URL;
    const slug = new URL(url).pathname.split('/').at(-1)?.replace(/-/g, ' ') || 'product';
    return createTaskReply(turn, {
      title: slug.charAt(0).toUpperCase() + slug.slice(1, 40),
      url,
      restock,
      anyDrop: !limit && (!restock || /drop/i.test(turn.userText)),
      ...(limit && { below: Number(limit) }),
      ...(size && { variant: size }),
    });
  },
};

const watchCampsiteScenario: Scenario = {
  exampleRequest: 'Tell me when the campsite has a free weekend',
  isMatch: (userText) => /\bcamp(site|ground)\b/i.test(userText),
  createReply: (turn) =>
    createTaskReply(turn, {
      title: 'Campsite dates',
      url: CAMPSITE_URL,
      other: 'a weekend is free',
      time: '18:00',
    }),
};

/** Answers the app's own requests during a check, which the user cannot type. */
const scheduledCheckScenario: Scenario = {
  isMatch: (userText) => /^(This is a scheduled check|Which bracketed amount)/.test(userText),
  createReply({ userText, toolCalls, tools }) {
    if (toolCalls.some(({ toolName }) => toolName.startsWith('report_')))
      return [buildText('Done')];
    if (tools.some(({ name }) => name === 'report_price'))
      return [buildToolCall('report_price', { number: 1 })];
    if (toolCalls.length === 0)
      return [buildToolCall('open_page', { url: findUrl(userText) ?? CAMPSITE_URL })];
    const lines = readScriptedPage(toolCalls).textLines;
    const freeLine = lines.find((line) => /pitches free/.test(line));
    const quote = freeLine ?? lines.find((line) => /fully booked/.test(line));
    if (!quote) return [buildText('The scripted model can judge only the demo campsite.')];
    return [
      buildToolCall('report_result', {
        isMet: freeLine !== undefined,
        summary: freeLine ? 'A weekend is free' : 'Nothing free yet',
        quote,
      }),
    ];
  },
};

export const TASK_SCENARIOS: readonly Scenario[] = [
  scheduledCheckScenario,
  watchCampsiteScenario,
  watchPriceScenario,
];
