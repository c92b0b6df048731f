import { z } from 'zod';

export const modelFailureSchema = z.object({
  kind: z.enum([
    'key_rejected',
    'key_missing',
    'keychain_locked',
    'no_credit',
    'daily_quota',
    'not_permitted',
    'rate_limited',
    'too_large',
    'overloaded',
    'model_unavailable',
    'tools_unsupported',
    'invalid_tool_call',
    'stale_reasoning',
    'no_connection',
    'timeout',
    'spending_limit',
    'on_device_unsupported',
    'on_device_turned_off',
    'on_device_downloading',
    'on_device_context_full',
    'on_device_unsupported_language',
    'on_device_busy',
    'unknown',
  ]),
  providerId: z.string(),
  providerLabel: z.string(),
  /** The provider's own explanation, with any key redacted. */
  detail: z.string().optional(),
  /** The delay that the server asked for. */
  retryAfterMs: z.number().optional(),
  isRetryRefused: z.boolean().optional(),
});

export type ModelFailure = z.infer<typeof modelFailureSchema>;
