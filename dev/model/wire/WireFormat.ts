import type { MessagePart, TokenUsage } from '../../../src/core/chats/Message';
import type { ModelRequest } from '../../../src/core/models/ModelClient';

export type WirePart = Extract<MessagePart, { kind: 'text' | 'tool_call' }>;

/** One provider API, from the server's side. */
export interface WireFormat {
  /** Throws when `body` is malformed. */
  parseRequest(body: unknown): ModelRequest;
  /** Returns the payloads of the reply's server-sent events. */
  createEvents(parts: WirePart[], usage: TokenUsage): object[];
}

export function splitIntoChunks(text: string): string[] {
  return text.match(/(\s*\S+){1,3}/g) ?? [];
}

/** The app writes its own notes to the model in square brackets. */
export function parseTextPart(text: string): MessagePart {
  return { kind: /^\[.*\]$/s.test(text) ? 'context' : 'text', text };
}

/** The scripted model matches results to calls by position, so a result needs no tool name. */
export function createResultPart(callId: string, text: string): MessagePart {
  return { kind: 'tool_result', callId, toolName: '', text, isError: false };
}
