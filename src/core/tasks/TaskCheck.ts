import { z } from 'zod';

export const checkFailureKindSchema = z.enum([
  'page_unavailable',
  'bot_check',
  'no_price',
  'stock_unknown',
  'variant_missing',
  'product_changed',
  'currency_changed',
  'sign_in_required',
  'user_required',
  'no_model',
  'model_failed',
  'no_verdict',
  'internal_error',
]);

export const taskCheckSchema = z.object({
  id: z.string().max(100),
  taskId: z.string().max(100),
  /** When the check ran, which can be later than it was due. */
  ranAt: z.number().int().min(0).max(1e14),
  state: z.enum(['ok', 'condition_met', 'failed', 'skipped']),
  /** The result in the user's words, such as "Dropped to $39.00". */
  summary: z.string(),
  /** The page's words that support a model's verdict. */
  quote: z.string().optional(),
  failureKind: checkFailureKindSchema.optional(),
  tokenCount: z.number().int(),
  /** Millionths of a US dollar. Null when the model's price is unknown. */
  costMicros: z.number().int().nullable(),
});

export type TaskCheck = z.infer<typeof taskCheckSchema>;
export type CheckFailureKind = z.infer<typeof checkFailureKindSchema>;
export type ModelUsage = Pick<TaskCheck, 'tokenCount' | 'costMicros'>;

export const NO_USAGE: ModelUsage = { tokenCount: 0, costMicros: 0 };

export function addUsage(first: ModelUsage, second: ModelUsage): ModelUsage {
  return {
    tokenCount: first.tokenCount + second.tokenCount,
    costMicros:
      first.costMicros === null || second.costMicros === null
        ? null
        : first.costMicros + second.costMicros,
  };
}
