import { LLMock } from '@copilotkit/aimock';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { createScriptedProviderFetch } from '../../../dev/model/createScriptedProviderFetch';
import { buildText, buildToolCall } from '../../../dev/model/replyBuilders';
import type { Script } from '../../../dev/model/Scenario';
import { getMessageText } from '../../../src/core/chats/getMessageText';
import { providerKindSchema, type ProviderKind } from '../../../src/core/providers/Provider';
import { waitForRunState } from '../../support/waitForRun';
import { setUpChat } from './setUpChat';

const API_KEY = 'valid-key-0123456789';
const QUESTION = { question: 'Which day?' };
const REJECTED_FIELDS = ['temperature', 'top_p', 'top_k'];

const server = new LLMock({
  host: '127.0.0.1',
  port: 0,
  auth: { apiKeys: [API_KEY] },
  policy: { authErrors: 'native', modelCatalog: 'native' },
});
server.on(
  { predicate: ({ messages }) => messages.some(({ role }) => role === 'tool') },
  { content: 'Friday it is.' },
);
server.on(
  { predicate: () => true },
  { toolCalls: [{ name: 'ask_user', arguments: JSON.stringify(QUESTION) }] },
);
beforeAll(() => server.start().then(() => undefined));
afterAll(() => server.stop());

const matchArrayWith = (item: object) => expect.arrayContaining([expect.objectContaining(item)]);
const CHAT_BODY = {
  stream: true,
  tools: matchArrayWith({ function: expect.objectContaining({ name: 'ask_user' }) }),
  messages: matchArrayWith({ role: 'tool', content: expect.stringContaining('Friday') }),
};
const RESPONSES_BODY = {
  store: false,
  include: expect.arrayContaining(['reasoning.encrypted_content']),
  input: matchArrayWith({
    type: 'function_call_output',
    output: expect.stringContaining('Friday'),
  }),
};

const CASES: Record<ProviderKind, { basePath: string; path: string; expectedBody: object }> = {
  gemini: {
    basePath: '/v1beta',
    path: ':streamGenerateContent',
    expectedBody: {
      contents: matchArrayWith({ parts: matchArrayWith({ functionResponse: expect.anything() }) }),
    },
  },
  openai: {
    basePath: '/v1',
    path: '/responses',
    expectedBody: { ...RESPONSES_BODY, tools: matchArrayWith({ strict: false }) },
  },
  xai: { basePath: '/v1', path: '/responses', expectedBody: RESPONSES_BODY },
  anthropic: {
    basePath: '/v1',
    path: '/messages',
    expectedBody: {
      max_tokens: 32_000,
      cache_control: { type: 'ephemeral' },
      messages: matchArrayWith({ content: matchArrayWith({ type: 'tool_result' }) }),
    },
  },
  openrouter: {
    basePath: '/api/v1',
    path: '/chat/completions',
    expectedBody: { ...CHAT_BODY, provider: { data_collection: 'deny' } },
  },
  groq: {
    basePath: '/v1',
    path: '/chat/completions',
    expectedBody: { ...CHAT_BODY, max_tokens: 4_000 },
  },
  deepseek: {
    basePath: '/v1',
    path: '/chat/completions',
    expectedBody: {
      ...CHAT_BODY,
      messages: matchArrayWith({ role: 'assistant', reasoning_content: '' }),
    },
  },
  mistral: {
    basePath: '/v1',
    path: '/chat/completions',
    expectedBody: {
      ...CHAT_BODY,
      messages: matchArrayWith({ tool_call_id: expect.stringMatching(/^[A-Za-z0-9]{9}$/) }),
    },
  },
  custom_openai: { basePath: '/v1', path: '/chat/completions', expectedBody: CHAT_BODY },
};

/** The mock lists older models. A provider that is not yet tested has the catalogue's. */
async function selectCatalogModel({
  services,
  chatId,
  provider: { kind, baseUrl },
}: Awaited<ReturnType<typeof setUpChat>>) {
  const { id, models } = await services.providers.saveProvider({ kind, baseUrl, apiKey: API_KEY });
  if (models[0])
    await services.chats.updateChat(chatId, { modelId: `${id}/${models[0].remoteName}` });
}

async function completeToolConversation({
  services,
  chatId,
  startRun,
}: Awaited<ReturnType<typeof setUpChat>>) {
  const runId = await startRun('Plan a dinner');
  await waitForRunState(services.runs, runId, 'awaiting_user_input');
  await services.runs.answerQuestion(runId, 'Friday');
  await waitForRunState(services.runs, runId, 'succeeded');
  return (await services.chats.listMessages(chatId)).map(getMessageText).at(-1);
}

describe.each(providerKindSchema.options)('%s', (kind) => {
  const { basePath, path, expectedBody } = CASES[kind];
  const baseUrl = kind === 'custom_openai' ? 'https://llm.example' : '';

  test('completes a two-turn tool conversation over HTTP', async () => {
    const fetchSpy = vi.fn(fetch);
    const chat = await setUpChat(
      { fetch: fetchSpy },
      { kind, apiKey: API_KEY, baseUrl: server.url + basePath },
    );
    expect(chat.testResult.kind).toBe('ok');
    await selectCatalogModel(chat);

    expect(await completeToolConversation(chat)).toBe('Friday it is.');

    const [url, init] = fetchSpy.mock.lastCall ?? [];
    const body: object = JSON.parse(String(init?.body));
    expect(String(url)).toContain(path);
    expect(body).toMatchObject(expectedBody);
    expect(REJECTED_FIELDS.filter((field) => field in body)).toEqual([]);
  });

  test('completes a tool conversation with the scripted model', async () => {
    const script: Script = ({ messages }) =>
      messages.at(-1)?.role === 'tool'
        ? [buildText('Friday it is.')]
        : [buildText('One question.'), buildToolCall('ask_user', QUESTION)];
    const chat = await setUpChat(
      { fetch: createScriptedProviderFetch({ script }) },
      { kind, apiKey: API_KEY, baseUrl },
    );

    expect(await completeToolConversation(chat)).toBe('Friday it is.');
  });

  test('reports a rejected key', async () => {
    const { testResult } = await setUpChat({}, { kind, apiKey: 'bad-key', baseUrl });

    expect(testResult).toMatchObject({ failure: { kind: 'key_rejected' } });
  });
});
