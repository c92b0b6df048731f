import { match, P } from 'ts-pattern';
import { closeApproval } from '../approvals/transitionApproval';
import { isRunActive, type EndReason, type Run, type RunPrompt, type RunState } from './Run';

export type RunEvent =
  | { kind: 'enqueue' }
  | { kind: 'pause' }
  | { kind: 'prompt'; prompt: RunPrompt }
  | { kind: 'resume' }
  | { kind: 'end'; endReason: EndReason | undefined; endedAt: number };

/** Returns the run after `event`. Throws when the run's state does not accept the event. */
export function transitionRun(run: Run, event: RunEvent): Run {
  return match([run.state, event])
    .returnType<Run>()
    .with(['running', { kind: 'enqueue' }], () => ({ ...run, state: 'queued' }))
    .with(['running', { kind: 'pause' }], () => ({ ...run, state: 'paused' }))
    .with(['running', { kind: 'prompt' }], ([, { prompt }]) => ({
      ...run,
      state: getWaitingState(prompt),
      prompt,
    }))
    .with(
      [P.any, { kind: 'resume' }],
      () => isRunActive(run),
      () => ({ ...run, state: 'running', prompt: null }),
    )
    .with(
      [P.any, { kind: 'end' }],
      () => isRunActive(run),
      ([, { endReason, endedAt }]) => endRun(run, endReason, endedAt),
    )
    .otherwise(() => {
      throw new Error(`Run ${run.id} in state ${run.state} cannot accept event ${event.kind}`);
    });
}

function getWaitingState(prompt: RunPrompt): RunState {
  return match(prompt)
    .returnType<RunState>()
    .with({ kind: 'approval' }, () => 'awaiting_approval')
    .with({ kind: 'consent' }, () => 'awaiting_consent')
    .with({ kind: 'question' }, () => 'awaiting_user_input')
    .with({ manualControl: { reason: 'sign_in' } }, () => 'awaiting_signin')
    .with({ kind: 'manual_control' }, () => 'awaiting_manual_control')
    .exhaustive();
}

function endRun(run: Run, requestedReason: EndReason | undefined, endedAt: number): Run {
  const approvals = run.approvals.map(closeApproval);
  // An action that may have reached the site outranks every other reason, Stop included.
  const endReason: EndReason | undefined = approvals.some(
    ({ state }) => state === 'outcome_unknown',
  )
    ? { kind: 'outcome_unknown' }
    : requestedReason;
  return {
    ...run,
    ...(endReason && { endReason }),
    state: getFinalState(endReason),
    prompt: null,
    approvals,
    pendingInterruption: null,
    pendingInstructions: [],
    page: run.page && { ...run.page, sessionId: null },
    endedAt,
  };
}

function getFinalState(endReason: EndReason | undefined): RunState {
  return match(endReason?.kind)
    .returnType<RunState>()
    .with(undefined, () => 'succeeded')
    .with('stopped', 'declined', 'approval_expired', 'wait_timeout', () => 'cancelled')
    .otherwise(() => 'failed');
}
