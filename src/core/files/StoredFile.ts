import { z } from 'zod';

export const storedFileSchema = z.object({
  id: z.string().max(100),
  /** The chat that made or downloaded the file. The file outlives it. */
  chatId: z.string().nullable(),
  name: z.string(),
  /** Holds only this revision of the file and, if it was generated, its content model. */
  directoryPath: z.string(),
  sizeBytes: z.number().int(),
  source: z.discriminatedUnion('kind', [
    z.object({
      kind: z.literal('generated'),
      /** The number of rows of a workbook, or of slides of a presentation. */
      itemCount: z.number().int().optional(),
    }),
    z.object({ kind: z.literal('downloaded'), host: z.string() }),
  ]),
  createdAt: z.number().int().min(0).max(1e14),
  updatedAt: z.number().int().min(0).max(1e14),
});

export type StoredFile = z.infer<typeof storedFileSchema>;

export function getFilePath(file: Pick<StoredFile, 'directoryPath' | 'name'>): string {
  return `${file.directoryPath}/${file.name}`;
}

/** A safe file name never starts with a dot, so this cannot collide with it. */
export function getContentPath(file: Pick<StoredFile, 'directoryPath'>): string {
  return `${file.directoryPath}/.content.json`;
}
