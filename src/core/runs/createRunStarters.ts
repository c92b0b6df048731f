import { MAX_MESSAGE_LENGTH, type Draft } from '../chats/Chat';
import { getMessageText } from '../chats/getMessageText';
import { createSerialQueue } from '../database/createSerialQueue';
import type { AvailableModel } from '../models/ModelService';
import type { Tool, ToolSource } from '../tools/Tool';
import { askUserTool } from './askUserTool';
import type { ActiveRun, RunLauncher } from './createRunLauncher';
import { isRunActive } from './Run';
import type { RunDependencies } from './RunRequest';
import type { CheckRequest, RunService, SendResult } from './RunService';
import { createMemoryTranscript, openChatTranscript } from './Transcript';
import { appendDraft, appendNotice } from './userMessages';

const EMPTY_DRAFT: Draft = { text: '', attachments: [] };
export const CONTINUE_NOTICE =
  'Continue from where you stopped. Any page that was open has been closed.';

interface Dependencies extends RunDependencies {
  launcher: RunLauncher;
  toolSources: readonly ToolSource[];
}

export function createRunStarters(
  dependencies: Dependencies,
): Pick<RunService, 'sendMessage' | 'continueChat' | 'executeCheck'> {
  const { launcher, chats } = dependencies;
  const findActiveRun = (chatId: string): ActiveRun | undefined =>
    [...launcher.activeRuns.values()].reverse().find((run) => run.chatId === chatId);

  // Starts are serialized, so that a double tap cannot give one chat two runs.
  const serializeStart = createSerialQueue();

  return {
    sendMessage: (chatId, draft) =>
      serializeStart<SendResult>(async () => {
        if (!draft.text.trim() && draft.attachments.length === 0) return { kind: 'empty_message' };
        if (draft.text.length > MAX_MESSAGE_LENGTH) return { kind: 'message_too_long' };
        const activeRun = findActiveRun(chatId);
        if (!activeRun) return startChatRun(dependencies, chatId, draft);
        await chats.saveDraft(chatId, EMPTY_DRAFT);
        if (await addToRun(activeRun, draft)) {
          return { kind: 'added_to_run', runId: activeRun.controller.runId };
        }
        return startChatRun(dependencies, chatId, draft);
      }),
    continueChat: (chatId) =>
      serializeStart<SendResult>(async () => {
        const run = await findActiveRun(chatId)?.controller.getRun();
        if (run && isRunActive(run)) return { kind: 'added_to_run', runId: run.id };
        return startChatRun(dependencies, chatId);
      }),
    executeCheck: (request) => executeCheck(dependencies, request),
  };
}

async function startChatRun(
  dependencies: Dependencies,
  chatId: string,
  draft?: Draft,
): Promise<SendResult> {
  const { chats, models, cryptography, launcher, toolSources } = dependencies;
  const chat = await chats.findChat(chatId);
  if (!chat) throw new Error(`Chat ${chatId} does not exist`);
  const model = await models.findModel(chat.modelId);
  if (!model) return { kind: 'no_model' };

  const runId = cryptography.createUuid();
  const transcript = await openChatTranscript(chats, chatId, runId);
  const lastMessage = transcript.messages.at(-1);
  if (draft) {
    await appendDraft(transcript, draft, dependencies);
    await chats.saveDraft(chatId, EMPTY_DRAFT);
  } else if (!lastMessage) {
    return { kind: 'empty_message' };
  } else if (lastMessage.role !== 'user') {
    await appendNotice(transcript, CONTINUE_NOTICE, dependencies);
  }
  // The chat keeps its model when the default changes, so it never moves to another provider.
  if (chat.modelId !== model.id) await chats.updateChat(chatId, { modelId: model.id });

  const userMessages = transcript.messages.filter(({ role }) => role === 'user');
  const goal = userMessages.map(getMessageText).filter(Boolean).at(-1) ?? chat.title;
  const loadTools = (): Promise<Tool[]> => loadChatTools(toolSources, model);
  await launcher.startRun({ runId, chatId, goal, model, transcript, draft, loadTools });
  return { kind: 'started', runId };
}

async function loadChatTools(
  toolSources: readonly ToolSource[],
  model: AvailableModel,
): Promise<Tool[]> {
  const toolLists = await Promise.all(toolSources.map((loadTools) => loadTools(model)));
  return [askUserTool, ...toolLists.flat()];
}

/** Returns false when the run ended before it could take the message. */
async function addToRun({ controller }: ActiveRun, draft: Draft): Promise<boolean> {
  const { prompt } = await controller.getRun();
  const text = draft.text.trim();
  if (prompt && draft.attachments.length === 0) {
    const isAnswered = controller.submitAnswer(
      prompt.kind === 'approval'
        ? { ...prompt, decision: 'withdrawn', note: text }
        : { kind: 'question', text },
    );
    if (isAnswered) return true;
  }
  const run = await controller.updateRun((run) =>
    isRunActive(run) ? { ...run, pendingInstructions: [...run.pendingInstructions, draft] } : run,
  );
  if (prompt?.kind === 'question') {
    controller.submitAnswer({ kind: 'question', text: 'See my next message.' });
  }
  return isRunActive(run);
}

async function executeCheck(
  dependencies: Dependencies,
  { taskId, modelId, instruction, tools }: CheckRequest,
): ReturnType<RunService['executeCheck']> {
  const model = await dependencies.models.findModel(modelId);
  if (!model) return null;
  const transcript = createMemoryTranscript();
  await appendDraft(transcript, { text: instruction, attachments: [] }, dependencies);
  const { completion } = await dependencies.launcher.startRun({
    runId: dependencies.cryptography.createUuid(),
    chatId: '',
    taskId,
    goal: instruction,
    model,
    transcript,
    loadTools: async () => tools,
  });
  const run = await completion;
  const lastMessage = transcript.messages.at(-1);
  return { run, replyText: lastMessage?.role === 'assistant' ? getMessageText(lastMessage) : '' };
}
