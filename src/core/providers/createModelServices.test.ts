import { LLMock } from '@copilotkit/aimock';
import { firstValueFrom } from 'rxjs';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { createNodeSqliteDriver } from '../../../dev/fakes/createNodeSqliteDriver';
import { createAuditLog } from '../audit/createAuditLog';
import { openDatabase } from '../database/openDatabase';
import type { ModelEvent, ModelMessage } from '../models/ModelClient';
import { createSettingsService } from '../settings/createSettingsService';
import { createModelServices } from './createModelServices';

const API_KEY = 'valid-key-0123456789';
const TOOLS = [
  { name: 'open_page', description: 'Opens a page', inputJsonSchema: { type: 'object' } },
];
const SIGNED_CALL = {
  functionCall: { name: 'open_page', args: {} },
  thoughtSignature: 'signature',
};

const server = new LLMock({
  host: '127.0.0.1',
  port: 0,
  auth: { apiKeys: [API_KEY] },
  policy: { authErrors: 'native', modelCatalog: 'native' },
});
server.onMessage('hello', { content: 'Hello to you, from the loopback server.' });
server.onMessage('open', { toolCalls: [{ name: 'open_page', arguments: '{"url":"a"}' }] });

beforeAll(() => server.start().then(() => undefined));
afterAll(() => server.stop());

function createUserMessage(text: string): ModelMessage {
  return { role: 'user', parts: [{ kind: 'text', text }] };
}

function formatChunk(parts: object[], finishReason?: string): string {
  const usageMetadata = { promptTokenCount: 1_000, candidatesTokenCount: 100 };
  const candidates = [{ content: { role: 'model', parts }, finishReason }];
  return `data: ${JSON.stringify({ candidates, usageMetadata })}\r\n\r\n`;
}

function listParts(events: ModelEvent[]) {
  return events.flatMap((event) => (event.kind === 'part' ? [event.part] : []));
}

async function connectProvider({ apiKey = API_KEY, baseUrl = `${server.url}/v1beta` } = {}) {
  const fetchSpy = vi.fn(fetch);
  const platform = { ...createFakeDevice(), fetch: fetchSpy };
  const database = await openDatabase({ ...platform, sqlite: createNodeSqliteDriver() });
  onTestFinished(async () => void (await database.close()));
  const auditLog = createAuditLog({ ...platform, database });
  const settings = createSettingsService({ database });
  const { providers, models } = createModelServices({ platform, database, settings, auditLog });
  const provider = await providers.saveProvider({ kind: 'gemini', apiKey, baseUrl });
  const client = models.createModelClient((await models.findModel(null))!);

  async function collectEvents(
    messages: ModelMessage[],
    onEvent = () => {},
    signal = new AbortController().signal,
  ) {
    const events: ModelEvent[] = [];
    for await (const event of client.sendMessages(
      { systemPrompt: 'Be brief', messages, tools: TOOLS },
      signal,
    )) {
      events.push(event);
      onEvent();
    }
    return events;
  }

  /** Answers with `body`. An unfinished response stays open until its request is aborted. */
  function stubResponse(body: string, { isFinished = true } = {}): void {
    fetchSpy.mockImplementation(async (_url, init) => {
      const stream = new ReadableStream({
        start(controller) {
          controller.enqueue(new TextEncoder().encode(body));
          if (isFinished) controller.close();
          else
            init?.signal?.addEventListener('abort', () => controller.error(new Error('aborted')));
        },
      });
      return new Response(stream, { headers: { 'content-type': 'text/event-stream' } });
    });
  }

  const getRequestBody = () => JSON.parse(String(fetchSpy.mock.lastCall?.[1]?.body));
  const getProvider = async () => (await database.providers.findOne(provider.id).exec())?.toJSON();
  return {
    platform,
    auditLog,
    providers,
    provider,
    fetchSpy,
    collectEvents,
    stubResponse,
    getRequestBody,
    getProvider,
  };
}

test('marks the provider ok after listing its models', async () => {
  const { providers, provider, getProvider } = await connectProvider();

  expect(await providers.testProvider(provider.id)).toMatchObject({ kind: 'ok' });
  expect(await getProvider()).toMatchObject({ status: 'ok' });
});

test('stores the key only in the keychain', async () => {
  const { platform, provider, getProvider } = await connectProvider();

  expect(await platform.keychain.getSecret(provider.keyRef)).toBe(API_KEY);
  expect(JSON.stringify(await getProvider())).not.toContain(API_KEY);
});

test('keeps the stored key when an edit has an empty one', async () => {
  const { platform, providers, provider } = await connectProvider();

  await providers.saveProvider({ kind: 'gemini', label: 'Work', apiKey: '' }, provider.id);

  expect(await platform.keychain.getSecret(provider.keyRef)).toBe(API_KEY);
});

test('requires the key again when the base URL changes', async () => {
  const { providers, provider } = await connectProvider();
  const input = { kind: 'gemini', apiKey: '', baseUrl: 'https://other.example' } as const;

  await expect(providers.saveProvider(input, provider.id)).rejects.toThrow('Paste your API key');
});

test('deletes the key with the provider', async () => {
  const { platform, providers, provider } = await connectProvider();

  await providers.deleteProvider(provider.id);

  expect(await platform.keychain.getSecret(provider.keyRef)).toBeNull();
});

test('marks the provider failed when a message gets a key rejection', async () => {
  const { collectEvents, getProvider } = await connectProvider({ apiKey: 'bad-key' });

  const events = await collectEvents([createUserMessage('hello')]);

  expect(events).toMatchObject([{ kind: 'failure', failure: { kind: 'key_rejected' } }]);
  expect(await getProvider()).toMatchObject({ status: 'failed' });
});

