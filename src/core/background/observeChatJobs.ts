import { map, type Observable } from 'rxjs';
import type { Run } from '../runs/Run';
import type { RunService } from '../runs/RunService';

/** The active runs without scheduled checks, which report through their task. */
export function observeChatJobs(runs: RunService): Observable<Run[]> {
  return runs.observeActiveRuns().pipe(map((list) => list.filter(({ chatId }) => chatId !== '')));
}
