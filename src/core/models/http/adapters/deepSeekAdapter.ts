import { createDeepSeek } from '@ai-sdk/deepseek';
import type { ProviderAdapter } from '../ProviderAdapter';
import { listCompatibleModels } from './listCompatibleModels';

export const deepSeekAdapter: ProviderAdapter = {
  listModels: listCompatibleModels,
  createLanguageModel: ({ apiKey, baseUrl }, { remoteName }, fetch) =>
    createDeepSeek({ apiKey, baseURL: baseUrl, fetch }).languageModel(remoteName),
};
