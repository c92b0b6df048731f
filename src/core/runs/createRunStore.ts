import { map, type Observable } from 'rxjs';
import type { Database } from '../database/Database';
import { toRecord } from '../database/toRecord';
import { ACTIVE_RUN_STATES, type Run } from './Run';
import type { RunStep } from './RunStep';

export interface RunStore {
  insertRun(run: Run): Promise<void>;
  getRun(runId: string): Promise<Run>;
  /** Applies `update` to the latest stored run in one write. */
  updateRun(runId: string, update: (run: Run) => Run): Promise<Run>;
  listActiveRuns(): Promise<Run[]>;
  saveStep(step: RunStep): Promise<void>;
  listSteps(runId: string): Promise<RunStep[]>;
  observeRun(runId: string): Observable<Run | null>;
  observeChatRuns(chatId: string): Observable<Run[]>;
  observeActiveRuns(): Observable<Run[]>;
  observeSteps(runId: string): Observable<RunStep[]>;
}

export function createRunStore({ runs, run_steps: steps }: Database): RunStore {
  const queryActiveRuns = (): ReturnType<typeof runs.find> =>
    runs.find({ selector: { state: { $in: ACTIVE_RUN_STATES } }, sort: [{ startedAt: 'asc' }] });
  const querySteps = (runId: string): ReturnType<typeof steps.find> =>
    steps.find({ selector: { runId }, sort: [{ runId: 'asc' }, { index: 'asc' }] });

  return {
    async insertRun(run) {
      await runs.insert(run);
    },
    getRun: async (runId) => toRecord(await runs.findOne(runId).exec(true)),
    async updateRun(runId, update) {
      const document = await runs.findOne(runId).exec(true);
      return toRecord(await document.incrementalModify(update));
    },
    listActiveRuns: async () => (await queryActiveRuns().exec()).map(toRecord),
    async saveStep(step) {
      await steps.upsert(step);
    },
    listSteps: async (runId) => (await querySteps(runId).exec()).map(toRecord),
    observeRun: (runId) => runs.findOne(runId).$.pipe(map((run) => run && toRecord(run))),
    observeChatRuns: (chatId) =>
      runs
        .find({ selector: { chatId }, sort: [{ chatId: 'asc' }, { startedAt: 'asc' }] })
        .$.pipe(map((documents) => documents.map(toRecord))),
    observeActiveRuns: () => queryActiveRuns().$.pipe(map((documents) => documents.map(toRecord))),
    observeSteps: (runId) => querySteps(runId).$.pipe(map((documents) => documents.map(toRecord))),
  };
}
