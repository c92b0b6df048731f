import { BehaviorSubject, type Observable } from 'rxjs';
import { createSerialQueue } from '../database/createSerialQueue';
import type { TaskCheck } from './TaskCheck';

type RunCheck = (signal: AbortSignal) => Promise<TaskCheck | null>;

export interface CheckQueue {
  readonly taskIds$: Observable<string[]>;
  /** Returns the task's pending check instead of adding a second one. */
  enqueueCheck(taskId: string, runCheck: RunCheck): Promise<TaskCheck | null>;
  /** Resolves when the check can no longer write. */
  cancelCheck(taskId: string): Promise<void>;
  cancelAllChecks(): Promise<void>;
}

/**
 * Runs one check at a time. The claim is held in memory, because foreground and background work
 * share one runtime, and a check that the system kills must stay due.
 */
export function createCheckQueue(): CheckQueue {
  const enqueue = createSerialQueue();
  const claims = new Map<
    string,
    { controller: AbortController; hasStarted: boolean; result: Promise<TaskCheck | null> }
  >();
  const taskIds$ = new BehaviorSubject<string[]>([]);

  function releaseClaim(taskId: string, controller: AbortController): void {
    if (claims.get(taskId)?.controller === controller) claims.delete(taskId);
    taskIds$.next([...claims.keys()]);
  }

  async function cancelCheck(taskId: string): Promise<void> {
    const claim = claims.get(taskId);
    if (!claim) return;
    claim.controller.abort();
    if (claim.hasStarted) await Promise.allSettled([claim.result]);
    releaseClaim(taskId, claim.controller);
  }

  return {
    taskIds$,
    cancelCheck,
    cancelAllChecks: async () => void (await Promise.all([...claims.keys()].map(cancelCheck))),
    enqueueCheck(taskId, runCheck) {
      const pendingClaim = claims.get(taskId);
      if (pendingClaim) return pendingClaim.result;
      const controller = new AbortController();
      const result: Promise<TaskCheck | null> = enqueue(async () => {
        claim.hasStarted = true;
        return controller.signal.aborted ? null : runCheck(controller.signal);
      }).finally(() => releaseClaim(taskId, controller));
      const claim = { controller, hasStarted: false, result };
      claims.set(taskId, claim);
      taskIds$.next([...claims.keys()]);
      return result;
    },
  };
}
