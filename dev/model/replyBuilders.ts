import type { MessagePart } from '../../src/core/chats/Message';

/** One part of a scripted reply. The client assigns call ids. */
export type ReplyPart =
  | { kind: 'text'; text: string }
  | { kind: 'tool_call'; toolName: string; input: Record<string, unknown> };

export function buildText(text: string): ReplyPart {
  return { kind: 'text', text };
}

export function buildToolCall(toolName: string, input: Record<string, unknown>): ReplyPart {
  return { kind: 'tool_call', toolName, input };
}

export function buildActions(...actions: object[]): ReplyPart {
  return buildToolCall('act_on_page', { actions });
}

export function toMessagePart(part: ReplyPart, callId: string): MessagePart {
  if (part.kind === 'text') return part;
  const inputJson = JSON.stringify(part.input);
  return { kind: 'tool_call', callId, toolName: part.toolName, inputJson };
}
