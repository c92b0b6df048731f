import { formatFileSize } from '../files/formatFileSize';
import { MAX_BACKUP_BYTES } from './Backup';

const SIZE_LIMIT = formatFileSize(MAX_BACKUP_BYTES);

const DESCRIPTIONS = {
  not_a_backup: {
    title: 'This isn’t a backup',
    description: 'Choose a file that this app made, named “Ai Task Agent backup”.',
  },
  damaged: {
    title: 'This backup is damaged',
    description: 'Part of it is missing or was altered. Download it again, or choose another.',
  },
  newer_version: {
    title: 'This backup is from a newer version',
    description: 'Update the app, then restore it.',
  },
  file_too_large: {
    title: 'This file is too large',
    description: `A backup is at most ${SIZE_LIMIT}. Choose another file.`,
  },
  data_too_large: {
    title: 'Too much to back up',
    description: `A backup holds up to ${SIZE_LIMIT}. Save large files elsewhere, delete them here, then try again.`,
  },
};

export type BackupErrorKind = keyof typeof DESCRIPTIONS;

/** An expected failure, which has changed no data. */
export class BackupError extends Error {
  readonly kind: BackupErrorKind;
  /** The cause and the fix, in the user's words. */
  readonly explanation: { title: string; description: string };

  constructor(kind: BackupErrorKind, options?: ErrorOptions) {
    super(`Backup refused: ${kind}`, options);
    this.kind = kind;
    this.explanation = DESCRIPTIONS[kind];
  }
}
