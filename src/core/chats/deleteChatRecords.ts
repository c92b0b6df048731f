import type { Database } from '../database/Database';
import type { FileStorage } from '../device/DevicePlatform';
import { EXPORT_DIRECTORY } from '../device/storageDirectories';
import type { Message } from './Message';

interface Dependencies {
  database: Database;
  fileStorage: FileStorage;
}

/** Deletes in bulk, because each deletion statement ends with a checkpoint of the journal. */
export async function deleteRuns(
  { database, fileStorage }: Dependencies,
  runIds: string[],
): Promise<void> {
  for (const runId of runIds) await fileStorage.deletePath(`screenshots/${runId}`);
  await database.run_steps.find({ selector: { runId: { $in: runIds } } }).remove();
  await database.runs.find({ selector: { id: { $in: runIds } } }).incrementalRemove();
}

/** The message at `firstIndex` keeps its attachments, because it is about to be sent again. */
export async function deleteOrphanedRecords(
  dependencies: Dependencies,
  messages: readonly Message[],
  firstIndex: number,
): Promise<void> {
  const orphanedRunIds = new Set(messages.map(({ runId }) => runId));
  for (const { index, runId, parts } of messages) {
    if (index < firstIndex) orphanedRunIds.delete(runId);
    if (index <= firstIndex) continue;
    for (const part of parts) {
      if (part.kind === 'attachment') await dependencies.fileStorage.deletePath(part.path);
    }
  }
  await deleteRuns(dependencies, [...orphanedRunIds]);
}

/** The chat record goes last, so that an interrupted deletion stays visible and can be repeated. */
export async function deleteChatRecords(
  { database, fileStorage }: Dependencies,
  chatId: string,
): Promise<void> {
  const chat = await database.chats.findOne(chatId).exec();
  if (!chat) return;
  const messageQuery = database.messages.find({ selector: { chatId } });
  const parts = (await messageQuery.exec()).flatMap((message) => message.parts);
  const attachments = parts.filter((part) => part.kind === 'attachment');
  for (const { path } of [...attachments, ...chat.draft.attachments]) {
    await fileStorage.deletePath(path);
  }
  const runs = await database.runs.find({ selector: { chatId } }).exec();
  await deleteRuns(
    { database, fileStorage },
    runs.map(({ id }) => id),
  );
  await database.files.find({ selector: { chatId } }).incrementalPatch({ chatId: null });
  await fileStorage.deletePath(EXPORT_DIRECTORY);
  await messageQuery.remove();
  await chat.incrementalRemove();
}
