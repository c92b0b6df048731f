import { createOpenAI } from '@ai-sdk/openai';
import type { ProviderAdapter } from '../ProviderAdapter';
import { listCompatibleModels } from './listCompatibleModels';

/** Current models refuse tools on `chat/completions`, so this uses `/responses`. */
export const openAiAdapter: ProviderAdapter = {
  listModels: listCompatibleModels,
  createLanguageModel: ({ apiKey, baseUrl }, { remoteName }, fetch) =>
    createOpenAI({ apiKey, baseURL: baseUrl, fetch }).responses(remoteName),
  getCallOptions: (_model, { tools }) => ({
    // A strict schema would make every optional argument required.
    tools: tools?.map((tool) => ({ ...tool, strict: false })),
    // Without storage, the SDK asks for encrypted reasoning and returns it in the next request.
    providerOptions: { openai: { store: false } },
  }),
};
