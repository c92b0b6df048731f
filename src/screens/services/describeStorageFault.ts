import { classifyStorageFault, type StorageFault } from '../../core/device/classifyStorageFault';

const DESCRIPTIONS: Record<StorageFault, string | null> = {
  disk_full: 'Your phone’s storage is full. Free some space, then try again.',
  keychain_locked: 'Your keys are locked. Unlock your phone, then try again.',
  database_damaged: 'Part of your saved data is damaged. Restore a backup in Settings.',
  unknown: null,
};

/** Returns the cause and the fix in the user's words, or null when `error` is no storage fault. */
export function describeStorageFault(error: unknown): string | null {
  return DESCRIPTIONS[classifyStorageFault(error)];
}
