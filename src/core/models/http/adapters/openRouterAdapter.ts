import { createOpenRouter } from '@openrouter/ai-sdk-provider';
import { z } from 'zod';
import type { ListedModel, ModelPrice } from '../../ProviderModel';
import type { ProviderAdapter } from '../ProviderAdapter';
import { createBearerHeaders, toToolSupport } from './listCompatibleModels';

/** OpenRouter reserves credit for the whole limit, so a large one fails on a small balance. */
const MAX_OUTPUT_TOKENS = 8_000;

/** The list has US dollars per token, as text. A router's price is "-1". */
const priceSchema = z
  .string()
  .transform((text) => Number(text) * 1_000_000)
  .pipe(z.number().nonnegative())
  .optional()
  .catch(undefined);

const entrySchema = z.object({
  id: z.string(),
  name: z.string().optional(),
  context_length: z.number().int().nullish(),
  supported_parameters: z.array(z.string()).nullish(),
  architecture: z
    .object({ input_modalities: z.array(z.string()), output_modalities: z.array(z.string()) })
    .partial()
    .nullish(),
  pricing: z
    .object({
      prompt: priceSchema,
      completion: priceSchema,
      input_cache_read: priceSchema,
      input_cache_write: priceSchema,
    })
    .nullish(),
});

type Entry = z.infer<typeof entrySchema>;

function toPrice({ pricing }: Entry): ModelPrice | undefined {
  if (pricing?.prompt === undefined || pricing.completion === undefined) return undefined;
  return {
    input: pricing.prompt,
    output: pricing.completion,
    cachedInput: pricing.input_cache_read,
    cacheWrite: pricing.input_cache_write,
  };
}

function toListedModel(entry: Entry): ListedModel {
  return {
    remoteName: entry.id,
    displayName: entry.name?.replace(/^[^:]+: /, ''),
    contextTokenLimit: entry.context_length || undefined,
    toolSupport: toToolSupport(entry.supported_parameters?.includes('tools')),
    canReadImages: entry.architecture?.input_modalities?.includes('image'),
    canReadPdf: entry.architecture?.input_modalities?.includes('file'),
    price: toPrice(entry),
  };
}

export const openRouterAdapter: ProviderAdapter = {
  async listModels(connection, fetchJson) {
    const headers = createBearerHeaders(connection);
    // The model list is public, so it does not test the key.
    await fetchJson('/key', headers);
    const { data } = z
      .object({ data: z.array(entrySchema) })
      .parse(await fetchJson('/models', headers));
    return data
      .filter((entry) => entry.architecture?.output_modalities?.includes('text') ?? true)
      .map(toListedModel);
  },
  createLanguageModel: ({ apiKey, baseUrl }, { remoteName }, fetch) =>
    createOpenRouter({ apiKey, baseURL: baseUrl, fetch }).chat(remoteName, {
      provider: { data_collection: 'deny' },
      ...(remoteName.includes('anthropic/') && { cache_control: { type: 'ephemeral' } }),
    }),
  getCallOptions: ({ contextTokenLimit }) => ({
    maxOutputTokens: Math.min(MAX_OUTPUT_TOKENS, Math.floor(contextTokenLimit / 4)),
  }),
};
