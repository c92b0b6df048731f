import { z } from 'zod';
import { secretSchema } from '../network/secretSchema';
import { serverUrlSchema } from '../network/serverUrlSchema';
import { normalizeBaseUrl } from './normalizeBaseUrl';
import { providerKindSchema } from './Provider';
import { isKeyRequired, providerDefinitions } from './providerDefinitions';

/** The input for editing a provider, where an empty key keeps the stored one. */
export const providerEditInputSchema = z.object({
  kind: providerKindSchema,
  /** Empty or absent selects the provider's own name. */
  label: z.string().trim().max(40, 'Use 40 characters or fewer').optional(),
  apiKey: secretSchema,
  /** Empty or absent keeps the stored address, or selects the provider's own. */
  baseUrl: serverUrlSchema.overwrite(normalizeBaseUrl).optional(),
});

/** The input for a new provider. */
export const providerInputSchema = providerEditInputSchema
  .refine(({ kind, apiKey }) => apiKey !== '' || !isKeyRequired(kind), {
    path: ['apiKey'],
    message: 'Paste your API key',
  })
  .refine(({ kind, baseUrl }) => Boolean(baseUrl || providerDefinitions[kind].baseUrl), {
    path: ['baseUrl'],
    message: 'Enter your server’s address',
  });

export type ProviderInput = z.infer<typeof providerInputSchema>;
