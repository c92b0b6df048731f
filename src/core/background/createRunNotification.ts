import { match } from 'ts-pattern';
import type { LocalNotification } from '../notifications/NotificationCenter';
import { isRunActive, type Run, type RunPrompt } from '../runs/Run';
import { getRunTarget } from './getRunTarget';

type NotificationText = [title: string, body: string];

export function getRunNotificationId(runId: string): string {
  return `run-${runId}`;
}

function describePrompt(prompt: RunPrompt): NotificationText {
  return match(prompt)
    .returnType<NotificationText>()
    .with({ kind: 'approval' }, () => ['Your approval is needed', 'Tap to review the last step.'])
    .with({ kind: 'consent' }, () => ['Your OK is needed', 'Tap to see what it is for.'])
    .with({ kind: 'question' }, () => ['The assistant has a question', 'Tap to answer.'])
    .with({ kind: 'manual_control', manualControl: { reason: 'sign_in' } }, () => [
      'Sign in to continue',
      'A site needs you to sign in yourself.',
    ])
    .with({ kind: 'manual_control' }, () => ['A page needs you', 'Tap to finish this step.'])
    .exhaustive();
}

function describeEnd({ state, endReason, stepCount }: Run): NotificationText | null {
  if (state === 'succeeded') {
    return [stepCount > 0 ? 'Your job is done' : 'Your reply is ready', 'Tap to see it.'];
  }
  return match(endReason?.kind)
    .returnType<NotificationText | null>()
    .with('stopped', 'declined', () => null)
    .with('outcome_unknown', () => ['Check your job', 'Its last step may have gone through.'])
    .with('approval_expired', () => [
      'The approval ran out of time',
      'Tap to pick the job up again.',
    ])
    .otherwise(() => ['Your job didn’t finish', 'Tap to see why.']);
}

function describeRun(run: Run, isPausedByApp: boolean): NotificationText | null {
  if (!isRunActive(run)) return describeEnd(run);
  if (run.prompt) return describePrompt(run.prompt);
  // The system can suspend a job before its step ends, while a plain reply usually completes.
  const isPauseCertain = run.state === 'paused' || run.stepCount > 0;
  return isPausedByApp && isPauseCertain
    ? ['Your job is paused', 'Open the app and it carries on.']
    : null;
}

/**
 * The text is fixed, because it appears on the lock screen and a goal or a prompt can hold an
 * amount or a recipient. Returns null when there is nothing to report.
 */
export function createRunNotification(run: Run, isPausedByApp: boolean): LocalNotification | null {
  const text = describeRun(run, isPausedByApp);
  if (!text) return null;
  const [title, body] = text;
  const id = getRunNotificationId(run.id);
  return { id, channel: 'run_updates', title, body, target: getRunTarget(run) };
}
