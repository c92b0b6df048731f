import { KeychainError } from './KeychainError';

export type StorageFault = 'disk_full' | 'keychain_locked' | 'database_damaged' | 'unknown';

// Native modules report these conditions only in their messages: SQLite's, POSIX's and Cocoa's.
const DISK_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space/i;
const DATABASE_DAMAGED_PATTERN = /not a database|disk image is malformed|malformed database/i;

export function classifyStorageFault(error: unknown): StorageFault {
  if (error instanceof KeychainError) return 'keychain_locked';
  const message = error instanceof Error ? error.message : String(error);
  if (DISK_FULL_PATTERN.test(message)) return 'disk_full';
  return DATABASE_DAMAGED_PATTERN.test(message) ? 'database_damaged' : 'unknown';
}
