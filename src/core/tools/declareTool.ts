import { z } from 'zod';
import type { ToolDeclaration } from '../models/ModelClient';
import type { Tool } from './Tool';

export function declareTool(tool: Tool): ToolDeclaration {
  const { name, description, inputSchema } = tool;
  return { name, description, inputJsonSchema: tool.inputJsonSchema ?? toJsonSchema(inputSchema) };
}

/** Omits the keywords that cost tokens on every request and tell the model nothing. */
function toJsonSchema(inputSchema: z.ZodType): Record<string, unknown> {
  const jsonSchema = z.toJSONSchema(inputSchema, {
    io: 'input',
    override({ jsonSchema: node }) {
      if (node.maximum === Number.MAX_SAFE_INTEGER) delete node.maximum;
      if (node.minimum === Number.MIN_SAFE_INTEGER) delete node.minimum;
      if (node.minLength === 1) delete node.minLength;
      if (node.format) delete node.pattern;
    },
  });
  delete jsonSchema.$schema;
  return { ...jsonSchema };
}
