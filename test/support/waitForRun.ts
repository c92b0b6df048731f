import { filter, firstValueFrom } from 'rxjs';
import { isRunActive, type Run, type RunState } from '../../src/core/runs/Run';
import type { RunService } from '../../src/core/runs/RunService';

/** Resolves with the run once it is in `state`. Rejects when it ends in another state. */
export async function waitForRunState(
  runs: RunService,
  runId: string,
  state: RunState,
): Promise<Run> {
  const run = await waitForRun(runs, runId, (run) => run.state === state || !isRunActive(run));
  if (run.state !== state) {
    throw new Error(`Expected state ${state}, got ${run.state}: ${JSON.stringify(run.endReason)}`);
  }
  return run;
}

export function waitForRun(
  runs: RunService,
  runId: string,
  isMatch: (run: Run) => boolean,
): Promise<Run> {
  return firstValueFrom(
    runs.observeRun(runId).pipe(filter((run): run is Run => run !== null && isMatch(run))),
  );
}
