import { z } from 'zod';
import type { collectionDefinitions } from '../database/collectionDefinitions';

export const BACKUP_FORMAT = 'ai-task-agent-backup';
/** Increment when the archive's layout changes. A collection has a version of its own. */
export const BACKUP_FORMAT_VERSION = 1;
/** A backup is built and checked in memory. */
export const MAX_BACKUP_BYTES = 200_000_000;
export const MANIFEST_PATH = 'manifest.json';
export const RECORDS_DIRECTORY = 'records';

/** The fields that every format version keeps, so that any app version can name the cause. */
export const manifestHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: z.number().int().min(1),
});

export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: z.number().int().min(0).max(1e14),
  collectionVersions: z.record(z.string(), z.number().int().min(0)),
  /** The SHA-256 digest of every other entry, by its path. */
  digests: z.record(z.string(), z.string()),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type CollectionName = keyof typeof collectionDefinitions;
export type BackupRecord = { id: string };

/** The validated content of a backup file. */
export interface Backup {
  createdAt: number;
  records: Partial<Record<CollectionName, BackupRecord[]>>;
  bytesByPath: Map<string, Uint8Array>;
}
