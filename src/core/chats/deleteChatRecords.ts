import type { Database } from '../database/Database';
import type { FileStorage } from '../device/DevicePlatform';

/** The chat record goes last, so that an interrupted deletion stays visible and can be repeated. */
export async function deleteChatRecords(
  { database, fileStorage }: { database: Database; fileStorage: FileStorage },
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
  for (const run of await database.runs.find({ selector: { chatId } }).exec()) {
    await fileStorage.deletePath(`screenshots/${run.id}`);
    await database.run_steps.find({ selector: { runId: run.id } }).remove();
    await run.incrementalRemove();
  }
  await messageQuery.remove();
  await chat.incrementalRemove();
}
