import { firstValueFrom } from 'rxjs';
import { expect, test, vi } from 'vitest';
import { createScriptedProviderFetch } from '../../../dev/model/createScriptedProviderFetch';
import { buildText, buildToolCall } from '../../../dev/model/replyBuilders';
import { regenerateReply } from '../../../src/core/chats/chatCommands';
import { getMessageText } from '../../../src/core/chats/getMessageText';
import { starredModelsSetting } from '../../../src/core/models/modelSettings';
import type { ProviderKind } from '../../../src/core/providers/Provider';
import { monthlyLimitSetting } from '../../../src/core/spending/SpendingService';
import { waitForRunState } from '../../support/waitForRun';
import { setUpChat } from './setUpChat';

const SSE_HEADERS = { 'content-type': 'text/event-stream' };

/** Records the delays of the retry timers, and runs them at once. */
async function setUpProvider(kind: ProviderKind = 'deepseek', baseUrl = '', apiKey = 'test-key') {
  const fetchSpy = vi.fn(createScriptedProviderFetch({ script: () => [buildText('Hello')] }));
  const chat = await setUpChat({ fetch: fetchSpy }, { kind, apiKey, baseUrl });
  const { clock } = chat.services.platform;
  const { setTimer } = clock;
  const retryDelaysMs: number[] = [];
  vi.spyOn(clock, 'setTimer').mockImplementation((callback, delayMs) => {
    if (delayMs >= 60_000 || !fetchSpy.mock.lastCall) return setTimer(callback, delayMs);
    retryDelaysMs.push(delayMs);
    return setTimer(callback, 0);
  });
  fetchSpy.mockClear();
  const getRequestBody = () => JSON.parse(String(fetchSpy.mock.lastCall?.[1]?.body));
  const listMessages = () => chat.services.chats.listMessages(chat.chatId);
  return { ...chat, fetchSpy, retryDelaysMs, getRequestBody, listMessages };
}

function createError(status: number, message = 'Failed', headers = {}): Response {
  return Response.json({ error: { message } }, { status, headers });
}

function formatChunk(delta: object, finishReason?: string): string {
  return `data: ${JSON.stringify({ choices: [{ index: 0, delta, finish_reason: finishReason }] })}\n\n`;
}

function createStream(...chunks: string[]): Response {
  return new Response(chunks.join(''), { headers: SSE_HEADERS });
}

test('retries a 429 after 2 s and 8 s, then fails and keeps the draft', async () => {
  const { services, chatId, fetchSpy, retryDelaysMs, completeRun } = await setUpProvider();
  fetchSpy.mockImplementation(async () => createError(429));

  const run = await completeRun('Hi');

  expect(retryDelaysMs).toEqual([2_000, 8_000]);
  expect(run.endReason).toMatchObject({ failure: { kind: 'rate_limited' } });
  expect((await services.chats.findChat(chatId))?.draft.text).toBe('Hi');
});

test('waits for the Retry-After hint when it exceeds the backoff', async () => {
  const { fetchSpy, retryDelaysMs, completeRun } = await setUpProvider();
  fetchSpy.mockResolvedValueOnce(createError(429, 'Slow down', { 'retry-after': '20' }));

  expect((await completeRun('Hi')).state).toBe('succeeded');
  expect(retryDelaysMs).toEqual([20_000]);
});

test.each([{ 'retry-after': '300' }, { 'x-should-retry': 'false' }])(
  'does not retry after %j',
  async (headers) => {
    const { fetchSpy, completeRun } = await setUpProvider();
    fetchSpy.mockResolvedValueOnce(createError(429, 'Slow down', headers));

    expect((await completeRun('Hi')).state).toBe('failed');
  },
);

test('resets the inactivity timeout on a comment line', async () => {
  const { services, fetchSpy, completeRun } = await setUpProvider();
  const chunks = [
    ...Array<string>(4).fill(': keep-alive\n\n'),
    formatChunk({ content: 'Hi' }, 'stop'),
  ];
  fetchSpy.mockImplementationOnce(async (_url, init) => {
    async function pull(controller: ReadableStreamDefaultController): Promise<void> {
      await new Promise(setImmediate);
      const chunk = chunks.shift();
      if (!chunk) return controller.close();
      services.platform.advanceTime(25_000);
      init?.signal?.throwIfAborted();
      controller.enqueue(new TextEncoder().encode(chunk));
    }
    return new Response(new ReadableStream({ pull }, { highWaterMark: 0 }), {
      headers: SSE_HEADERS,
    });
  });

  expect((await completeRun('Hi')).state).toBe('succeeded');
});

