import { RunEndedError } from '../runs/RunEndedError';
import type { RunScope } from '../runs/RunScope';
import { transitionRun } from '../runs/transitionRun';
import { throwIfUnattended } from '../runs/userPrompts';
import { ActionRefusedError } from '../tools/ActionRefusedError';
import type { ToolResult } from '../tools/Tool';
import {
  APPROVAL_TIMEOUT_MS,
  type Approval,
  type ApprovalScreenshot,
  type ApprovalState,
} from './Approval';
import type { ApprovalAuthorization } from './Authorization';
import { transitionApproval } from './transitionApproval';

const DECISION_LABELS = {
  approved: 'You approved',
  declined: 'You declined',
  withdrawn: 'You asked for a change before',
  expired: 'Time ran out for',
};

/**
 * Calls `execute` at most once, and only under a live approval:
 *
 * 1. The approval is stored as `pending` in the write that makes the run wait.
 * 2. The user's decision is stored. Anything but `approved` throws.
 * 3. Expiry is checked again, because the run may have queued for the browser.
 * 4. `executing` is stored before the action and its outcome after. If the app dies in between,
 *    ending the run turns `executing` into `outcome_unknown`.
 */
export async function executeApprovedAction<Result extends ToolResult>(
  scope: RunScope,
  authorization: ApprovalAuthorization,
  execute: () => Promise<Result>,
): Promise<Result> {
  const approval = await waitForApproval(scope, authorization);
  await scope.controller.resumeRun();
  scope.controller.throwIfAborted();
  if (scope.clock.getNow() >= approval.expiresAt) {
    await storeApprovalState(scope, approval, 'expired');
    throw new RunEndedError({ kind: 'approval_expired' });
  }

  await storeApprovalState(scope, approval, 'executing');
  const result = await execute().catch(() => {
    throw new RunEndedError({ kind: 'outcome_unknown' });
  });
  const outcome = result.approvalOutcome ?? {
    kind: result.isError ? 'outcome_unknown' : 'executed',
  };
  const changes = 'confirmation' in outcome ? { confirmation: outcome.confirmation } : {};
  await storeApprovalState(scope, approval, outcome.kind, changes);
  if (outcome.kind === 'outcome_unknown') throw new RunEndedError({ kind: 'outcome_unknown' });
  return result;
}

async function waitForApproval(
  scope: RunScope,
  { approval: request, lateScreenshot$ }: ApprovalAuthorization,
): Promise<Approval> {
  const createdAt = scope.clock.getNow();
  const approval: Approval = {
    ...request,
    id: scope.cryptography.createUuid(),
    state: 'pending',
    createdAt,
    expiresAt: createdAt + APPROVAL_TIMEOUT_MS,
  };
  const prompt = { kind: 'approval', approvalId: approval.id } as const;
  throwIfUnattended(scope, prompt);
  const pendingAnswer = scope.controller.waitForUser(
    { ...prompt, expiresAt: approval.expiresAt },
    (run) =>
      transitionRun(
        { ...run, approvals: [...run.approvals, approval] },
        { kind: 'prompt', prompt },
      ),
  );
  const subscription = lateScreenshot$?.subscribe((screenshot) => {
    // The approval is complete without a screenshot.
    storeScreenshot(scope, approval, screenshot).catch(() => undefined);
  });
  const answer = await pendingAnswer.finally(() => subscription?.unsubscribe());

  const decision = answer?.decision ?? 'expired';
  await storeApprovalState(scope, approval, decision, { decidedAt: scope.clock.getNow() });
  await scope.auditLog.recordEvent({
    recipientKind: 'approval',
    recipient: approval.recipient,
    purpose: `${DECISION_LABELS[decision]} “${approval.actionLabel}”`,
    runId: scope.controller.runId,
    dataKinds: [],
  });
  if (!answer) throw new RunEndedError({ kind: 'approval_expired' });
  if (answer.decision === 'declined') throw new RunEndedError({ kind: 'declined' });
  if (answer.decision === 'withdrawn') {
    await scope.controller.resumeRun();
    throw new ActionRefusedError(`Not done. The user wants a change first: ${answer.note}`);
  }
  return approval;
}

async function storeApprovalState(
  { controller }: RunScope,
  { id }: Approval,
  state: ApprovalState,
  changes: Partial<Approval> = {},
): Promise<void> {
  await controller.updateRun((run) => ({
    ...run,
    approvals: run.approvals.map((approval) =>
      approval.id === id ? { ...transitionApproval(approval, state), ...changes } : approval,
    ),
  }));
}

async function storeScreenshot(
  { controller }: RunScope,
  { id }: Approval,
  screenshot: ApprovalScreenshot,
): Promise<void> {
  await controller.updateRun((run) => ({
    ...run,
    approvals: run.approvals.map((approval) =>
      approval.id === id ? { ...approval, ...screenshot } : approval,
    ),
  }));
}
