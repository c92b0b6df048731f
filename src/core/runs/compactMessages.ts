import type { MessagePart } from '../chats/Message';
import type { ModelMessage } from '../models/ModelClient';

const CHARACTERS_PER_TOKEN = 3;
const MEDIA_TOKEN_COUNT = 1_500;
/** Leaves the rest of the context for the system prompt, the tools and the reply. */
const COMPACTION_THRESHOLD = 0.7;
const COMPACTION_TARGET = 0.4;
const SHORTENED_TEXT_LENGTH = 300;

/**
 * Returns the history that fits `contextTokenLimit`. It replays the messages in order and compacts
 * only on crossing the threshold, so consecutive requests share their prefix between compactions.
 */
export function compactMessages(
  messages: readonly ModelMessage[],
  contextTokenLimit: number,
): ModelMessage[] {
  let history: ModelMessage[] = [];
  let tokenCount = 0;
  for (const message of messages) {
    history.push(message);
    tokenCount += estimateTokenCount([message]);
    if (tokenCount > contextTokenLimit * COMPACTION_THRESHOLD && message.role !== 'assistant') {
      history = shrinkHistory(history, contextTokenLimit * COMPACTION_TARGET);
      tokenCount = estimateTokenCount(history);
    }
  }
  return history;
}

/** Shortens everything before the latest exchange, then drops whole turns, oldest first. */
function shrinkHistory(history: ModelMessage[], targetTokenCount: number): ModelMessage[] {
  const latestExchangeIndex = history.length - (history.at(-1)?.role === 'tool' ? 2 : 1);
  let shrunkHistory = history
    .map((message, index) => (index < latestExchangeIndex ? shortenMessage(message) : message))
    .filter(({ parts }) => parts.length > 0);
  while (estimateTokenCount(shrunkHistory) > targetTokenCount) {
    const nextTurnIndex = shrunkHistory.findIndex(
      ({ role }, index) => index > 0 && role === 'user',
    );
    if (nextTurnIndex === -1) break;
    shrunkHistory = shrunkHistory.slice(nextTurnIndex);
  }
  return shrunkHistory;
}

function shortenMessage(message: ModelMessage): ModelMessage {
  return { ...message, parts: message.parts.flatMap(shortenPart) };
}

function shortenPart(part: MessagePart): MessagePart[] {
  if (part.kind === 'reasoning') return [];
  if (part.kind !== 'tool_result') return [part];
  if (part.text.length <= SHORTENED_TEXT_LENGTH && !part.image) return [part];
  const { callId, toolName, isError } = part;
  const text = '[Earlier result removed to save space. Read it again if you need it.]';
  return [{ kind: 'tool_result', callId, toolName, isError, text }];
}

function estimateTokenCount(messages: readonly ModelMessage[]): number {
  const parts = messages.flatMap((message) => message.parts);
  return parts.reduce((sum, part) => sum + estimatePartTokenCount(part), 0);
}

function estimatePartTokenCount(part: MessagePart): number {
  const text = part.kind === 'tool_call' ? part.inputJson : part.text;
  if (text === undefined) return MEDIA_TOKEN_COUNT;
  const imageTokenCount = part.kind === 'tool_result' && part.image ? MEDIA_TOKEN_COUNT : 0;
  return Math.ceil(text.length / CHARACTERS_PER_TOKEN) + imageTokenCount;
}
