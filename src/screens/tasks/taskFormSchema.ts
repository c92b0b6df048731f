import { z } from 'zod';
import { checkUrl } from '../../core/browser/policy/checkUrl';
import { DEFAULT_SCHEDULE, scheduleSchema } from '../../core/tasks/Schedule';
import {
  findCondition,
  instructionSchema,
  MAX_TITLE_LENGTH,
  type Condition,
  type Task,
  type TaskInput,
} from '../../core/tasks/Task';

const fieldsSchema = z.object({
  title: z.string().trim().max(MAX_TITLE_LENGTH, `Use ${MAX_TITLE_LENGTH} characters or fewer`),
  instruction: instructionSchema,
  url: z.string().trim(),
  variant: z.string().trim(),
  hasPriceDrop: z.boolean(),
  hasPriceLimit: z.boolean(),
  limit: z.string().trim(),
  hasBackInStock: z.boolean(),
  hasDescription: z.boolean(),
  description: z
    .string()
    .trim()
    .pipe(instructionSchema.or(z.literal(''))),
  frequency: scheduleSchema.shape.frequency,
  weekday: scheduleSchema.shape.weekday,
  dayOfMonth: z.string(),
  time: scheduleSchema.shape.time,
  modelId: z.string().nullable(),
  isNotificationEnabled: z.boolean(),
});

export type TaskFormValues = z.input<typeof fieldsSchema>;

const DEFAULT_TITLE_WORD_COUNT = 6;

/** Returns null when the link is invalid. Without a link it uses the first one in the instruction. */
function getUrl({ url, instruction }: TaskFormValues): string | null {
  const text = url || /https?:\/\/\S*[^\s.,;!?)]/.exec(instruction)?.[0];
  if (!text || /\s/.test(text) || !text.includes('.')) return null;
  const check = checkUrl(text, [text]);
  return check.kind === 'allowed' ? check.url : null;
}

/** Refuses "1,299", which is 1299 in some locales and 1.299 in others. */
function getLimit({ limit }: TaskFormValues): string | null {
  const amount = limit.replace(/[\p{Sc}\s]/gu, '').replace(',', '.');
  return /^\d{1,12}(\.\d{1,2})?$/.test(amount) && Number(amount) > 0 ? amount : null;
}

function listConditions(values: TaskFormValues): Condition[] {
  const conditions: Condition[] = [];
  if (values.hasPriceDrop) conditions.push({ kind: 'price_drop' });
  if (values.hasPriceLimit) conditions.push({ kind: 'price_below', limit: getLimit(values) ?? '' });
  if (values.hasBackInStock) conditions.push({ kind: 'back_in_stock' });
  if (values.hasDescription)
    conditions.push({ kind: 'description', description: values.description || values.instruction });
  return conditions;
}

export function hasPriceCondition(values: Partial<TaskFormValues>): boolean {
  return Boolean(values.hasPriceDrop || values.hasPriceLimit || values.hasBackInStock);
}

function toTaskInput(values: TaskFormValues): TaskInput {
  const { instruction, frequency, weekday, time, modelId, isNotificationEnabled } = values;
  const dayOfMonth = scheduleSchema.shape.dayOfMonth.catch(1).parse(Number(values.dayOfMonth));
  return {
    title:
      values.title ||
      instruction
        .split(/\s+/)
        .slice(0, DEFAULT_TITLE_WORD_COUNT)
        .join(' ')
        .slice(0, MAX_TITLE_LENGTH),
    instruction,
    url: getUrl(values),
    variant: (hasPriceCondition(values) && values.variant) || null,
    conditions: listConditions(values),
    schedule: { frequency, weekday, dayOfMonth, time },
    modelId,
    isNotificationEnabled,
  };
}

export const taskFormSchema = fieldsSchema
  .superRefine((values, context) => {
    const addIssue = (name: keyof TaskFormValues, message: string): void =>
      context.addIssue({ code: 'custom', path: [name], message });
    if (!getUrl(values) && (values.url || hasPriceCondition(values))) {
      addIssue(
        'url',
        values.url ? 'Enter a link such as shop.com/shoes' : 'Add the product’s link',
      );
    }
    if (values.hasPriceLimit && !getLimit(values))
      addIssue('limit', 'Enter an amount such as 40 or 1299.50');
    if (listConditions(values).length === 0) addIssue('hasDescription', 'Choose at least one');
    const dayIssue = scheduleSchema.shape.dayOfMonth.safeParse(Number(values.dayOfMonth)).error
      ?.issues[0];
    if (values.frequency === 'monthly' && dayIssue) addIssue('dayOfMonth', dayIssue.message);
  })
  .transform(toTaskInput);

export function toTaskFormValues(task: Task | null): TaskFormValues {
  const conditions = task?.conditions ?? [{ kind: 'price_drop' }];
  const schedule = task?.schedule ?? DEFAULT_SCHEDULE;
  const limit = findCondition(conditions, 'price_below')?.limit ?? '';
  const description = findCondition(conditions, 'description')?.description ?? '';
  return {
    title: task?.title ?? '',
    instruction: task?.instruction ?? '',
    url: task?.url ?? '',
    variant: task?.variant ?? '',
    hasPriceDrop: findCondition(conditions, 'price_drop') !== undefined,
    hasPriceLimit: limit !== '',
    limit,
    hasBackInStock: findCondition(conditions, 'back_in_stock') !== undefined,
    hasDescription: description !== '',
    description: description === task?.instruction ? '' : description,
    ...schedule,
    dayOfMonth: String(schedule.dayOfMonth),
    modelId: task?.modelId ?? null,
    isNotificationEnabled: task?.isNotificationEnabled ?? true,
  };
}
