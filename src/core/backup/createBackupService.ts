import { DateTime } from 'luxon';
import type { ChatService } from '../chats/ChatService';
import type { Database } from '../database/Database';
import type { DevicePlatform } from '../device/DevicePlatform';
import { EXPORT_DIRECTORY } from '../device/storageDirectories';
import type { FilePlatform } from '../files/FilePlatform';
import { MAX_BACKUP_BYTES, type Backup } from './Backup';
import { BackupError } from './BackupError';

export interface BackupService {
  /** Opens the share sheet with a new backup. Rejects with `BackupError` when it is too large. */
  shareBackup(): Promise<void>;
  /** Opens the file picker. Returns null when it is cancelled; rejects with `BackupError`. */
  pickBackup(): Promise<Backup | null>;
}

interface Dependencies {
  database: Database;
  chats: ChatService;
  platform: DevicePlatform & FilePlatform;
}

/** The archive modules load on first use, because fflate builds its tables when it is evaluated. */
export function createBackupService({ database, chats, platform }: Dependencies): BackupService {
  const { clock, fileStorage, externalFiles } = platform;
  return {
    async shareBackup() {
      await chats.completePendingDeletions();
      const { createBackupArchive } = await import('./createBackupArchive');
      const archive = await createBackupArchive({ database, platform });
      const date = DateTime.fromMillis(clock.getNow(), { zone: clock.getTimeZone() }).toISODate();
      const name = `Ai Task Agent backup ${date}.zip`;
      const path = `${EXPORT_DIRECTORY}/${name}`;
      await fileStorage.deletePath(EXPORT_DIRECTORY);
      await fileStorage.writeBytes(path, archive);
      // The file stays, because on Android the receiving app reads it after the sheet has closed.
      const uri = fileStorage.getUri(path);
      await platform.filePresenter.shareFile({ uri, name, mediaType: 'application/zip' });
    },
    async pickBackup() {
      const [file] = await platform.filePicker.pickFiles({ isSingleSelection: true });
      if (!file) return null;
      try {
        const sizeBytes = await externalFiles.getSizeBytes(file.uri);
        if (sizeBytes > MAX_BACKUP_BYTES) throw new BackupError('file_too_large');
        const { parseBackupArchive } = await import('./parseBackupArchive');
        return await parseBackupArchive(
          await externalFiles.readBytes(file.uri),
          platform.cryptography,
        );
      } finally {
        await externalFiles.deleteCachedCopy(file.uri);
      }
    },
  };
}