test.each(['deepseek', 'groq', 'mistral', 'openrouter', 'custom_openai'] as const)(
  'keeps the text and drops the tool call when %s disconnects in mid-reply',
  async (kind) => {
    const { fetchSpy, completeRun, listMessages } = await setUpProvider(
      kind,
      'https://llm.example',
    );
    const call = {
      index: 0,
      id: 'call',
      type: 'function',
      function: { name: 'ask_user', arguments: '{}' },
    };
    fetchSpy.mockResolvedValueOnce(
      createStream(formatChunk({ content: 'Part' }), formatChunk({ tool_calls: [call] })),
    );

    const run = await completeRun('Hi');

    expect(run.endReason).toMatchObject({ failure: { kind: 'no_connection' } });
    expect((await listMessages()).at(-1)).toMatchObject({
      isInterrupted: true,
      parts: [{ kind: 'text', text: 'Part' }],
    });
  },
);

test('replaces an interrupted reply on retry', async () => {
  const { services, chatId, fetchSpy, completeRun, waitForLatestRun, listMessages } =
    await setUpProvider();
  fetchSpy.mockResolvedValueOnce(createStream(formatChunk({ content: 'Part' })));
  await completeRun('Hi');

  await regenerateReply(services, chatId);
  await waitForLatestRun();

  expect((await listMessages()).map(getMessageText)).toEqual(['Hi', 'Hello']);
});

test('sends a result for a stopped call, and separates it from the next message for Mistral', async () => {
  const { services, fetchSpy, startRun, completeRun, getRequestBody } =
    await setUpProvider('mistral');
  fetchSpy.mockImplementationOnce(
    createScriptedProviderFetch({
      script: () => [buildToolCall('ask_user', { question: 'When?' })],
    }),
  );
  const runId = await startRun('Hi');
  await waitForRunState(services.runs, runId, 'awaiting_user_input');
  await services.runs.stopRun(runId);

  await completeRun('Never mind');

  const roles = getRequestBody().messages.map(({ role }: { role: string }) => role);
  expect(roles).toEqual(['system', 'user', 'assistant', 'tool', 'assistant', 'user']);
});

test('returns stored reasoning unchanged after a pause in a tool turn', async () => {
  const { services, fetchSpy, startRun, completeRun, getRequestBody } = await setUpProvider();
  const call = {
    index: 0,
    id: 'call',
    type: 'function',
    function: { name: 'ask_user', arguments: '{"question":"When?"}' },
  };
  fetchSpy.mockResolvedValueOnce(
    createStream(
      formatChunk({ reasoning_content: 'I need a day.' }),
      formatChunk({ tool_calls: [call] }, 'tool_calls'),
    ),
  );
  const runId = await startRun('Hi');
  await waitForRunState(services.runs, runId, 'awaiting_user_input');
  await services.runs.stopRun(runId);

  await completeRun('Friday');

  expect(getRequestBody().messages[2]).toMatchObject({ reasoning_content: 'I need a day.' });
});

async function setUpSignedHistory() {
  const chat = await setUpProvider('anthropic');
  await chat.completeRun('Hi');
  await chat.services.chats.deleteMessagesFrom(chat.chatId, 1);
  await chat.services.chats.appendMessage({
    id: 'signed',
    chatId: chat.chatId,
    runId: 'earlier-run',
    role: 'assistant',
    modelId: `${chat.provider.id}/claude-sonnet-5-6`,
    parts: [
      {
        kind: 'reasoning',
        text: 'A greeting.',
        providerMetadata: { anthropic: { signature: 'sig' } },
      },
      { kind: 'text', text: 'Hello' },
    ],
  });
  return chat;
}

test('returns a stored thinking block with its signature', async () => {
  const { completeRun, getRequestBody } = await setUpSignedHistory();

  await completeRun('Again');

  expect(getRequestBody().messages[1].content[0]).toEqual({
    type: 'thinking',
    thinking: 'A greeting.',
    signature: 'sig',
  });
});

test('retries without thinking blocks when their signature is rejected', async () => {
  const { fetchSpy, completeRun, getRequestBody } = await setUpSignedHistory();
  fetchSpy.mockResolvedValueOnce(createError(400, 'Invalid `signature` in `thinking` block'));

  await completeRun('Again');

  expect(getRequestBody().messages[1].content).toEqual([{ type: 'text', text: 'Hello' }]);
});

