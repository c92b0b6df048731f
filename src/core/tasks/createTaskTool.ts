import { z } from 'zod';
import type { ConsentRequest } from '../approvals/Authorization';
import { checkUrl } from '../browser/policy/checkUrl';
import type { DeviceLocale } from '../device/DevicePlatform';
import type { MultiActionTool } from '../tools/Tool';
import { describeConditions, describeSchedule } from './describeTask';
import { DEFAULT_SCHEDULE } from './Schedule';
import { taskInputSchema, type Condition, type TaskInput } from './Task';
import type { TaskService } from './TaskService';

// The declaration is sent with every request, so `taskInputSchema` checks the bounds instead.
const toolInputSchema = z.object({
  title: z.string(),
  instruction: z.string(),
  url: z.string().optional(),
  variant: z.string().optional().describe('Size or colour label'),
  anyDrop: z.boolean().optional(),
  below: z.number().optional(),
  restock: z.boolean().optional(),
  other: z.string().optional().describe('Non-price condition'),
  weekday: z.number().optional().describe('1=Mon'),
  dayOfMonth: z.number().optional(),
  time: z.string().optional().describe('HH:mm'),
});

type ToolInput = z.infer<typeof toolInputSchema>;

function toTaskInput(input: ToolInput, url: string | null, modelId: string): TaskInput {
  const conditions: Condition[] = [];
  if (input.anyDrop) conditions.push({ kind: 'price_drop' });
  if (input.below) conditions.push({ kind: 'price_below', limit: String(input.below) });
  if (input.restock) conditions.push({ kind: 'back_in_stock' });
  if (input.other) conditions.push({ kind: 'description', description: input.other });
  const schedule = {
    ...DEFAULT_SCHEDULE,
    time: input.time?.padStart(5, '0') ?? DEFAULT_SCHEDULE.time,
  };
  if (input.weekday) Object.assign(schedule, { frequency: 'weekly', weekday: input.weekday });
  if (input.dayOfMonth)
    Object.assign(schedule, { frequency: 'monthly', dayOfMonth: input.dayOfMonth });
  const { title, instruction } = input;
  return {
    title,
    instruction,
    url,
    variant: input.variant || null,
    conditions,
    schedule,
    modelId,
    isNotificationEnabled: true,
  };
}

/** Shows everything that later checks will send or act on. */
function createConsent(input: TaskInput, locale: string): ConsentRequest {
  const usesModel = input.conditions.some(({ kind }) => kind === 'description');
  const details = [
    { label: 'Watch', value: [input.title, input.variant].filter(Boolean).join(', ') },
    { label: 'Page', value: input.url?.replace(/^https:\/\/(www\.)?|\/$/g, '') ?? '' },
    { label: 'Instruction', value: usesModel ? input.instruction : '' },
    { label: 'Tell me when', value: describeConditions(input.conditions, undefined, locale) },
    { label: 'Checks', value: describeSchedule(input.schedule, locale) },
  ];
  return {
    title: 'Set up this check?',
    description: `It only reads pages and never buys. ${usesModel ? 'Each check uses your model.' : 'Price checks normally cost nothing.'}`,
    details: details.filter(({ value }) => value),
    confirmLabel: 'Start checking',
  };
}

export function createTaskTool({
  tasks,
  locale,
}: {
  tasks: TaskService;
  locale: DeviceLocale;
}): MultiActionTool<ToolInput> {
  return {
    name: 'create_task',
    description:
      'Schedule a recurring check that notifies when a condition occurs. Daily unless a day is given. Price and stock need the product url.',
    inputSchema: toolInputSchema,
    sideEffectLevel: 'local_write',
    async executeActions(toolInput, context, executeAction) {
      const { userTexts } = await context.getConversationFacts();
      const urlCheck = toolInput.url ? checkUrl(toolInput.url, userTexts) : null;
      if (urlCheck?.kind === 'refused')
        return { text: 'url must be a public web address.', isError: true };
      const parsed = taskInputSchema.safeParse(
        toTaskInput(toolInput, urlCheck?.url ?? null, context.model.id),
      );
      if (!parsed.success) return { text: z.prettifyError(parsed.error), isError: true };

      return executeAction({
        step: { action: 'tool', title: 'Set up a check', activeTitle: 'Setting up a check' },
        authorizations: [
          { decision: 'require_consent', consent: createConsent(parsed.data, locale.languageTag) },
        ],
        async execute() {
          const task = await tasks.createTask(parsed.data);
          // The first check is not awaited, because it may wait for this run's browser.
          return {
            text: 'Created. The first check is running, and the user sees its result on a card.',
            card: { kind: 'task', recordId: task.id },
          };
        },
      });
    },
  };
}
