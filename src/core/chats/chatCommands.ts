import { firstValueFrom } from 'rxjs';
import type { Connectivity } from '../device/DevicePlatform';
import type { ModelService } from '../models/ModelService';
import { restoreDrafts } from '../runs/endRun';
import { isRunActive, type Run } from '../runs/Run';
import type { RunService } from '../runs/RunService';
import { MAX_MESSAGE_LENGTH, type Draft } from './Chat';
import type { ChatService } from './ChatService';
import { attachmentSchema, type Message } from './Message';

interface Dependencies {
  chats: ChatService;
  runs: RunService;
  models: ModelService;
  device: { connectivity: Connectivity };
}

/** Any result but `started` leaves the messages as they were. */
export type RewriteResult =
  'started' | 'no_model' | 'no_connection' | 'empty_message' | 'message_too_long';

const EFFECTIVE_APPROVAL_STATES = ['executing', 'executed', 'outcome_unknown'];

function hasApprovedAction({ approvals }: Run): boolean {
  return approvals.some(({ state }) => EFFECTIVE_APPROVAL_STATES.includes(state));
}

async function stopChatRuns(runs: RunService, chatId: string): Promise<void> {
  const chatRuns = await firstValueFrom(runs.observeChatRuns(chatId));
  await Promise.all(chatRuns.filter(isRunActive).map(({ id }) => runs.stopRun(id)));
}

async function findObstacle(
  { chats, models, device }: Dependencies,
  chatId: string,
): Promise<RewriteResult | null> {
  const chat = await chats.findChat(chatId);
  const model = chat && (await models.findModel(chat.modelId));
  if (!model) return 'no_model';
  return model.isAvailableOffline || (await device.connectivity.isOnline())
    ? null
    : 'no_connection';
}

/** Stops the chat's run and hides the chat. `chats.restoreChat` undoes it until it is erased. */
export async function discardChat({ chats, runs }: Dependencies, chatId: string): Promise<void> {
  await stopChatRuns(runs, chatId);
  await chats.scheduleDeletion(chatId);
}

/**
 * Replaces the final reply, or retries a run that has none. Tool calls and their results stay in
 * the history, so the model knows what has been done and the chat keeps each confirmation.
 */
export async function regenerateReply(
  dependencies: Dependencies,
  chatId: string,
): Promise<RewriteResult> {
  const { chats, runs } = dependencies;
  const obstacle = await findObstacle(dependencies, chatId);
  if (obstacle) return obstacle;
  await stopChatRuns(runs, chatId);
  const lastMessage = (await chats.listMessages(chatId)).at(-1);
  if (lastMessage?.role === 'assistant') await chats.deleteMessagesFrom(chatId, lastMessage.index);
  const result = await runs.continueChat(chatId);
  return result.kind === 'added_to_run' ? 'started' : result.kind;
}

/** False when `message` or a later one led to an approved action, whose record must stay. */
export async function canReplaceMessage(
  { chats, runs }: Dependencies,
  { chatId, index }: Message,
): Promise<boolean> {
  const laterMessages = (await chats.listMessages(chatId)).filter((later) => later.index >= index);
  const runIds = new Set(laterMessages.map(({ runId }) => runId));
  const chatRuns = await firstValueFrom(runs.observeChatRuns(chatId));
  return !chatRuns.some((run) => runIds.has(run.id) && hasApprovedAction(run));
}

/** Sends `text` in place of `message` and all that follows, or after it unless `canReplaceMessage`. */
export async function resendMessage(
  dependencies: Dependencies,
  message: Message,
  text: string,
): Promise<RewriteResult> {
  const { chats, runs } = dependencies;
  const { chatId } = message;
  const attachments = message.parts
    .filter((part) => part.kind === 'attachment')
    .map((part) => attachmentSchema.parse(part));
  if (text.trim() === '' && attachments.length === 0) return 'empty_message';
  if (text.length > MAX_MESSAGE_LENGTH) return 'message_too_long';
  const obstacle = await findObstacle(dependencies, chatId);
  if (obstacle) return obstacle;

  await stopChatRuns(runs, chatId);
  const draft: Draft = { text, attachments };
  if (await canReplaceMessage(dependencies, message)) await chats.rewindChat(chatId, message.index);
  else draft.attachments = [];
  const composerDraft = (await chats.findChat(chatId))?.draft;
  const result = await runs.sendMessage(chatId, draft);
  // Sending clears the composer, whose text is not part of this message.
  if (composerDraft && 'runId' in result) await restoreDrafts(chats, chatId, [composerDraft]);
  return result.kind === 'added_to_run' ? 'started' : result.kind;
}
