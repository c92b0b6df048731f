import { z } from 'zod';
import type { ProviderConnection } from '../../ModelBackend';
import type { ListedModel, ProviderModel } from '../../ProviderModel';
import type { FetchJson } from '../ProviderAdapter';

/** Most lists mix these in and have no field that tells them apart. */
const NON_CHAT_MODEL_PATTERN =
  /embed|whisper|tts|speech|transcribe|audio|realtime|moderation|guard|rerank|image|imagine|dall-e|sora|davinci|babbage|orpheus/i;

const tokenCountSchema = z.number().int().positive().optional().catch(undefined);

const entrySchema = z.object({
  id: z.string(),
  context_window: tokenCountSchema,
  max_context_length: tokenCountSchema,
  max_model_len: tokenCountSchema,
  aliases: z.array(z.string()).catch([]),
  capabilities: z
    .object({ completion_chat: z.boolean(), function_calling: z.boolean(), vision: z.boolean() })
    .partial()
    .catch({}),
});

type Entry = z.infer<typeof entrySchema>;

export function createBearerHeaders({ apiKey }: ProviderConnection): Record<string, string> {
  return apiKey === '' ? {} : { Authorization: `Bearer ${apiKey}` };
}

export function toToolSupport(
  hasTools: boolean | undefined,
): ProviderModel['toolSupport'] | undefined {
  if (hasTools === undefined) return undefined;
  return hasTools ? 'supported' : 'unsupported';
}

function isChatModel({ id, capabilities, aliases }: Entry): boolean {
  const isAliasOfLatest =
    !id.endsWith('-latest') && aliases.some((alias) => alias.endsWith('-latest'));
  return !isAliasOfLatest && (capabilities.completion_chat ?? !NON_CHAT_MODEL_PATTERN.test(id));
}

/** Reads OpenAI's `GET /models`, with the fields that Groq, DeepSeek, Mistral and vLLM add. */
export async function listCompatibleModels(
  connection: ProviderConnection,
  fetchJson: FetchJson,
): Promise<ListedModel[]> {
  // Ollama sends null when it has no models.
  const listSchema = z.object({ data: z.array(entrySchema).nullable() });
  const { data } = listSchema.parse(await fetchJson('/models', createBearerHeaders(connection)));
  return (data ?? []).filter(isChatModel).map((entry) => ({
    remoteName: entry.id,
    toolSupport: toToolSupport(entry.capabilities.function_calling),
    canReadImages: entry.capabilities.vision,
    contextTokenLimit: entry.context_window ?? entry.max_context_length ?? entry.max_model_len,
  }));
}
