import type { Database } from '../../src/core/database/Database';
import type { Clock } from '../../src/core/device/Clock';
import { computeNextRunAt } from '../../src/core/tasks/computeNextRunAt';
import { describePriceEvaluation } from '../../src/core/tasks/describePriceEvaluation';
import { evaluatePriceSample } from '../../src/core/tasks/evaluatePriceSample';
import { DEFAULT_SCHEDULE } from '../../src/core/tasks/Schedule';
import type { Task } from '../../src/core/tasks/Task';
import { addUsage, NO_USAGE, type TaskCheck } from '../../src/core/tasks/TaskCheck';
import { TRAIL_RUNNERS_URL } from '../sites/shop/products';

/** The latest price of the trail runners, which the demo shop must also show. */
export const SAMPLE_PRICE_MINOR = 3900;
const DAY_MS = 86_400_000;
const MODEL_USAGE = { tokenCount: 4200, costMicros: 2100 };

interface SampleTask {
  fields: Partial<Task> & Pick<Task, 'id' | 'title' | 'instruction' | 'conditions' | 'schedule'>;
  intervalMs: number;
  /** Oldest first. A number is a price in cents. */
  results: (number | (Partial<TaskCheck> & Pick<TaskCheck, 'state' | 'summary'>))[];
}

const NOTHING_FREE = {
  state: 'ok',
  summary: 'Nothing free yet',
  quote: 'June 4–6: fully booked',
  ...MODEL_USAGE,
} as const;

const SAMPLE_TASKS: SampleTask[] = [
  {
    fields: {
      id: 'sample-trail-runners',
      title: 'Trail runners',
      instruction: 'Tell me when these shoes fall under $40 in size 9',
      url: TRAIL_RUNNERS_URL,
      variant: 'size 9',
      conditions: [{ kind: 'price_below', limit: '40' }],
      schedule: { ...DEFAULT_SCHEDULE, frequency: 'weekly' },
    },
    intervalMs: 7 * DAY_MS,
    results: [
      4900,
      4900,
      4700,
      4700,
      4800,
      4500,
      { state: 'skipped', summary: 'Skipped, no connection' },
      4500,
      SAMPLE_PRICE_MINOR,
    ],
  },
  {
    fields: {
      id: 'sample-campsite',
      title: 'Campsite dates',
      instruction: 'Tell me when the campsite has a free weekend',
      url: 'https://pinehollow.example/',
      conditions: [{ kind: 'description', description: 'a weekend is free' }],
      schedule: { ...DEFAULT_SCHEDULE, time: '18:00' },
    },
    intervalMs: DAY_MS,
    results: [NOTHING_FREE, NOTHING_FREE, NOTHING_FREE],
  },
  {
    fields: {
      id: 'sample-hiking-boots',
      title: 'Hiking boots',
      instruction: 'Tell me when the hiking boots get cheaper',
      url: 'https://ridgeline.example/products/hiking-boots',
      conditions: [{ kind: 'price_drop' }],
      schedule: { ...DEFAULT_SCHEDULE, time: '07:00' },
    },
    intervalMs: DAY_MS,
    results: [
      12500,
      12500,
      11900,
      11900,
      12900,
      { state: 'failed', summary: 'Couldn’t open the page', failureKind: 'page_unavailable' },
    ],
  },
  {
    fields: {
      id: 'sample-energy-tariff',
      title: 'Energy tariff',
      instruction: 'Tell me when my energy supplier changes its standard tariff',
      conditions: [{ kind: 'description', description: 'the standard tariff changes' }],
      schedule: { ...DEFAULT_SCHEDULE, frequency: 'monthly', dayOfMonth: 31 },
      isEnabled: false,
    },
    intervalMs: 30 * DAY_MS,
    results: [{ state: 'ok', summary: 'No change', ...MODEL_USAGE }],
  },
];

function createTask({ fields }: SampleTask, clock: Clock, createdAt: number): Task {
  const timeZone = clock.getTimeZone();
  return {
    url: null,
    variant: null,
    modelId: null,
    isEnabled: true,
    isNotificationEnabled: true,
    nextRunAt: computeNextRunAt(fields.schedule, clock.getNow(), timeZone),
    timeZone,
    followedPrice: null,
    lowestAlertedMinor: null,
    isDescriptionMet: false,
    lastCheck: null,
    totalUsage: NO_USAGE,
    createdAt,
    ...fields,
  };
}

/** Applies a price to `task` as a check does, and returns the check's result. */
function applyPrice(
  task: Task,
  amountMinor: number,
  ranAt: number,
): Pick<TaskCheck, 'state' | 'summary'> {
  const sample = {
    amountMinor,
    currency: 'USD',
    isInStock: true,
    productName: task.title,
    selectedVariant: task.variant ?? '',
    locator: null,
  };
  const evaluation = evaluatePriceSample(task, sample, ranAt);
  const { summary } = describePriceEvaluation(task.followedPrice, evaluation, 'en-US');
  const { metKinds, ...changes } = evaluation;
  Object.assign(task, changes);
  return { state: metKinds.length > 0 ? 'condition_met' : 'ok', summary };
}

/** Writes to the database, because no service creates past checks. */
export async function loadSampleTasks(database: Database, clock: Clock): Promise<void> {
  if (await database.tasks.findOne().exec()) return;
  for (const [taskIndex, sample] of SAMPLE_TASKS.entries()) {
    const task = createTask(sample, clock, clock.getNow() - DAY_MS + taskIndex);
    const checks = sample.results.map((result, index): TaskCheck => {
      const ranAt = task.nextRunAt - (sample.results.length - index) * sample.intervalMs;
      const fields = typeof result === 'number' ? applyPrice(task, result, ranAt) : result;
      return { id: `${task.id}-${index}`, taskId: task.id, ranAt, ...NO_USAGE, ...fields };
    });
    await database.task_checks.bulkInsert(checks);
    await database.tasks.insert({
      ...task,
      lastCheck: checks.at(-1) ?? null,
      totalUsage: checks.reduce(addUsage, NO_USAGE),
    });
  }
}
