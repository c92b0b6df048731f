import type { LanguageModelV4CallOptions } from '@ai-sdk/provider';
import type { AuditLog } from '../../audit/AuditLog';
import type { MessagePart } from '../../chats/Message';
import type { Clock } from '../../device/Clock';
import type { FileStorage } from '../../device/DevicePlatform';
import type { AuditedFetch } from '../../network/createAuditedFetch';
import { observeResponseBytes } from '../../network/observeResponseBytes';
import {
  startInactivityTimeout,
  type InactivityTimeout,
} from '../../network/startInactivityTimeout';
import { computeCostMicros } from '../computeCostMicros';
import type { ModelBackend, ModelListResult, ProviderConnection } from '../ModelBackend';
import type { ModelEvent, ModelRequest } from '../ModelClient';
import type { ModelFailure } from '../ModelFailure';
import type { ProviderModel } from '../ProviderModel';
import { buildPrompt } from './buildPrompt';
import { classifyProviderError } from './classifyProviderError';
import { HttpStatusError } from './HttpStatusError';
import { loadProviderAdapter } from './loadProviderAdapter';
import { readReplyStream } from './readReplyStream';
import { retryReply } from './retryReply';

interface Dependencies {
  auditedFetch: AuditedFetch;
  auditLog: AuditLog;
  clock: Clock;
  fileStorage: FileStorage;
}

interface ModelCall {
  connection: ProviderConnection;
  model: ProviderModel;
  request: ModelRequest;
}

const DATA_KINDS: Partial<Record<MessagePart['kind'], string>> = {
  text: 'Messages',
  attachment: 'Attachments',
  tool_result: 'Pages and tool results',
};

function listDataKinds({ messages }: ModelRequest): string[] {
  const parts = messages.flatMap((message) => message.parts);
  return [...new Set(parts.flatMap((part) => DATA_KINDS[part.kind] ?? []))];
}

function toFailure(
  error: unknown,
  connection: ProviderConnection,
  timeout: InactivityTimeout,
  clock: Clock,
): ModelFailure {
  const { providerId, providerLabel } = connection;
  return timeout.hasExpired()
    ? { kind: 'timeout', providerId, providerLabel }
    : classifyProviderError(error, connection, clock.getNow());
}

async function listModels(
  { auditedFetch, clock }: Dependencies,
  connection: ProviderConnection,
  signal: AbortSignal,
): Promise<ModelListResult> {
  const timeout = startInactivityTimeout(clock, signal);
  const fetch = auditedFetch({
    recipientKind: 'provider',
    providerId: connection.providerId,
    purpose: 'Test the key and list models',
    dataKinds: ['API key'],
  });

  async function fetchJson(path: string, headers: Record<string, string>): Promise<unknown> {
    timeout.resetTimer();
    const response = await fetch(connection.baseUrl + path, { headers, signal: timeout.signal });
    const body = await response.text();
    if (!response.ok) throw new HttpStatusError(response.status, body);
    return JSON.parse(body);
  }

  try {
    const adapter = await loadProviderAdapter(connection.kind);
    return { kind: 'ok', models: await adapter.listModels(connection, fetchJson) };
  } catch (error) {
    return { kind: 'failed', failure: toFailure(error, connection, timeout, clock) };
  } finally {
    timeout.dispose();
  }
}

/** Reasoning is bound to the history before it, which compaction or a changed tool list alters. */
function omitReasoning(request: ModelRequest): ModelRequest {
  const messages = request.messages.map((message) => ({
    ...message,
    parts: message.parts.filter(({ kind }) => kind !== 'reasoning'),
  }));
  return { ...request, messages };
}

async function* streamReply(
  { connection, model, request }: ModelCall,
  {
    fetch,
    fileStorage,
    clock,
  }: Pick<Dependencies, 'fileStorage' | 'clock'> & { fetch: typeof globalThis.fetch },
  timeout: InactivityTimeout,
): AsyncGenerator<ModelEvent> {
  const classifyError = (error: unknown): ModelFailure =>
    toFailure(error, connection, timeout, clock);
  const fetchWithTimeout: typeof fetch = async (input, init) =>
    observeResponseBytes(await fetch(input, init), timeout.resetTimer);
  try {
    const adapter = await loadProviderAdapter(connection.kind);
    const tools = request.tools.map(({ name, description, inputJsonSchema }) => ({
      type: 'function' as const,
      name,
      description,
      inputSchema: inputJsonSchema,
    }));
    const call: LanguageModelV4CallOptions = {
      prompt: await buildPrompt(request, { providerId: connection.providerId, model, fileStorage }),
      tools: tools.length > 0 ? tools : undefined,
      abortSignal: timeout.signal,
      includeRawChunks: true,
    };
    const { stream } = await adapter
      .createLanguageModel(connection, model, fetchWithTimeout)
      .doStream({ ...call, ...adapter.getCallOptions?.(model, call) });
    const transform = adapter.createStreamTransform?.();
    yield* readReplyStream(
      transform ? stream.pipeThrough(transform) : stream,
      connection,
      classifyError,
    );
  } catch (error) {
    yield { kind: 'failure', failure: classifyError(error) };
  }
}

async function* attemptReply(
  { auditedFetch, auditLog, clock, fileStorage }: Dependencies,
  call: ModelCall,
  signal: AbortSignal,
): AsyncGenerator<ModelEvent> {
  if (signal.aborted) return;
  const timeout = startInactivityTimeout(clock, signal);
  let auditEventId: string | undefined;
  const fetch = auditedFetch({
    recipientKind: 'provider',
    providerId: call.connection.providerId,
    purpose: `Get a reply from ${call.model.displayName}`,
    dataKinds: listDataKinds(call.request),
    onEventRecorded: (event) => (auditEventId = event.id),
  });

  try {
    for await (const event of streamReply(call, { fetch, fileStorage, clock }, timeout)) {
      if (signal.aborted) return;
      if (event.kind !== 'finish') {
        yield event;
        continue;
      }
      const tokenCount = event.usage.inputTokens + event.usage.outputTokens;
      // A reply without usage has an unknown cost, which is not zero.
      const costMicros =
        tokenCount > 0 ? computeCostMicros(event.usage, call.model.price) : undefined;
      if (auditEventId) await auditLog.recordUsage(auditEventId, { tokenCount, costMicros });
      yield { ...event, costMicros };
    }
  } finally {
    timeout.dispose();
  }
}

/** Connects `ModelClient` to the providers' HTTP APIs through the AI SDK's provider packages. */
export function createHttpModelBackend(dependencies: Dependencies): ModelBackend {
  return {
    listModels: (connection, signal) => listModels(dependencies, connection, signal),
    createModelClient: (connection, model) => ({
      sendMessages(request, signal) {
        const call = { connection, model, request };
        function startAttempt(previousFailure?: ModelFailure): AsyncGenerator<ModelEvent> {
          if (previousFailure?.kind === 'stale_reasoning') call.request = omitReasoning(request);
          return attemptReply(dependencies, call, signal);
        }
        return retryReply(startAttempt, dependencies.clock, signal);
      },
    }),
  };
}
