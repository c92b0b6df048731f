import { z } from 'zod';
import type { Setting } from '../settings/SettingsService';

const pickedDirectorySchema = z.object({
  name: z.string(),
  /** Restores access after a restart: a bookmark on iOS, a persisted tree URI on Android. */
  reference: z.string(),
});

export type PickedDirectory = z.infer<typeof pickedDirectorySchema>;

export const pickedDirectorySetting: Setting<PickedDirectory | null> = {
  key: 'pickedDirectory',
  schema: pickedDirectorySchema.nullable(),
  defaultValue: null,
};

export interface FileEntry {
  kind: 'file';
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

/** An entry is reached only through its parent's listing, so no path can leave the directory. */
export interface DirectoryEntry {
  kind: 'directory';
  name: string;
  listEntries(): Promise<(FileEntry | DirectoryEntry)[]>;
  createFile(name: string, mediaType: string, bytes: Uint8Array): Promise<void>;
}

export interface DirectoryAccess {
  /** Shows the system picker. Returns null when the user cancels. */
  pickDirectory(): Promise<PickedDirectory | null>;
  /** Returns null when the directory is gone or access to it was revoked. */
  openDirectory(reference: string): Promise<DirectoryEntry | null>;
}
