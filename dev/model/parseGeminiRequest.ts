import { z } from 'zod';
import type { MessagePart } from '../../src/core/chats/Message';
import type { ModelMessage, ModelRequest } from '../../src/core/models/ModelClient';
import { parseTextPart } from './wire/WireFormat';

const jsonObjectSchema = z.record(z.string(), z.unknown());

const partSchema = z.object({
  text: z.string().optional(),
  functionCall: z.object({ name: z.string(), args: z.unknown() }).optional(),
  functionResponse: z.object({ name: z.string(), response: jsonObjectSchema }).optional(),
});

const declarationSchema = z.object({
  name: z.string(),
  description: z.string().default(''),
  parametersJsonSchema: jsonObjectSchema.default({}),
});

const requestSchema = z.object({
  systemInstruction: z.object({ parts: z.array(partSchema) }).optional(),
  contents: z.array(z.object({ role: z.enum(['user', 'model']), parts: z.array(partSchema) })),
  tools: z.array(z.object({ functionDeclarations: z.array(declarationSchema) })).default([]),
});

/** Converts the body of a `streamGenerateContent` request. Throws when it is malformed. */
export function parseGeminiRequest(body: unknown): ModelRequest {
  const { systemInstruction, contents, tools } = requestSchema.parse(body);
  return {
    systemPrompt: systemInstruction?.parts.map(({ text }) => text).join('\n') ?? '',
    messages: contents.map(({ role, parts }): ModelMessage => {
      const userRole = parts.every((part) => part.functionResponse) ? 'tool' : 'user';
      return { role: role === 'model' ? 'assistant' : userRole, parts: parts.flatMap(convertPart) };
    }),
    tools: tools
      .flatMap((tool) => tool.functionDeclarations)
      .map(({ name, description, parametersJsonSchema }) => ({
        name,
        description,
        inputJsonSchema: parametersJsonSchema,
      })),
  };
}

function convertPart(part: z.infer<typeof partSchema>): MessagePart[] {
  if (part.functionCall) {
    const { name, args } = part.functionCall;
    return [{ kind: 'tool_call', callId: name, toolName: name, inputJson: JSON.stringify(args) }];
  }
  if (part.functionResponse) {
    const { name, response } = part.functionResponse;
    const text = String(response.content ?? response.error ?? '');
    return [{ kind: 'tool_result', callId: name, toolName: name, text, isError: false }];
  }
  if (part.text === undefined) return [];
  return [parseTextPart(part.text)];
}
