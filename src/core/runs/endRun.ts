import type { Draft } from '../chats/Chat';
import type { ChatService } from '../chats/ChatService';
import type { Clock } from '../device/Clock';
import type { Cryptography } from '../device/DevicePlatform';
import type { RunStore } from './createRunStore';
import type { EndReason, Run } from './Run';
import { transitionRun } from './transitionRun';
import { createUnfinishedResult, describeUnfinishedCall } from './unfinishedCalls';

interface Dependencies {
  store: RunStore;
  chats: ChatService;
  clock: Clock;
  cryptography: Cryptography;
}

/** Stores the run's final state. Instructions that the model never received return to the draft. */
export async function endRun(
  { store, chats, clock }: Dependencies,
  runId: string,
  endReason: EndReason | undefined,
): Promise<Run> {
  let unsentInstructions: Draft[] = [];
  const endedRun = await store.updateRun(runId, (run) => {
    // Read inside the write, because an instruction can arrive until the run has ended.
    unsentInstructions = run.pendingInstructions;
    return transitionRun(run, { kind: 'end', endReason, endedAt: clock.getNow() });
  });
  await restoreDrafts(chats, endedRun.chatId, unsentInstructions);
  return endedRun;
}

/** Puts `drafts` before whatever the user has typed since. */
export async function restoreDrafts(
  chats: ChatService,
  chatId: string,
  drafts: readonly Draft[],
): Promise<void> {
  const chat = drafts.length > 0 ? await chats.findChat(chatId) : null;
  if (!chat) return;
  const allDrafts = [...drafts, chat.draft];
  await chats.saveDraft(chatId, {
    text: allDrafts.flatMap(({ text }) => text || []).join('\n\n'),
    attachments: allDrafts.flatMap(({ attachments }) => attachments),
  });
}

/**
 * Ends the runs that an earlier process left active. Nothing is resumed: their pages are gone, and
 * an approved action is never repeated. The final state is stored last, so a kill here is harmless.
 */
export async function recoverInterruptedRuns(dependencies: Dependencies): Promise<Run[]> {
  const { store } = dependencies;
  const endedRuns: Run[] = [];
  for (const run of await store.listActiveRuns()) {
    const isOutcomeUnknown = run.approvals.some(({ state }) =>
      ['executing', 'outcome_unknown'].includes(state),
    );
    const endReason: EndReason = { kind: isOutcomeUnknown ? 'outcome_unknown' : 'interrupted' };
    for (const step of await store.listSteps(run.id)) {
      if (step.status === 'running') await store.saveStep({ ...step, status: 'failed' });
    }
    await answerOpenCalls(dependencies, run, endReason);
    endedRuns.push(await endRun(dependencies, run.id, endReason));
  }
  return endedRuns;
}

async function answerOpenCalls(
  { chats, cryptography }: Dependencies,
  run: Run,
  endReason: EndReason,
): Promise<void> {
  const lastMessage = (await chats.listMessages(run.chatId)).at(-1);
  const openCalls = lastMessage?.parts.filter((part) => part.kind === 'tool_call') ?? [];
  if (openCalls.length === 0) return;
  const executedNotices = run.approvals
    .filter(({ state }) => state === 'executed')
    .map(({ actionLabel }) => `"${actionLabel}" was approved and done; do not repeat it.`);
  const text = [describeUnfinishedCall(endReason), ...executedNotices].join(' ');
  await chats.appendMessage({
    id: cryptography.createUuid(),
    chatId: run.chatId,
    runId: run.id,
    role: 'tool',
    parts: openCalls.map((call) => createUnfinishedResult(call, text)),
  });
}
