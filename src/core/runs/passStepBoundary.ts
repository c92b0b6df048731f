import { RunEndedError } from './RunEndedError';
import type { RunScope } from './RunScope';
import { transitionRun } from './transitionRun';
import { requestManualControl } from './userPrompts';

export const MAX_STEP_COUNT = 60;
export const MAX_ACTIVE_MS = 15 * 60_000;

export const TAKEOVER_NOTICE =
  'The user operated the page and has handed it back. Read the page again before you act.';

/**
 * Applies Stop, the run's limits, Pause and Take over before a model request or an action.
 * Returns true when the user operated the page in the meantime.
 */
export async function passStepBoundary(scope: RunScope): Promise<boolean> {
  const { controller } = scope;
  controller.throwIfAborted();
  const { stepCount, pendingInterruption, page } = await controller.getRun();
  if (stepCount >= MAX_STEP_COUNT || controller.getActiveMs() >= MAX_ACTIVE_MS) {
    throw new RunEndedError({ kind: 'step_limit' });
  }
  if (pendingInterruption === 'pause') {
    await controller.waitForUser({ kind: 'resume', expiresAt: null }, (run) =>
      transitionRun({ ...run, pendingInterruption: null }, { kind: 'pause' }),
    );
    await controller.resumeRun();
    // Take over ends a pause, so the interruption is read again.
    return passStepBoundary(scope);
  }
  if (pendingInterruption === 'manual_control' && page) {
    await controller.updateRun((run) => ({ ...run, pendingInterruption: null }));
    const host = new URL(page.url).hostname;
    await requestManualControl(scope, { reason: 'user_request', host });
    return true;
  }
  return false;
}
