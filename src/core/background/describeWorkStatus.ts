import { MAX_STEP_COUNT } from '../runs/passStepBoundary';
import type { Run } from '../runs/Run';
import type { WorkStatus } from './BackgroundExecution';

export function isRunWorking({ state }: Run): boolean {
  return state === 'running' || state === 'queued';
}

/** Holds no text from the user, a page or the model. Returns null when `activeRuns` is empty. */
export function describeWorkStatus(activeRuns: Run[]): WorkStatus | null {
  if (activeRuns.length === 0) return null;
  const workingRuns = activeRuns.filter(isRunWorking);
  const stepCount = Math.max(0, ...workingRuns.map((run) => run.stepCount));
  const progress = { stepCount, maxStepCount: MAX_STEP_COUNT, isWaiting: workingRuns.length === 0 };
  if (progress.isWaiting) {
    return { ...progress, title: 'Waiting for you', subtitle: 'Open the app to continue' };
  }
  return {
    ...progress,
    title:
      workingRuns.length === 1 ? 'Working on your job' : `Working on ${workingRuns.length} jobs`,
    subtitle: stepCount === 0 ? 'Getting started' : `Step ${stepCount}`,
  };
}
