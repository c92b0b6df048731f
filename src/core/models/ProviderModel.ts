import { z } from 'zod';

/** US dollars per million tokens, which equals millionths of a dollar per token. */
export const modelPriceSchema = z.object({
  input: z.number(),
  output: z.number(),
  /** When absent, cached tokens are charged as `input`. */
  cachedInput: z.number().optional(),
  /** When absent, tokens written to the cache are charged as `input`. */
  cacheWrite: z.number().optional(),
});

export const providerModelSchema = z.object({
  remoteName: z.string(),
  displayName: z.string(),
  toolSupport: z.enum(['supported', 'unsupported', 'unknown']),
  canReadImages: z.boolean(),
  canReadPdf: z.boolean(),
  contextTokenLimit: z.number().int(),
  /** Absent when the price is unknown. */
  price: modelPriceSchema.optional(),
});

export type ModelPrice = z.infer<typeof modelPriceSchema>;
export type ProviderModel = z.infer<typeof providerModelSchema>;

/** An entry of a provider's live list, which describes few of the model's properties. */
export type ListedModel = Pick<ProviderModel, 'remoteName'> & Partial<ProviderModel>;
