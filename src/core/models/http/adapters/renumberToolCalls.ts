import type { LanguageModelV4Message, LanguageModelV4Prompt } from '@ai-sdk/provider';

/**
 * Replaces each call id that fails `isAccepted` with nine alphanumeric characters. An id depends
 * only on the call's position, so a longer history keeps the same prefix.
 */
export function renumberToolCalls(
  prompt: LanguageModelV4Prompt,
  isAccepted: (callId: string) => boolean,
): LanguageModelV4Prompt {
  const replacements = new Map<string, string>();
  let callCount = 0;
  return prompt.map((message) => {
    if (message.role !== 'assistant' && message.role !== 'tool') return message;
    const content = message.content.map((part) => {
      if (!('toolCallId' in part) || isAccepted(part.toolCallId)) return part;
      if (part.type === 'tool-call')
        replacements.set(part.toolCallId, `c${String(++callCount).padStart(8, '0')}`);
      return { ...part, toolCallId: replacements.get(part.toolCallId) ?? part.toolCallId };
    });
    return { ...message, content } as LanguageModelV4Message;
  });
}
