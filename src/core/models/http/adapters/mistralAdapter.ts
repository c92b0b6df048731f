import { createMistral } from '@ai-sdk/mistral';
import type { LanguageModelV4Message, LanguageModelV4Prompt } from '@ai-sdk/provider';
import type { ProviderAdapter } from '../ProviderAdapter';
import { listCompatibleModels } from './listCompatibleModels';
import { renumberToolCalls } from './renumberToolCalls';

const CALL_ID_PATTERN = /^[A-Za-z0-9]{9}$/;
const ACKNOWLEDGEMENT: LanguageModelV4Message = {
  role: 'assistant',
  content: [{ type: 'text', text: 'Noted.' }],
};

/** Some models reject a user message that directly follows a tool message. */
function separateUserMessages(prompt: LanguageModelV4Prompt): LanguageModelV4Prompt {
  return prompt.flatMap((message, index) =>
    message.role === 'user' && prompt[index - 1]?.role === 'tool'
      ? [ACKNOWLEDGEMENT, message]
      : [message],
  );
}

export const mistralAdapter: ProviderAdapter = {
  listModels: listCompatibleModels,
  createLanguageModel: ({ apiKey, baseUrl }, { remoteName }, fetch) =>
    createMistral({ apiKey, baseURL: baseUrl, fetch }).languageModel(remoteName),
  getCallOptions: (_model, { prompt }) => ({
    prompt: separateUserMessages(renumberToolCalls(prompt, (id) => CALL_ID_PATTERN.test(id))),
  }),
};
