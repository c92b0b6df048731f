import { z } from 'zod';
import { attachmentSchema } from './Message';

export const MAX_MESSAGE_LENGTH = 50_000;

export const draftSchema = z.object({ text: z.string(), attachments: z.array(attachmentSchema) });

export const chatSchema = z.object({
  id: z.string().max(100),
  title: z.string(),
  /** Null selects the default model. */
  modelId: z.string().nullable(),
  draft: draftSchema,
  /** Plain text of the latest message, for the chat list. */
  previewText: z.string(),
  /** True once the chat holds attachments, integration results or signed-in pages. */
  hasPrivateData: z.boolean(),
  /** Keys of the consents that the user gave for this chat. */
  consentKeys: z.array(z.string()),
  /** True while the user can still undo the chat's deletion. */
  isPendingDeletion: z.boolean().optional(),
  createdAt: z.number().int().min(0).max(1e14),
  updatedAt: z.number().int().min(0).max(1e14),
});

export type Chat = z.infer<typeof chatSchema>;
export type Draft = z.infer<typeof draftSchema>;
