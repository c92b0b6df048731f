import type { LanguageModelV4StreamPart } from '@ai-sdk/provider';
import type { ProviderConnection } from '../ModelBackend';
import type { FinishReason, ModelEvent } from '../ModelClient';
import type { ModelFailure } from '../ModelFailure';
import { NetworkError } from '../../network/NetworkError';
import { createReplyCollector } from './createReplyCollector';

type FinalEvent = Extract<ModelEvent, { kind: 'finish' | 'failure' }>;
type FinishPart = Extract<LanguageModelV4StreamPart, { type: 'finish' }>;

const FINISH_REASONS: Partial<Record<FinishPart['finishReason']['unified'], FinishReason>> = {
  stop: 'stop',
  'tool-calls': 'tool_calls',
  length: 'length',
  'content-filter': 'refusal',
};

/** Returns undefined when the provider sent no reason, which means that the stream was cut. */
function convertFinishPart(
  { finishReason, usage }: FinishPart,
  { kind, providerId, providerLabel }: ProviderConnection,
): FinalEvent | undefined {
  // OpenAI's Responses API names a reason only for an incomplete reply.
  const hasEnded = finishReason.raw !== undefined || kind === 'openai';
  if (!hasEnded || finishReason.unified === 'interrupted') return undefined;
  if (finishReason.raw === 'MALFORMED_FUNCTION_CALL')
    return { kind: 'failure', failure: { kind: 'invalid_tool_call', providerId, providerLabel } };
  const reason = FINISH_REASONS[finishReason.unified];
  if (!reason) {
    const detail = `The model stopped early (${finishReason.raw}). Try again.`;
    return { kind: 'failure', failure: { kind: 'unknown', providerId, providerLabel, detail } };
  }
  return {
    kind: 'finish',
    reason,
    usage: {
      inputTokens: usage.inputTokens.total ?? 0,
      cachedInputTokens: usage.inputTokens.cacheRead ?? 0,
      ...(usage.inputTokens.cacheWrite ? { cacheWriteTokens: usage.inputTokens.cacheWrite } : {}),
      outputTokens: usage.outputTokens.total ?? 0,
    },
  };
}

/** Some provider packages drop the code of an error inside a stream, so its event is added. */
function addServerError(error: unknown, serverEvent: unknown): unknown {
  const hasError =
    typeof serverEvent === 'object' && serverEvent !== null && 'error' in serverEvent;
  if (!hasError || typeof error !== 'object') return error;
  return { ...error, responseBody: JSON.stringify(serverEvent) };
}

/** Yields deltas as they arrive, and whole parts only once the outcome of the reply is known. */
export async function* readReplyStream(
  stream: ReadableStream<LanguageModelV4StreamPart>,
  connection: ProviderConnection,
  classifyError: (error: unknown) => ModelFailure,
): AsyncGenerator<ModelEvent> {
  const reader = stream.getReader();
  const collector = createReplyCollector();
  let finalEvent: FinalEvent | undefined;
  let latestServerEvent: unknown;

  for (;;) {
    // A failed read is a lost connection or an abort, and ends the stream without `finalEvent`.
    const { value } = await reader.read().catch(() => ({ value: undefined }));
    if (!value) break;
    collector.addStreamPart(value);
    if (value.type === 'raw') latestServerEvent = value.rawValue;
    if (value.type === 'text-delta' && value.delta) yield { kind: 'text_delta', text: value.delta };
    if (value.type === 'reasoning-delta' && value.delta) {
      yield { kind: 'reasoning_delta', text: value.delta };
    }
    if (value.type === 'finish') finalEvent ??= convertFinishPart(value, connection);
    if (value.type === 'error') {
      finalEvent = {
        kind: 'failure',
        failure: classifyError(addServerError(value.error, latestServerEvent)),
      };
      break;
    }
  }

  finalEvent ??= {
    kind: 'failure',
    failure: classifyError(new NetworkError(new URL(connection.baseUrl).host)),
  };
  // A call in a cut-off reply can have partial arguments, so it must never be executed.
  const isComplete =
    finalEvent.kind === 'finish' && ['stop', 'tool_calls'].includes(finalEvent.reason);
  for (const part of collector.getParts()) {
    if (isComplete || part.kind !== 'tool_call') yield { kind: 'part', part };
  }
  yield finalEvent;
}
