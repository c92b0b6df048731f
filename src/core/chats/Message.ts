import { z } from 'zod';

/** Signatures and encrypted reasoning. The provider that produced them requires them unchanged. */
const providerMetadataSchema = z.record(z.string(), z.record(z.string(), z.unknown())).optional();

const textPartSchema = z.object({
  kind: z.literal('text'),
  text: z.string(),
  providerMetadata: providerMetadataSchema,
});

const reasoningPartSchema = textPartSchema.extend({ kind: z.literal('reasoning') });

/** Text that the app adds to a user message for the model, such as the date. Never shown. */
const contextPartSchema = z.object({ kind: z.literal('context'), text: z.string() });

/** An image or PDF in app storage, which is sent to the model inline. */
export const mediaSchema = z.object({ path: z.string(), mediaType: z.string() });

/** The model receives `text` when it is set, and the file's bytes otherwise. */
export const attachmentSchema = mediaSchema.extend({
  id: z.string(),
  name: z.string(),
  sizeBytes: z.number().int(),
  text: z.string().optional(),
});

const attachmentPartSchema = attachmentSchema.extend({ kind: z.literal('attachment') });

const toolCallPartSchema = z.object({
  kind: z.literal('tool_call'),
  callId: z.string(),
  toolName: z.string(),
  /** The arguments as the model wrote them, which may be malformed. */
  inputJson: z.string(),
  providerMetadata: providerMetadataSchema,
});

/** A record that a tool created, which the chat shows as a card. */
export const resultCardSchema = z.object({ kind: z.enum(['file', 'task']), recordId: z.string() });

const toolResultPartSchema = z.object({
  kind: z.literal('tool_result'),
  callId: z.string(),
  toolName: z.string(),
  text: z.string(),
  isError: z.boolean(),
  image: mediaSchema.optional(),
  card: resultCardSchema.optional(),
});

export const messagePartSchema = z.discriminatedUnion('kind', [
  textPartSchema,
  reasoningPartSchema,
  contextPartSchema,
  attachmentPartSchema,
  toolCallPartSchema,
  toolResultPartSchema,
]);

export const tokenUsageSchema = z.object({
  /** Includes `cachedInputTokens`. */
  inputTokens: z.number().int(),
  cachedInputTokens: z.number().int(),
  /** The part of `inputTokens` that the provider wrote to its cache. */
  cacheWriteTokens: z.number().int().optional(),
  outputTokens: z.number().int(),
});

export const messageSchema = z.object({
  id: z.string().max(100),
  chatId: z.string().max(100),
  /** The run that the message started or belongs to. */
  runId: z.string().max(100),
  /** Position in the chat, from 0. */
  index: z.number().int().min(0).max(1e9),
  role: z.enum(['user', 'assistant', 'tool']),
  parts: z.array(messagePartSchema),
  /** The model that wrote an assistant message. */
  modelId: z.string().optional(),
  usage: tokenUsageSchema.optional(),
  /** Millionths of a US dollar. Absent when the model's price is unknown. */
  costMicros: z.number().int().optional(),
  /** True when the reply was stopped or cut off. */
  isInterrupted: z.boolean().optional(),
  /** The index terms of the text parts. */
  searchText: z.string().optional(),
  createdAt: z.number().int().min(0).max(1e14),
});

export type Message = z.infer<typeof messageSchema>;
export type MessagePart = z.infer<typeof messagePartSchema>;
export type ToolCallPart = z.infer<typeof toolCallPartSchema>;
export type ToolResultPart = z.infer<typeof toolResultPartSchema>;
export type Attachment = z.infer<typeof attachmentSchema>;
export type Media = z.infer<typeof mediaSchema>;
export type ResultCard = z.infer<typeof resultCardSchema>;
export type TokenUsage = z.infer<typeof tokenUsageSchema>;
