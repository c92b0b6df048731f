import { BehaviorSubject, distinctUntilChanged, map, type Observable } from 'rxjs';
import { createBrowserQueue } from './createBrowserQueue';
import { createRunController, type RunController } from './createRunController';
import { executeRun } from './executeRun';
import type { Run } from './Run';
import type { RunDependencies, RunRequest } from './RunRequest';
import type { StreamingReply } from './RunService';

export interface ActiveRun {
  readonly chatId: string;
  readonly controller: RunController;
  /** Resolves with the run in its final state. */
  readonly completion: Promise<Run>;
}

/** Starts runs and tracks those that this process executes. */
export interface RunLauncher {
  readonly activeRuns: ReadonlyMap<string, ActiveRun>;
  startRun(request: RunRequest): Promise<ActiveRun>;
  observeStreamingReply(runId: string): Observable<StreamingReply | null>;
}

export function createRunLauncher(dependencies: RunDependencies): RunLauncher {
  const { store, clock } = dependencies;
  const browserQueue = createBrowserQueue();
  const activeRuns = new Map<string, ActiveRun>();
  const replies$ = new BehaviorSubject(new Map<string, StreamingReply>());

  function publishReply(runId: string, reply: StreamingReply | null): void {
    if (reply) replies$.value.set(runId, reply);
    else replies$.value.delete(runId);
    replies$.next(replies$.value);
  }

  return {
    activeRuns,
    async startRun(request) {
      const { runId, chatId } = request;
      const controller = createRunController({ runId, store, browserQueue, clock });
      await store.insertRun(createRun(request, clock.getNow()));
      const completion = executeRun(dependencies, request, controller, (reply) =>
        publishReply(runId, reply),
      ).finally(() => activeRuns.delete(runId));
      const activeRun = { chatId, controller, completion };
      activeRuns.set(runId, activeRun);
      return activeRun;
    },
    observeStreamingReply: (runId) =>
      replies$.pipe(
        map((replies) => replies.get(runId) ?? null),
        distinctUntilChanged(),
      ),
  };
}

function createRun({ runId, chatId, taskId, goal, model }: RunRequest, startedAt: number): Run {
  return {
    id: runId,
    chatId,
    ...(taskId && { taskId }),
    modelId: model.id,
    goal,
    state: 'running',
    prompt: null,
    approvals: [],
    pendingInterruption: null,
    pendingInstructions: [],
    isForeground: !taskId,
    page: null,
    stepCount: 0,
    activeMs: 0,
    tokenCount: 0,
    costMicros: 0,
    startedAt,
  };
}
