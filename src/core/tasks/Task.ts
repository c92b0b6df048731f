import { z } from 'zod';
import { scheduleSchema } from './Schedule';
import { taskCheckSchema } from './TaskCheck';

export const MAX_INSTRUCTION_LENGTH = 2000;
export const MAX_TITLE_LENGTH = 80;

export const instructionSchema = z
  .string()
  .trim()
  .min(1, 'Say what to check')
  .max(MAX_INSTRUCTION_LENGTH, 'Use 2,000 characters or fewer');

const conditionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('price_drop') }),
  /** `limit` is a decimal in the page's currency, which is unknown before the first check. */
  z.object({ kind: z.literal('price_below'), limit: z.string().regex(/^\d+(\.\d+)?$/) }),
  z.object({ kind: z.literal('back_in_stock') }),
  z.object({ kind: z.literal('description'), description: instructionSchema }),
]);

const followedPriceSchema = z.object({
  currency: z.string(),
  amountMinor: z.number().int(),
  /** The price before the latest change. */
  previousAmountMinor: z.number().int().nullable(),
  /** Oldest first. */
  history: z.array(z.object({ at: z.number().int(), amountMinor: z.number().int() })),
  /** Null when the page has never shown it. */
  isInStock: z.boolean().nullable(),
  productName: z.string(),
  selectedVariant: z.string(),
  /** The element that a model chose, when ranking was not conclusive. */
  locator: z.string().nullable(),
});

const taskFieldsSchema = z.object({
  title: z.string().trim().min(1).max(MAX_TITLE_LENGTH),
  instruction: instructionSchema,
  url: z.url({ protocol: /^https?$/ }).nullable(),
  /** The size or colour, as the page labels it. */
  variant: z.string().trim().min(1).nullable(),
  conditions: z.array(conditionSchema).min(1),
  schedule: scheduleSchema,
  /** Null selects the default model. */
  modelId: z.string().nullable(),
  isNotificationEnabled: z.boolean(),
});

export const taskInputSchema = taskFieldsSchema.refine(
  ({ url, conditions }) => url !== null || !conditions.some(isPriceCondition),
  { path: ['url'], message: 'A price or stock condition requires url' },
);

export const taskSchema = taskFieldsSchema.extend({
  id: z.string().max(100),
  isEnabled: z.boolean(),
  /** True while a restore has paused the task. It resumes once its provider's key works. */
  isAwaitingKey: z.boolean().optional(),
  nextRunAt: z.number().int(),
  /** The zone in which `nextRunAt` was computed. */
  timeZone: z.string(),
  followedPrice: followedPriceSchema.nullable(),
  /** The lowest price since it fell below the limit. Null while it is not below. */
  lowestAlertedMinor: z.number().int().nullable(),
  isDescriptionMet: z.boolean(),
  lastCheck: taskCheckSchema.nullable(),
  totalUsage: taskCheckSchema.pick({ tokenCount: true, costMicros: true }),
  createdAt: z.number().int().min(0).max(1e14),
});

export type Task = z.infer<typeof taskSchema>;
export type TaskInput = z.infer<typeof taskFieldsSchema>;
export type Condition = z.infer<typeof conditionSchema>;
export type FollowedPrice = z.infer<typeof followedPriceSchema>;

/** True for the conditions that code evaluates from a product page. */
export function isPriceCondition({ kind }: Condition): boolean {
  return kind !== 'description';
}

export function findCondition<Kind extends Condition['kind']>(
  conditions: readonly Condition[],
  kind: Kind,
): Extract<Condition, { kind: Kind }> | undefined {
  return conditions.find(
    (condition): condition is Extract<Condition, { kind: Kind }> => condition.kind === kind,
  );
}
