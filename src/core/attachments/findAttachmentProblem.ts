import type { Attachment } from '../chats/Message';
import { MAX_INLINE_BYTES } from '../files/fileLimits';
import { formatFileSize } from '../files/formatFileSize';
import type { AvailableModel } from '../models/ModelService';

/** Two characters for each token of context leave room for the tools and the reply. */
const MAX_CHARACTERS_PER_CONTEXT_TOKEN = 2;

/** In the user's words. */
export interface AttachmentProblem {
  title: string;
  description: string;
}

/** Returns why `model` cannot receive `attachments`, or null when it can. */
export function findAttachmentProblem(
  attachments: readonly Attachment[],
  model: Pick<AvailableModel, 'displayName' | 'canReadImages' | 'canReadPdf' | 'contextTokenLimit'>,
): AttachmentProblem | null {
  const media = attachments.filter(({ text }) => text === undefined);
  for (const { mediaType, name } of media) {
    const isImage = mediaType.startsWith('image/');
    if (isImage ? model.canReadImages : model.canReadPdf) continue;
    return {
      title: `${model.displayName} can’t read ${isImage ? 'images' : 'PDFs'}`,
      description: `Choose another model, or remove ${name}.`,
    };
  }
  if (media.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0) > MAX_INLINE_BYTES) {
    return {
      title: 'Too large to send',
      description: `One message carries up to ${formatFileSize(MAX_INLINE_BYTES)} of PDFs and photos. Remove one, or attach fewer pages.`,
    };
  }
  const textLength = attachments.reduce((sum, { text = '' }) => sum + text.length, 0);
  if (textLength > model.contextTokenLimit * MAX_CHARACTERS_PER_CONTEXT_TOKEN) {
    return {
      title: `Too long for ${model.displayName}`,
      description: 'Choose a model that reads more at once, or attach less.',
    };
  }
  return null;
}
