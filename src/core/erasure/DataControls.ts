import type { Backup } from '../backup/Backup';

export type StorageOperation = 'open' | 'erase' | 'restore';

/** The operations that close the services and open new ones. Their outcome is the app's state. */
export interface DataControls {
  deleteAllData(): Promise<void>;
  /** Replaces all data with that of `backup`, or changes nothing. */
  restoreBackup(backup: Backup): Promise<void>;
}
