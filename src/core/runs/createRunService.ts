import { map, of, type Observable } from 'rxjs';
import type { Database } from '../database/Database';
import type { Biometrics, Connectivity } from '../device/DevicePlatform';
import type { ToolSource } from '../tools/Tool';
import type { UserAnswer } from './createAnswerChannel';
import { createRunLauncher } from './createRunLauncher';
import { createRunStarters } from './createRunStarters';
import { createRunStore, type RunStore } from './createRunStore';
import { recoverInterruptedRuns } from './endRun';
import { isRunActive, type Run } from './Run';
import type { RunDependencies } from './RunRequest';
import type { ApproveResult, RunService } from './RunService';

interface Dependencies extends Omit<RunDependencies, 'store'> {
  database: Database;
  biometrics: Biometrics;
  connectivity: Connectivity;
  toolSources: readonly ToolSource[];
}

function observeWhileLatest(store: RunStore, run: Run): Observable<Run | null> {
  return store
    .observeChatRuns(run.chatId)
    .pipe(map((chatRuns) => (chatRuns.at(-1)?.id === run.id ? run : null)));
}

/** Resolves once every run that an earlier process left active has a final state. */
export async function createRunService(options: Dependencies): Promise<RunService> {
  const store = createRunStore(options.database);
  const dependencies = { ...options, store };
  const interruptedRun = (await recoverInterruptedRuns(dependencies)).find(({ chatId }) => chatId);
  const launcher = createRunLauncher(dependencies);

  const submitAnswer = (runId: string, answer: UserAnswer): boolean =>
    launcher.activeRuns.get(runId)?.controller.submitAnswer(answer) ?? false;

  async function changeActiveRun(runId: string, changes: Partial<Run>): Promise<void> {
    const controller = launcher.activeRuns.get(runId)?.controller;
    await controller?.updateRun((run) => (isRunActive(run) ? { ...run, ...changes } : run));
  }

  async function stopRun(runId: string): Promise<void> {
    const activeRun = launcher.activeRuns.get(runId);
    activeRun?.controller.abortRun();
    await activeRun?.completion;
  }

  async function approveAction(runId: string, approvalId: string): Promise<ApproveResult> {
    const { approvals, page } = await store.getRun(runId);
    const approval = approvals.find(({ id }) => id === approvalId);
    if (approval?.state !== 'pending') return 'not_pending';
    // An offline click would use up the approval and leave its outcome unknown.
    if (page && !(await options.connectivity.isOnline())) return 'no_connection';
    const result = await options.biometrics.authenticate(`Approve on ${approval.recipient}`);
    if (result === 'unavailable') return 'no_passcode';
    if (result !== 'succeeded') return `biometrics_${result}`;
    const isAccepted = submitAnswer(runId, { kind: 'approval', approvalId, decision: 'approved' });
    return isAccepted ? 'approved' : 'not_pending';
  }

  return {
    ...createRunStarters({ ...dependencies, launcher }),
    observeRun: store.observeRun,
    observeChatRuns: store.observeChatRuns,
    observeActiveRuns: store.observeActiveRuns,
    observeInterruptedRun: () =>
      interruptedRun ? observeWhileLatest(store, interruptedRun) : of(null),
    observeSteps: store.observeSteps,
    observeStreamingReply: launcher.observeStreamingReply,
    stopRun,
    approveAction,
    async stopAllRuns() {
      await Promise.all([...launcher.activeRuns.keys()].map(stopRun));
    },
    pauseRun: (runId) => changeActiveRun(runId, { pendingInterruption: 'pause' }),
    async resumeRun(runId) {
      await changeActiveRun(runId, { pendingInterruption: null });
      submitAnswer(runId, { kind: 'resume' });
    },
    setForeground: (runId, isForeground) => changeActiveRun(runId, { isForeground }),
    async startManualControl(runId) {
      await changeActiveRun(runId, { pendingInterruption: 'manual_control' });
      submitAnswer(runId, { kind: 'resume' });
    },
    async endManualControl(runId) {
      submitAnswer(runId, { kind: 'manual_control' });
    },
    async answerConsent(runId, isGranted) {
      submitAnswer(runId, { kind: 'consent', isGranted });
    },
    async answerQuestion(runId, text) {
      submitAnswer(runId, { kind: 'question', text });
    },
    async declineAction(runId, approvalId) {
      submitAnswer(runId, { kind: 'approval', approvalId, decision: 'declined' });
    },
    async requestChange(runId, approvalId, note) {
      submitAnswer(runId, { kind: 'approval', approvalId, decision: 'withdrawn', note });
    },
  };
}