test('reads price and tool support from the OpenRouter list', async () => {
  const { services } = await setUpProvider('openrouter');

  expect(await firstValueFrom(services.models.observeModels())).toMatchObject([
    { toolSupport: 'supported', price: { input: 2, output: expect.closeTo(10) } },
    { displayName: 'DeepSeek Flash' },
    { toolSupport: 'unsupported', price: { input: 0, output: 0 } },
  ]);
});

test('removes the stars of a deleted provider', async () => {
  const { services, provider } = await setUpProvider();
  await services.models.setModelStarred(`${provider.id}/deepseek-flash`, true);

  await services.providers.deleteProvider(provider.id);

  expect(await services.settings.getSetting(starredModelsSetting)).toEqual([]);
});

test('stores a leading think element as reasoning', async () => {
  const { fetchSpy, completeRun, listMessages } = await setUpProvider(
    'custom_openai',
    'studio.local:1234',
  );
  const chunks = ['<th', 'ink>Plan</th', 'ink>\nHi'].map((content) => formatChunk({ content }));
  fetchSpy.mockResolvedValueOnce(createStream(...chunks, formatChunk({}, 'stop')));

  await completeRun('Hi');

  expect((await listMessages()).at(-1)?.parts).toMatchObject([
    { kind: 'text', text: 'Hi' },
    { kind: 'reasoning', text: 'Plan' },
  ]);
});

test('stops offering tools to a model whose server rejected them', async () => {
  const { fetchSpy, completeRun, getRequestBody } = await setUpProvider(
    'custom_openai',
    'studio.local:1234',
  );
  fetchSpy.mockResolvedValueOnce(createError(400, 'gemma does not support tools'));
  await completeRun('Hi');

  await completeRun('Hi');

  expect(getRequestBody()).not.toHaveProperty('tools');
});

test.each(['192.168.1.20:11434', 'studio.local:1234', 'http://100.64.0.7'])(
  'uses %s offline and without a key',
  async (baseUrl) => {
    const { services, completeRun } = await setUpProvider('custom_openai', baseUrl, '');
    services.platform.setOnline(false);

    expect((await completeRun('Hi')).state).toBe('succeeded');
  },
);

test('erases the key of a custom server when its address changes', async () => {
  const { services, provider } = await setUpProvider('custom_openai', 'studio.local:1234');

  await services.providers.saveProvider(
    { kind: 'custom_openai', apiKey: '', baseUrl: 'other.example' },
    provider.id,
  );

  expect(await services.platform.keychain.getSecret(provider.keyRef)).toBeNull();
});

test('does not move a chat to another provider when its own is deleted', async () => {
  const { services, chatId, provider, completeRun } = await setUpProvider();
  await completeRun('Hi');
  await services.providers.saveProvider({ kind: 'gemini', apiKey: 'test-key' });

  await services.providers.deleteProvider(provider.id);

  expect(await services.runs.sendMessage(chatId, { text: 'Hi', attachments: [] })).toEqual({
    kind: 'no_model',
  });
});

test('sends no paid request once the monthly limit is reached', async () => {
  const { services, fetchSpy, completeRun } = await setUpProvider();
  await services.settings.setSetting(monthlyLimitSetting, 1);
  await completeRun('Hi');

  const run = await completeRun('Hi again');

  expect(run.endReason).toMatchObject({ failure: { kind: 'spending_limit' } });
  expect(fetchSpy).toHaveBeenCalledTimes(1);
});

test('keeps the monthly total after its chat is deleted', async () => {
  const { services, chatId, provider, completeRun } = await setUpProvider();
  const { costMicros } = await completeRun('Hi');

  await services.chats.deleteChat(chatId);

  const month = await firstValueFrom(services.spending.observeMonth(0));
  expect(month.providers).toMatchObject([{ providerId: provider.id, costMicros, requestCount: 1 }]);
});

test('starts the total again in the next month', async () => {
  const { services, completeRun } = await setUpProvider();
  await completeRun('Hi');

  services.platform.advanceTime(32 * 24 * 3_600_000);

  expect((await firstValueFrom(services.spending.observeMonth(0))).costMicros).toBe(0);
});

test('counts tokens for a model without a price', async () => {
  const { services, completeRun } = await setUpProvider('custom_openai', 'studio.local:1234');

  const { tokenCount } = await completeRun('Hi');

  expect((await firstValueFrom(services.spending.observeMonth(0))).unpricedTokenCount).toBe(
    tokenCount,
  );
});
