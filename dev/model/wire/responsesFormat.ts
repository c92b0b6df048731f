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

const itemSchema = z.union([
  z.object({
    type: z.literal('function_call'),
    call_id: z.string(),
    name: z.string(),
    arguments: z.string(),
  }),
  z.object({
    type: z.literal('function_call_output'),
    call_id: z.string(),
    output: textContentSchema,
  }),
  z.object({
    role: z.enum(['system', 'developer', 'user', 'assistant']),
    content: textContentSchema,
  }),
]);

const toolSchema = z.object({
  name: z.string(),
  description: z.string().default(''),
  parameters: z.record(z.string(), z.unknown()),
});
const requestSchema = z.object({
  input: z.array(itemSchema),
  tools: z.array(toolSchema).default([]),
});

function convertItems(items: z.infer<typeof itemSchema>[]): ModelMessage[] {
  const messages: ModelMessage[] = [];
  for (const item of items) {
    if ('role' in item) {
      const { role, content } = item;
      if (role === 'user' || role === 'assistant')
        messages.push({ role, parts: content.map(parseTextPart) });
    } else if (item.type === 'function_call_output') {
      messages.push({
        role: 'tool',
        parts: [createResultPart(item.call_id, item.output.join(''))],
      });
    } else {
      // The text and the calls of one reply arrive as separate items.
      if (messages.at(-1)?.role !== 'assistant') messages.push({ role: 'assistant', parts: [] });
      messages.at(-1)?.parts.push({
        kind: 'tool_call',
        callId: item.call_id,
        toolName: item.name,
        inputJson: item.arguments,
      });
    }
  }
  return messages;
}

function createItemEvents(part: WirePart, index: number): object[] {
  const identity = { id: `item_${index}`, status: 'completed' };
  const item =
    part.kind === 'text'
      ? { ...identity, type: 'message', role: 'assistant', content: [] }
      : {
          ...identity,
          type: 'function_call',
          call_id: part.callId,
          name: part.toolName,
          arguments: part.inputJson,
        };
  const position = { output_index: index, content_index: 0, item_id: item.id };
  const chunks = part.kind === 'text' ? splitIntoChunks(part.text) : [];
  return [
    { type: 'response.output_item.added', output_index: index, item },
    ...chunks.map((delta) => ({ type: 'response.output_text.delta', ...position, delta })),
    { type: 'response.output_item.done', output_index: index, item },
  ];
}

export const responsesFormat: WireFormat = {
  parseRequest(body) {
    const { input, tools } = requestSchema.parse(body);
    const [first] = input;
    return {
      systemPrompt:
        first && 'role' in first && first.role !== 'user' ? first.content.join('\n') : '',
      messages: convertItems(input),
      tools: tools.map(({ parameters, ...tool }) => ({ ...tool, inputJsonSchema: parameters })),
    };
  },
  createEvents(parts, { inputTokens, outputTokens }) {
    const usage = { input_tokens: inputTokens, output_tokens: outputTokens };
    const response = { id: 'response', object: 'response', status: 'completed', output: [], usage };
    return [...parts.flatMap(createItemEvents), { type: 'response.completed', response }];
  },
};
