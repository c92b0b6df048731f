import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import type { ProviderAdapter } from '../ProviderAdapter';
import { createThinkTagTransform } from './createThinkTagTransform';
import { listCompatibleModels } from './listCompatibleModels';

export const customAdapter: ProviderAdapter = {
  listModels: listCompatibleModels,
  createLanguageModel: ({ apiKey, baseUrl }, { remoteName }, fetch) =>
    createOpenAICompatible({
      name: 'custom',
      apiKey: apiKey || undefined,
      baseURL: baseUrl,
      fetch,
      includeUsage: true,
    }).languageModel(remoteName),
  createStreamTransform: createThinkTagTransform,
};
