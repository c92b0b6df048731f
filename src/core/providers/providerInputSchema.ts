import { z } from 'zod';
import { isLocalNetworkHost } from '../network/isLocalNetworkHost';
import { providerKindSchema } from './Provider';

const apiKeySchema = z
  .string()
  .overwrite((text) => text.trim().replace(/^Bearer\s+/i, ''))
  .max(1_000, 'That is too long for a key. Copy it again.')
  .regex(/^[!-~]*$/, 'A key has no spaces or special letters. Copy it again.');

function isSecureUrl(text: string): boolean {
  try {
    const { protocol, hostname } = new URL(text);
    return protocol === 'https:' || (protocol === 'http:' && isLocalNetworkHost(hostname));
  } catch {
    return false;
  }
}

/** The input for editing a provider, where an empty key keeps the stored one. */
export const providerEditInputSchema = z.object({
  kind: providerKindSchema,
  /** Empty or absent selects the provider's own name. */
  label: z.string().trim().max(40, 'Use 40 characters or fewer').optional(),
  apiKey: apiKeySchema,
  /** Empty or absent keeps the stored address, or selects the provider's own. */
  baseUrl: z
    .string()
    .overwrite((text) => text.trim().replace(/\/+$/, ''))
    .refine(
      (text) => text === '' || isSecureUrl(text),
      'Enter an address that starts with https://',
    )
    .optional(),
});

/** The input for a new provider. */
export const providerInputSchema = providerEditInputSchema.extend({
  apiKey: apiKeySchema.min(1, 'Paste your API key'),
});

export type ProviderInput = z.infer<typeof providerInputSchema>;
