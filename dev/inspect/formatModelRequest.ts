import type { MessagePart } from '../../src/core/chats/Message';
import type { ModelRequest } from '../../src/core/models/ModelClient';

function formatPart(part: MessagePart): string {
  if (part.kind === 'tool_call') return `${part.toolName} ${part.inputJson}`;
  if (part.kind === 'tool_result' && part.image) return `${part.text}\nImage: ${part.image.path}`;
  return part.text ?? '';
}

/** Returns everything that a model reads in `request`, as Markdown. */
export function formatModelRequest({ systemPrompt, tools, messages }: ModelRequest): string {
  return [
    `## System\n${systemPrompt}`,
    '## Tools',
    ...tools.map(
      ({ name, description, inputJsonSchema }) =>
        `### ${name}\n${description}\n${JSON.stringify(inputJsonSchema)}`,
    ),
    ...messages.map(({ role, parts }) => `## ${role}\n${parts.map(formatPart).join('\n')}`),
  ].join('\n\n');
}
