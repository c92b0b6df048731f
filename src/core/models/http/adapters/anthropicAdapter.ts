import { createAnthropic } from '@ai-sdk/anthropic';
import { z } from 'zod';
import type { ProviderAdapter } from '../ProviderAdapter';
import { renumberToolCalls } from './renumberToolCalls';

/** Thinking counts against this limit. */
const MAX_OUTPUT_TOKENS = 32_000;

const listSchema = z.object({
  data: z.array(
    z.object({
      id: z.string(),
      display_name: z.string().optional(),
      max_input_tokens: z.number().int().nullish(),
    }),
  ),
});

export const anthropicAdapter: ProviderAdapter = {
  async listModels({ apiKey }, fetchJson) {
    const headers = { 'x-api-key': apiKey, 'anthropic-version': '2023-06-01' };
    const { data } = listSchema.parse(await fetchJson('/models?limit=1000', headers));
    return data.map((entry) => ({
      remoteName: entry.id,
      displayName: entry.display_name,
      contextTokenLimit: entry.max_input_tokens || undefined,
      toolSupport: 'supported',
      canReadImages: true,
      canReadPdf: true,
    }));
  },
  createLanguageModel: ({ apiKey, baseUrl }, { remoteName }, fetch) =>
    createAnthropic({ apiKey, baseURL: baseUrl, fetch }).languageModel(remoteName),
  getCallOptions: (_model, { prompt }) => ({
    // Another provider's ids can repeat, or contain characters that Anthropic rejects.
    prompt: renumberToolCalls(prompt, (id) => id.startsWith('toolu_')),
    maxOutputTokens: MAX_OUTPUT_TOKENS,
    providerOptions: { anthropic: { cacheControl: { type: 'ephemeral' } } },
  }),
};
