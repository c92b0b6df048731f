import { z } from 'zod';
import { modelFailureSchema } from '../models/ModelFailure';
import { providerModelSchema } from '../models/ProviderModel';

export const providerKindSchema = z.enum([
  'gemini',
  'openrouter',
  'openai',
  'anthropic',
  'groq',
  'deepseek',
  'mistral',
  'xai',
  'custom_openai',
]);

export const providerSchema = z.object({
  id: z.string().max(100),
  kind: providerKindSchema,
  label: z.string(),
  baseUrl: z.string(),
  /** The keychain alias of the key. The key itself is never stored in the database. */
  keyRef: z.string(),
  status: z.enum(['untested', 'ok', 'failed']),
  /** Set while `status` is `failed`. */
  lastFailure: modelFailureSchema.nullable(),
  /** The catalogue's models until a test succeeds, then the live list joined with the catalogue. */
  models: z.array(providerModelSchema),
  createdAt: z.number().int().min(0).max(1e14),
});

export type Provider = z.infer<typeof providerSchema>;
export type ProviderKind = Provider['kind'];
/** The on-device provider has no stored record. */
export type ModelProviderKind = ProviderKind | 'on_device';
export type ProviderStatus = Provider['status'];
