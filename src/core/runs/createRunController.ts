import { filter, firstValueFrom, fromEvent, takeUntil } from 'rxjs';
import type { Clock } from '../device/Clock';
import {
  createAnswerChannel,
  type AnswerOfKind,
  type ExpectedAnswer,
  type UserAnswer,
} from './createAnswerChannel';
import type { BrowserQueue } from './createBrowserQueue';
import type { RunStore } from './createRunStore';
import { createStopwatch } from './createStopwatch';
import type { Run } from './Run';
import { RunEndedError } from './RunEndedError';
import { transitionRun } from './transitionRun';

/** The in-memory side of one active run: cancellation, waiting and active time. */
export interface RunController {
  readonly runId: string;
  readonly signal: AbortSignal;
  readonly manualControlListeners: ((isUserInControl: boolean) => Promise<void>)[];
  readonly cleanups: (() => Promise<void>)[];
  getRun(): Promise<Run>;
  /** Every write also stores the current active time. */
  updateRun(update: (run: Run) => Run): Promise<Run>;
  getActiveMs(): number;
  abortRun(): void;
  throwIfAborted(): void;
  /**
   * Stores `enterWait(run)` and resolves with the user's answer, or null on timeout. The wait
   * counts against no limit and frees the browser. Call `resumeRun` to continue afterwards.
   */
  waitForUser<Kind extends UserAnswer['kind']>(
    expected: ExpectedAnswer<Kind>,
    enterWait: (run: Run) => Run,
  ): Promise<AnswerOfKind<Kind> | null>;
  submitAnswer(answer: UserAnswer): boolean;
  /** Stores `running`, and queues for the browser again if the run uses it. */
  resumeRun(): Promise<void>;
  acquireBrowser(): Promise<void>;
}

interface Dependencies {
  runId: string;
  store: RunStore;
  browserQueue: BrowserQueue;
  clock: Clock;
}

export function createRunController({
  runId,
  store,
  browserQueue,
  clock,
}: Dependencies): RunController {
  const abortController = new AbortController();
  const { signal } = abortController;
  const answers = createAnswerChannel(clock, signal);
  const stopwatch = createStopwatch(clock);
  let isBrowserUsed = false;

  function updateRun(update: (run: Run) => Run): Promise<Run> {
    const activeMs = Math.round(stopwatch.getElapsedMs());
    return store.updateRun(runId, (run) => update({ ...run, activeMs }));
  }

  function throwIfAborted(): void {
    if (signal.aborted) throw new RunEndedError({ kind: 'stopped' });
  }

  async function resumeRun(): Promise<void> {
    stopwatch.startTiming();
    await updateRun((run) => transitionRun(run, { kind: 'resume' }));
    if (isBrowserUsed) await acquireBrowser();
  }

  async function acquireBrowser(): Promise<void> {
    isBrowserUsed = true;
    if (browserQueue.enqueueRun(runId)) return;
    stopwatch.stopTiming();
    await updateRun((run) => transitionRun(run, { kind: 'enqueue' }));
    throwIfAborted();
    const isFirst$ = browserQueue.observeIsFirst(runId).pipe(filter(Boolean));
    await firstValueFrom(isFirst$.pipe(takeUntil(fromEvent(signal, 'abort'))), {
      defaultValue: false,
    });
    throwIfAborted();
    await resumeRun();
  }

  return {
    runId,
    signal,
    manualControlListeners: [],
    cleanups: [async () => browserQueue.dequeueRun(runId)],
    getRun: () => store.getRun(runId),
    updateRun,
    getActiveMs: stopwatch.getElapsedMs,
    abortRun: () => abortController.abort(),
    throwIfAborted,
    submitAnswer: answers.submitAnswer,
    resumeRun,
    acquireBrowser,
    async waitForUser(expected, enterWait) {
      // The channel listens before the prompt is stored, so that no answer can arrive too early.
      const pendingAnswer = answers.waitForAnswer(expected);
      stopwatch.stopTiming();
      await updateRun(enterWait);
      browserQueue.dequeueRun(runId);
      const answer = await pendingAnswer;
      throwIfAborted();
      return answer;
    },
  };
}
