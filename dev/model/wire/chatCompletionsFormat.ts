import { z } from 'zod';
import type { ModelMessage } from '../../../src/core/models/ModelClient';
import { textContentSchema } from './textContentSchema';
import {
  createResultPart,
  parseTextPart,
  splitIntoChunks,
  type WireFormat,
  type WirePart,
} from './WireFormat';

const messageSchema = z.object({
  role: z.enum(['system', 'user', 'assistant', 'tool']),
  content: textContentSchema,
  tool_call_id: z.string().default(''),
  tool_calls: z
    .array(
      z.object({ id: z.string(), function: z.object({ name: z.string(), arguments: z.string() }) }),
    )
    .default([]),
});

const functionSchema = z.object({
  name: z.string(),
  description: z.string().default(''),
  parameters: z.record(z.string(), z.unknown()),
});
const requestSchema = z.object({
  messages: z.array(messageSchema),
  tools: z.array(z.object({ function: functionSchema })).default([]),
});

function convertMessage({
  role,
  content,
  tool_call_id,
  tool_calls,
}: z.infer<typeof messageSchema>): ModelMessage[] {
  if (role === 'system') return [];
  if (role === 'tool') return [{ role, parts: [createResultPart(tool_call_id, content.join(''))] }];
  const calls = tool_calls.map(({ id, function: call }) => ({
    kind: 'tool_call' as const,
    callId: id,
    toolName: call.name,
    inputJson: call.arguments,
  }));
  return [{ role, parts: [...content.map(parseTextPart), ...calls] }];
}

function createDeltas(part: WirePart, index: number): object[] {
  if (part.kind === 'text') return splitIntoChunks(part.text).map((content) => ({ content }));
  const call = { name: part.toolName, arguments: part.inputJson };
  return [{ tool_calls: [{ index, id: part.callId, type: 'function', function: call }] }];
}

export const chatCompletionsFormat: WireFormat = {
  parseRequest(body) {
    const { messages, tools } = requestSchema.parse(body);
    return {
      systemPrompt: messages.find(({ role }) => role === 'system')?.content.join('\n') ?? '',
      messages: messages.flatMap(convertMessage),
      tools: tools.map(({ function: { parameters, ...tool } }) => ({
        ...tool,
        inputJsonSchema: parameters,
      })),
    };
  },
  createEvents(parts, { inputTokens, outputTokens }) {
    const calls: WirePart[] = parts.filter((part) => part.kind === 'tool_call');
    const deltas = parts.flatMap((part) => createDeltas(part, calls.indexOf(part)));
    const usage = {
      prompt_tokens: inputTokens,
      completion_tokens: outputTokens,
      total_tokens: inputTokens + outputTokens,
    };
    const finishReason = calls.length > 0 ? 'tool_calls' : 'stop';
    return [
      ...deltas.map((delta) => ({ choices: [{ index: 0, delta }] })),
      { choices: [{ index: 0, delta: {}, finish_reason: finishReason }], usage, x_groq: { usage } },
    ];
  },
};