test('streams text as deltas and then as one part', async () => {
  const { collectEvents } = await connectProvider();

  const events = await collectEvents([createUserMessage('hello')]);

  expect(events.filter((event) => event.kind === 'text_delta').length).toBeGreaterThan(1);
  expect(listParts(events)).toEqual([
    { kind: 'text', text: 'Hello to you, from the loopback server.' },
  ]);
});

test('streams a tool call', async () => {
  const { collectEvents } = await connectProvider();

  const events = await collectEvents([createUserMessage('open')]);

  expect(listParts(events)).toMatchObject([{ kind: 'tool_call', inputJson: '{"url":"a"}' }]);
  expect(events.at(-1)).toMatchObject({ kind: 'finish', reason: 'tool_calls' });
});

test('sends requests without cookies', async () => {
  const { collectEvents, fetchSpy } = await connectProvider();

  await collectEvents([createUserMessage('hello')]);

  expect(fetchSpy.mock.lastCall?.[1]?.credentials).toBe('omit');
});

test('reports the cost on finish and in the audit log', async () => {
  const { collectEvents, stubResponse, auditLog } = await connectProvider();
  stubResponse(formatChunk([{ text: 'Hi' }], 'STOP'));

  const events = await collectEvents([createUserMessage('hello')]);

  expect(events.at(-1)).toMatchObject({ kind: 'finish', costMicros: 2_250 });
  expect(await firstValueFrom(auditLog.observeEvents(10))).toMatchObject([
    { recipient: new URL(server.url).host, dataKinds: ['Messages'], costMicros: 2_250 },
  ]);
});

test('returns a thought signature unchanged after a JSON round trip', async () => {
  const { collectEvents, stubResponse, getRequestBody } = await connectProvider();
  stubResponse(formatChunk([SIGNED_CALL], 'STOP'));
  const parts = JSON.parse(
    JSON.stringify(listParts(await collectEvents([createUserMessage('open')]))),
  );

  await collectEvents([createUserMessage('open'), { role: 'assistant', parts }]);

  expect(getRequestBody().contents[1].parts).toMatchObject([SIGNED_CALL]);
});

test('sends the image of a tool result inline', async () => {
  const { platform, collectEvents, stubResponse, getRequestBody } = await connectProvider();
  stubResponse(formatChunk([{ text: 'A page' }], 'STOP'));
  await platform.fileStorage.writeBytes('page.jpg', Uint8Array.of(1, 2, 3));
  const call = { callId: '1', toolName: 'open_page' };
  const image = { path: 'page.jpg', mediaType: 'image/jpeg' };

  await collectEvents([
    createUserMessage('open'),
    { role: 'assistant', parts: [{ kind: 'tool_call', ...call, inputJson: '{' }] },
    { role: 'tool', parts: [{ kind: 'tool_result', ...call, text: 'ok', isError: false, image }] },
  ]);

  expect(getRequestBody().contents.at(-1).parts).toContainEqual({
    inlineData: { mimeType: 'image/jpeg', data: 'AQID' },
  });
});

test.each([
  ['the token limit', 'MAX_TOKENS', { kind: 'finish', reason: 'length' }],
  ['a lost connection', undefined, { kind: 'failure', failure: { kind: 'no_connection' } }],
])(
  'keeps the text and drops the call of a reply cut off by %s',
  async (_cause, reason, expectedEvent) => {
    const { collectEvents, stubResponse } = await connectProvider();
    stubResponse(formatChunk([{ text: 'Opening' }, SIGNED_CALL], reason));

    const events = await collectEvents([createUserMessage('open')]);

    expect(listParts(events)).toEqual([{ kind: 'text', text: 'Opening' }]);
    expect(events.at(-1)).toMatchObject(expectedEvent);
  },
);

test('fails with timeout after 60 s without data', async () => {
  const { platform, collectEvents, stubResponse } = await connectProvider();
  stubResponse(formatChunk([{ text: 'Hi' }]), { isFinished: false });

  const events = await collectEvents([createUserMessage('hello')], () =>
    platform.advanceTime(60_000),
  );

  expect(events.at(-1)).toMatchObject({ kind: 'failure', failure: { kind: 'timeout' } });
});

test('ends without a failure when the signal aborts', async () => {
  const { collectEvents, stubResponse } = await connectProvider();
  stubResponse(formatChunk([{ text: 'Hi' }]), { isFinished: false });
  const controller = new AbortController();

  const events = await collectEvents(
    [createUserMessage('hello')],
    () => controller.abort(),
    controller.signal,
  );

  expect(events).toEqual([{ kind: 'text_delta', text: 'Hi' }]);
});

test('fails with no_connection when the request gets no response', async () => {
  const { collectEvents, fetchSpy } = await connectProvider();
  fetchSpy.mockRejectedValue(new Error('fetch failed: host not found'));

  expect(await collectEvents([createUserMessage('hello')])).toMatchObject([
    { failure: { kind: 'no_connection' } },
  ]);
});

test('sends no request while offline', async () => {
  const { platform, collectEvents, fetchSpy, stubResponse } = await connectProvider({
    baseUrl: 'https://api.example',
  });
  stubResponse('');
  platform.setOnline(false);

  expect(await collectEvents([createUserMessage('hello')])).toMatchObject([
    { failure: { kind: 'no_connection' } },
  ]);
  expect(fetchSpy).not.toHaveBeenCalled();
});
