import { match } from 'ts-pattern';
import type { ManualControlRequest } from '../../core/approvals/Authorization';
import type { EndReason, Run, RunState } from '../../core/runs/Run';
import type { Protection } from '../../core/sites/SiteSession';
import type { Tone } from '../../ui/theme';
import { describeStorageFault } from '../services/describeStorageFault';

export interface Explanation {
  title: string;
  description: string;
}

const STATUSES: Record<RunState, { label: string; tone: Tone }> = {
  queued: { label: 'In line', tone: 'info' },
  running: { label: 'Working', tone: 'accent' },
  paused: { label: 'Paused', tone: 'neutral' },
  awaiting_signin: { label: 'Needs you', tone: 'warning' },
  awaiting_approval: { label: 'Needs you', tone: 'warning' },
  awaiting_consent: { label: 'Needs you', tone: 'warning' },
  awaiting_user_input: { label: 'Needs you', tone: 'warning' },
  awaiting_manual_control: { label: 'Needs you', tone: 'warning' },
  succeeded: { label: 'Done', tone: 'accent' },
  failed: { label: 'Not finished', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

const PROTECTION_CAUSES: Record<Protection, string> = {
  bank: 'This is a bank site.',
  government: 'This is a government site.',
  marked: 'You marked this site as protected.',
};

const JOB_TITLES: [RegExp, string][] = [
  [/\b(book|reserve)\b.*\btable\b/is, 'Booking a table'],
  [/^\W*(please )?(book|reserve)\b/i, 'Making a booking'],
  [/^\W*(please )?(buy|order|purchase)\b/i, 'Making a purchase'],
  [/^\W*(please )?cancel\b/i, 'Making a cancellation'],
  [/^\W*(please )?compare\b/i, 'Comparing options'],
  [/^\W*(please )?(find|search|look|check|show)\b/i, 'Looking it up'],
];

/** Names the job from the verb of the request, which costs no model call. */
export function describeJob({ goal }: Run): string {
  return JOB_TITLES.find(([pattern]) => pattern.test(goal))?.[1] ?? 'Working on the web';
}

export function describeRunStatus(run: Run): { label: string; tone: Tone } {
  if (run.state === 'running' && run.pendingInterruption) {
    return { label: 'Pausing', tone: 'neutral' };
  }
  if (run.endReason?.kind === 'outcome_unknown') return { label: 'Check', tone: 'warning' };
  return STATUSES[run.state];
}

export function getRunHost({ page }: Run): string | null {
  return page ? new URL(page.url).hostname.replace(/^www\./, '') : null;
}

/** Returns null for a model failure, which the chat explains above the composer. */
export function describeRunEnd(run: Run, endReason: EndReason): Explanation | null {
  const earlierSteps = describeEarlierSteps(run);
  const recipient = run.approvals.at(-1)?.recipient ?? 'the site';
  const explanation = match(endReason)
    .returnType<[string, string] | null>()
    .with({ kind: 'model_failure' }, () => null)
    .with({ kind: 'declined' }, () => ['You declined', earlierSteps])
    .with({ kind: 'approval_expired' }, () => ['The approval ran out of time', earlierSteps])
    .with({ kind: 'wait_timeout' }, () => ['Stopped after waiting 30 minutes', earlierSteps])
    .with({ kind: 'stopped' }, () => ['You stopped this', run.page ? earlierSteps : ''])
    .with({ kind: 'interrupted' }, () => ['The app closed before this finished', earlierSteps])
    .with({ kind: 'outcome_unknown' }, () => [
      'This may or may not have gone through',
      `No confirmation came back. Check ${recipient} or your email before you try again.`,
    ])
    .with({ kind: 'step_limit' }, () => [
      'Step limit reached',
      'A job stops after 60 steps or 15 minutes, to protect your bill.',
    ])
    .with({ kind: 'no_progress' }, () => [
      'The assistant got stuck',
      'The steps above stopped making a difference. Tell it what to try instead.',
    ])
    .with({ kind: 'reply_cut_off' }, () => [
      'The reply was cut off',
      'The model stopped before it finished.',
    ])
    .with({ kind: 'reply_refused' }, () => [
      'The model wouldn’t answer',
      'Reword the request or choose another model.',
    ])
    .with({ kind: 'user_required' }, () => [
      'This check needs you',
      'Scheduled checks only read pages, so it stopped here.',
    ])
    .with({ kind: 'internal_error' }, ({ errorMessage }) => [
      'Something went wrong',
      describeStorageFault(errorMessage) ?? errorMessage,
    ])
    .exhaustive();
  return explanation && { title: explanation[0], description: explanation[1] };
}

function describeEarlierSteps({ approvals }: Run): string {
  const executedLabels = approvals
    .filter(({ state }) => state === 'executed')
    .map(({ actionLabel }) => `“${actionLabel}”`);
  return executedLabels.length > 0
    ? `${executedLabels.join(' and ')} was already approved and sent. Check the site before you repeat it.`
    : 'Nothing was paid, booked or sent. Only the ticked steps happened.';
}

export function canContinueRun({ endReason }: Run): boolean {
  return match(endReason?.kind)
    .with('step_limit', 'interrupted', 'wait_timeout', 'approval_expired', () => true)
    .with('reply_cut_off', 'internal_error', () => true)
    .otherwise(() => false);
}

export function describeManualControl({
  reason,
  protection,
  hasUnsupportedSignIn,
}: ManualControlRequest): Explanation & { actionLabel: string } {
  const [title, actionLabel, cause] = match(reason)
    .returnType<[string, string, string]>()
    .with('sign_in', () => [
      'Sign in yourself',
      'Sign in',
      protection ? PROTECTION_CAUSES[protection] : 'This site stays signed in afterwards.',
    ])
    .with('payment_details', () => [
      'Enter your payment details',
      'Enter details',
      'Card and bank details are yours to type.',
    ])
    .with('one_time_code', () => [
      'Enter the code yourself',
      'Enter code',
      'The page stays open if you visit another app.',
    ])
    .with('captcha', () => ['Show that you’re human', 'Open page', 'This site wants a person.'])
    .with('user_request', () => ['You’re in control', 'Open page', 'Use the page as you like.'])
    .exhaustive();
  const description = [
    cause,
    'The assistant can’t see or type anything until you tap Done.',
    ...(hasUnsupportedSignIn
      ? ['Google sign-in and passkeys don’t work here, so use a password or an emailed code.']
      : []),
  ].join(' ');
  return { title, actionLabel, description };
}
