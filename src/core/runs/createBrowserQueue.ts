import { BehaviorSubject, map, type Observable } from 'rxjs';

/** Gives the browser to one run at a time, in order of arrival. */
export interface BrowserQueue {
  /** Adds the run unless it is queued already. Returns true when the run may use the browser. */
  enqueueRun(runId: string): boolean;
  dequeueRun(runId: string): void;
  observeIsFirst(runId: string): Observable<boolean>;
}

export function createBrowserQueue(): BrowserQueue {
  const runIds$ = new BehaviorSubject<string[]>([]);
  return {
    enqueueRun(runId) {
      if (!runIds$.value.includes(runId)) runIds$.next([...runIds$.value, runId]);
      return runIds$.value[0] === runId;
    },
    dequeueRun: (runId) => runIds$.next(runIds$.value.filter((id) => id !== runId)),
    observeIsFirst: (runId) => runIds$.pipe(map((runIds) => runIds[0] === runId)),
  };
}
