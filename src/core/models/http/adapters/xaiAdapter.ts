import { createXai } from '@ai-sdk/xai';
import type { ProviderAdapter } from '../ProviderAdapter';
import { listCompatibleModels } from './listCompatibleModels';

export const xaiAdapter: ProviderAdapter = {
  listModels: listCompatibleModels,
  createLanguageModel: ({ apiKey, baseUrl }, { remoteName }, fetch) =>
    createXai({ apiKey, baseURL: baseUrl, fetch }).responses(remoteName),
  getCallOptions: () => ({ providerOptions: { xai: { store: false } } }),
};
