import { z } from 'zod';
import type { MessagePart } from '../../../src/core/chats/Message';
import type { ModelMessage } from '../../../src/core/models/ModelClient';
import { textContentSchema } from './textContentSchema';
import {
  createResultPart,
  parseTextPart,
  splitIntoChunks,
  type WireFormat,
  type WirePart,
} from './WireFormat';

const blockSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('text'), text: z.string() }),
  z.object({ type: z.literal('tool_use'), id: z.string(), name: z.string(), input: z.unknown() }),
  z.object({ type: z.literal('tool_result'), tool_use_id: z.string(), content: textContentSchema }),
  z.object({ type: z.enum(['image', 'document', 'thinking', 'redacted_thinking']) }),
]);

const messageSchema = z.object({
  role: z.enum(['user', 'assistant']),
  content: z.array(blockSchema),
});
const toolSchema = z.object({
  name: z.string(),
  description: z.string().default(''),
  input_schema: z.record(z.string(), z.unknown()),
});
const requestSchema = z.object({
  system: textContentSchema,
  messages: z.array(messageSchema),
  tools: z.array(toolSchema).default([]),
});

function convertBlock(block: z.infer<typeof blockSchema>): MessagePart[] {
  if (block.type === 'text') return [parseTextPart(block.text)];
  if (block.type === 'tool_result')
    return [createResultPart(block.tool_use_id, block.content.join(''))];
  if (block.type !== 'tool_use') return [];
  return [
    {
      kind: 'tool_call',
      callId: block.id,
      toolName: block.name,
      inputJson: JSON.stringify(block.input),
    },
  ];
}

/** One user turn holds the tool results and every user message that follows them. */
function convertMessage({ role, content }: z.infer<typeof messageSchema>): ModelMessage[] {
  const parts = content.flatMap(convertBlock);
  if (role === 'assistant') return [{ role, parts }];
  const messages: ModelMessage[] = [];
  for (const part of parts) {
    const partRole = part.kind === 'tool_result' ? 'tool' : role;
    const previous = messages.at(-1);
    // The app ends each user message with a context part.
    if (previous?.role === partRole && previous.parts.at(-1)?.kind !== 'context')
      previous.parts.push(part);
    else messages.push({ role: partRole, parts: [part] });
  }
  return messages;
}

function createBlockEvents(part: WirePart, index: number): object[] {
  const isText = part.kind === 'text';
  const block = isText
    ? { type: 'text', text: '' }
    : { type: 'tool_use', id: `toolu_${part.callId}`, name: part.toolName, input: {} };
  const deltas = isText
    ? splitIntoChunks(part.text).map((text) => ({ type: 'text_delta', text }))
    : [{ type: 'input_json_delta', partial_json: part.inputJson }];
  return [
    { type: 'content_block_start', index, content_block: block },
    ...deltas.map((delta) => ({ type: 'content_block_delta', index, delta })),
    { type: 'content_block_stop', index },
  ];
}

export const anthropicFormat: WireFormat = {
  parseRequest(body) {
    const { system, messages, tools } = requestSchema.parse(body);
    return {
      systemPrompt: system.join('\n'),
      messages: messages.flatMap(convertMessage),
      tools: tools.map(({ input_schema, ...tool }) => ({ ...tool, inputJsonSchema: input_schema })),
    };
  },
  createEvents(parts, { inputTokens, outputTokens }) {
    const stopReason = parts.some(({ kind }) => kind === 'tool_call') ? 'tool_use' : 'end_turn';
    return [
      { type: 'message_start', message: { id: 'message', usage: { input_tokens: inputTokens } } },
      ...parts.flatMap(createBlockEvents),
      {
        type: 'message_delta',
        delta: { stop_reason: stopReason },
        usage: { output_tokens: outputTokens },
      },
      { type: 'message_stop' },
    ];
  },
};
