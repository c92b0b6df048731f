import type { Authorization } from '../approvals/Authorization';
import { executeApprovedAction } from '../approvals/executeApprovedAction';
import { passStepBoundary, TAKEOVER_NOTICE } from '../runs/passStepBoundary';
import { RunEndedError } from '../runs/RunEndedError';
import type { RunScope } from '../runs/RunScope';
import type { RunStep, StepDescription } from '../runs/RunStep';
import { requestConsent, requestManualControl } from '../runs/userPrompts';
import { ActionRefusedError } from './ActionRefusedError';
import type { ToolAction, ToolResult } from './Tool';

/** Authorizes, executes and logs one action. Only `executeToolCall` calls this. */
export async function executeAction<Result extends ToolResult>(
  scope: RunScope,
  action: ToolAction<Result>,
): Promise<Result> {
  // The action was classified before the user operated the page, so it is no longer valid.
  if (await passStepBoundary(scope)) throw new ActionRefusedError(`Not done. ${TAKEOVER_NOTICE}`);
  const step = await startStep(scope, action.step);
  let result: Result;
  try {
    result = await authorizeAndExecute(scope, action.authorizations, action.execute);
  } catch (error) {
    await scope.store.saveStep({ ...step, status: isUserRefusal(error) ? 'declined' : 'failed' });
    throw error;
  }
  await scope.store.saveStep({
    ...step,
    ...(result.summary && { result: result.summary }),
    status: result.isError ? 'failed' : 'succeeded',
  });
  return result;
}

async function authorizeAndExecute<Result extends ToolResult>(
  scope: RunScope,
  [authorization, ...remainingAuthorizations]: readonly Authorization[],
  execute: () => Promise<Result>,
): Promise<Result> {
  scope.controller.throwIfAborted();
  if (!authorization) return execute();
  const executeRemaining = (): Promise<Result> =>
    authorizeAndExecute(scope, remainingAuthorizations, execute);

  switch (authorization.decision) {
    case 'allow':
      return executeRemaining();
    case 'require_consent':
      if (!(await requestConsent(scope, authorization.consent))) {
        throw new ActionRefusedError(
          `Not done. The user said no to "${authorization.consent.title}" Do not ask again.`,
        );
      }
      await authorization.onGranted?.();
      return executeRemaining();
    case 'require_manual_control':
      await requestManualControl(scope, authorization.manualControl);
      return executeRemaining();
    case 'require_approval':
      // An approval covers the moment of execution, so every other prompt comes before it.
      return authorizeAndExecute(scope, remainingAuthorizations, () =>
        executeApprovedAction(scope, authorization, execute),
      );
  }
}

async function startStep(scope: RunScope, description: StepDescription): Promise<RunStep> {
  const run = await scope.controller.updateRun((run) => ({ ...run, stepCount: run.stepCount + 1 }));
  const step: RunStep = {
    ...description,
    id: scope.cryptography.createUuid(),
    runId: run.id,
    index: run.stepCount - 1,
    status: 'running',
    createdAt: scope.clock.getNow(),
  };
  await scope.store.saveStep(step);
  return step;
}

function isUserRefusal(error: unknown): boolean {
  return (
    error instanceof ActionRefusedError ||
    (error instanceof RunEndedError && error.endReason.kind === 'declined')
  );
}
