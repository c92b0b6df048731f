import type { Database } from '../database/Database';
import type { Clock } from '../device/Clock';
import type { FileStorage } from '../device/DevicePlatform';
import type { ChatService } from './ChatService';
import { deleteChatRecords } from './deleteChatRecords';

/** Longer than the toast that offers Undo. */
export const UNDO_PERIOD_MS = 8_000;

interface Dependencies {
  database: Database;
  fileStorage: FileStorage;
  clock: Clock;
}

export function createDeletionScheduler(
  dependencies: Dependencies,
): Pick<ChatService, 'scheduleDeletion' | 'restoreChat' | 'completePendingDeletions'> {
  const { database, clock } = dependencies;
  const timerCancellers = new Map<string, () => void>();
  database.onClose.push(() => timerCancellers.forEach((cancelTimer) => cancelTimer()));

  async function setPendingDeletion(chatId: string, isPendingDeletion: boolean): Promise<void> {
    timerCancellers.get(chatId)?.();
    timerCancellers.delete(chatId);
    await (await database.chats.findOne(chatId).exec())?.incrementalPatch({ isPendingDeletion });
  }

  return {
    async scheduleDeletion(chatId) {
      await setPendingDeletion(chatId, true);
      // After a failure the chat stays marked, and the next launch erases it.
      const eraseChat = (): void =>
        void deleteChatRecords(dependencies, chatId).catch(() => undefined);
      timerCancellers.set(chatId, clock.setTimer(eraseChat, UNDO_PERIOD_MS));
    },
    restoreChat: (chatId) => setPendingDeletion(chatId, false),
    async completePendingDeletions() {
      const chats = await database.chats.find({ selector: { isPendingDeletion: true } }).exec();
      for (const { id } of chats) await deleteChatRecords(dependencies, id);
    },
  };
}
