import type { AttachmentService } from '../attachments/AttachmentService';
import type { Draft } from '../chats/Chat';
import { FileError } from '../files/FileError';
import type { SharedContent } from './LaunchPlatform';

/** A refused file does not stop the others. `notice` names each one with the first cause. */
export async function createShareDraft(
  attachments: AttachmentService,
  { texts, files }: SharedContent,
): Promise<{ draft: Draft; notice?: string }> {
  const draft: Draft = { text: [...new Set(texts)].join('\n'), attachments: [] };
  const refusedNames: string[] = [];
  let cause: string | undefined;
  for (const file of files) {
    try {
      draft.attachments.push(await attachments.importAttachment(file));
    } catch (error) {
      refusedNames.push(file.name);
      cause ??= error instanceof FileError ? error.userMessage : 'Try sharing it again.';
    }
  }
  return cause
    ? { draft, notice: `Couldn’t attach ${refusedNames.join(', ')}. ${cause}` }
    : { draft };
}
