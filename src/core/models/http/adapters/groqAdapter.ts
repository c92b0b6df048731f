import { createGroq } from '@ai-sdk/groq';
import type { ProviderAdapter } from '../ProviderAdapter';
import { listCompatibleModels } from './listCompatibleModels';

/** Groq counts the requested limit against the free plan's 8,000 tokens a minute. */
const MAX_OUTPUT_TOKENS = 4_000;

export const groqAdapter: ProviderAdapter = {
  listModels: listCompatibleModels,
  createLanguageModel: ({ apiKey, baseUrl }, { remoteName }, fetch) =>
    createGroq({ apiKey, baseURL: baseUrl, fetch }).languageModel(remoteName),
  getCallOptions: () => ({ maxOutputTokens: MAX_OUTPUT_TOKENS }),
};
