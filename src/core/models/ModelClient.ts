import type { Message, MessagePart, TokenUsage } from '../chats/Message';
import type { ModelFailure } from './ModelFailure';

export interface ToolDeclaration {
  name: string;
  description: string;
  inputJsonSchema: Record<string, unknown>;
}

export type ModelMessage = Pick<Message, 'role' | 'parts' | 'modelId'>;

export interface ModelRequest {
  systemPrompt: string;
  messages: readonly ModelMessage[];
  tools: readonly ToolDeclaration[];
}

export type FinishReason = 'stop' | 'tool_calls' | 'length' | 'refusal';

/**
 * Deltas are for display. Each reasoning, text and tool call part is also emitted whole as `part`,
 * in order. The last event is `finish` or `failure`, unless the signal aborted the request.
 */
export type ModelEvent =
  | { kind: 'text_delta'; text: string }
  | { kind: 'reasoning_delta'; text: string }
  | { kind: 'part'; part: MessagePart }
  | { kind: 'finish'; reason: FinishReason; usage: TokenUsage; costMicros?: number }
  | { kind: 'failure'; failure: ModelFailure };

/** A connection to one model. Expected failures are events; the stream does not throw them. */
export interface ModelClient {
  sendMessages(request: ModelRequest, signal: AbortSignal): AsyncIterable<ModelEvent>;
}
