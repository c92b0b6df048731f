import type { PageOpener } from '../browser/createPageOpener';
import { PageError } from '../browser/driver/PageError';
import type { DevicePlatform } from '../device/DevicePlatform';
import type { CheckContext } from './CheckContext';
import { CHECK_FAILURES, CheckError } from './CheckError';
import { describePriceEvaluation } from './describePriceEvaluation';
import { evaluatePriceSample } from './evaluatePriceSample';
import { judgeDescription } from './judgeDescription';
import { readPriceSample } from './readPriceSample';
import { findCondition, isPriceCondition, type Task } from './Task';
import type { CheckFailureKind, TaskCheck } from './TaskCheck';

export interface CheckOutcome {
  result: Pick<TaskCheck, 'state' | 'summary' | 'quote' | 'failureKind'>;
  /** The new baseline. A failed or skipped check leaves it alone. */
  changes?: Partial<Task>;
  /** The body of the notification. Present only when a condition is met. */
  alertMessage?: string;
}

export interface ReaderDependencies {
  platform: Pick<DevicePlatform, 'clock' | 'connectivity' | 'locale'>;
  pageOpener: PageOpener;
}

const SKIPPED: CheckOutcome = { result: { state: 'skipped', summary: 'Skipped, no connection' } };

async function checkPrice(
  { platform, pageOpener }: ReaderDependencies,
  context: CheckContext,
  url: string,
): Promise<CheckOutcome> {
  const sample = await readPriceSample(context, pageOpener, url);
  const evaluation = evaluatePriceSample(context.task, sample, platform.clock.getNow());
  const { summary, message } = describePriceEvaluation(
    context.task.followedPrice,
    evaluation,
    platform.locale.languageTag,
  );
  const { metKinds, ...changes } = evaluation;
  if (metKinds.length === 0) return { result: { state: 'ok', summary }, changes };
  return { result: { state: 'condition_met', summary }, changes, alertMessage: message };
}

async function checkDescription(context: CheckContext, description: string): Promise<CheckOutcome> {
  const { isMet, summary, quote } = await judgeDescription(context, description);
  const changes = { isDescriptionMet: isMet };
  if (!isMet || context.task.isDescriptionMet)
    return { result: { state: 'ok', summary, quote }, changes };
  return {
    result: { state: 'condition_met', summary, quote },
    changes,
    alertMessage: `${summary}: “${quote}”`,
  };
}

function getFailureKind(error: unknown): CheckFailureKind {
  if (error instanceof CheckError) return error.kind;
  if (error instanceof PageError) return 'page_unavailable';
  console.error(error);
  return 'internal_error';
}

/** An alert outranks a failure of the other reader, and a failure outranks a quiet result. */
function mergeOutcomes(first: CheckOutcome, second: CheckOutcome): CheckOutcome {
  const states: TaskCheck['state'][] = ['condition_met', 'skipped', 'failed', 'ok'];
  const isSecondLeading = states.indexOf(second.result.state) < states.indexOf(first.result.state);
  const alertMessage = [first.alertMessage, second.alertMessage].filter(Boolean).join('\n');
  return {
    result: (isSecondLeading ? second : first).result,
    changes: { ...first.changes, ...second.changes },
    ...(alertMessage && { alertMessage }),
  };
}

/** Reads and evaluates the task's conditions. It stores nothing and never rejects. */
export async function performCheck(
  dependencies: ReaderDependencies,
  context: CheckContext,
): Promise<CheckOutcome> {
  const { connectivity } = dependencies.platform;
  if (!(await connectivity.isOnline())) return SKIPPED;

  async function handleFailure(error: unknown): Promise<CheckOutcome> {
    if (context.signal.aborted || !(await connectivity.isOnline())) return SKIPPED;
    const failureKind = getFailureKind(error);
    return {
      result: { state: 'failed', failureKind, summary: CHECK_FAILURES[failureKind].summary },
    };
  }

  const { url, conditions } = context.task;
  const description = findCondition(conditions, 'description')?.description;
  const outcomes: CheckOutcome[] = [];
  if (url && conditions.some(isPriceCondition))
    outcomes.push(await checkPrice(dependencies, context, url).catch(handleFailure));
  if (description) outcomes.push(await checkDescription(context, description).catch(handleFailure));
  return outcomes.reduce(mergeOutcomes);
}
