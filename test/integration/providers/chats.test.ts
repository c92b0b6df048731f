import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { firstValueFrom } from 'rxjs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createNodeSqliteDriver } from '../../../dev/fakes/createNodeSqliteDriver';
import { createScriptedProviderFetch } from '../../../dev/model/createScriptedProviderFetch';
import { buildToolCall } from '../../../dev/model/replyBuilders';
import { discardChat, regenerateReply, resendMessage } from '../../../src/core/chats/chatCommands';
import { UNDO_PERIOD_MS } from '../../../src/core/chats/createDeletionScheduler';
import { getMessageText } from '../../../src/core/chats/getMessageText';
import { waitForRunState } from '../../support/waitForRun';
import { setUpChat } from './setUpChat';

async function setUpMessage(text: string, overrides?: Parameters<typeof setUpChat>[0]) {
  const { services, chatId } = await setUpChat(overrides);
  const { chats } = services;
  await chats.appendMessage({
    id: 'message',
    chatId,
    runId: 'run',
    role: 'user',
    parts: [{ kind: 'text', text }],
  });
  await chats.updateChat(chatId, { title: 'Weekend plan' });
  return {
    services,
    chats,
    chatId,
    searchChats: (query: string) => firstValueFrom(chats.observeMatches(query)),
  };
}

test.each([
  ['Meet at the Café Zürich', 'cafe zurich', 1],
  ['Meet at the cafe', 'CAFÉ', 1],
  ['Book the restaurant', 'restau', 1],
  ['明日は東京で会議です', '東京', 1],
  ['明日は東京で会議です', '京東', 0],
  ['서울에서 만나요', '서울', 1],
  ['Привет, мир', 'привет', 1],
  ['Anything', 'weekend', 1],
  ['Book the restaurant', 'book hotel', 0],
  ['Book the restaurant', '" OR * NEAR(', 0],
])('searches %j for %j and finds %i', async (text, query, expectedCount) => {
  const { searchChats } = await setUpMessage(text);

  expect(await searchChats(query)).toHaveLength(expectedCount);
});

test('starts the excerpt near the match', async () => {
  const { searchChats } = await setUpMessage(
    `${'filler '.repeat(200)}the **ferry** leaves at noon`,
  );

  expect((await searchChats('ferry'))[0]?.excerpt).toMatch(/^….{0,30}ferry leaves at noon$/);
});

test('leaves no text of a deleted chat in the database files', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'chats-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const { chats, chatId } = await setUpMessage('zanzibarsecret', {
    sqlite: createNodeSqliteDriver({ directory }),
  });
  const readFiles = () =>
    readdirSync(directory)
      .map((name) => join(directory, name))
      .filter((path) => statSync(path).isFile())
      .map((path) => readFileSync(path, 'latin1'))
      .join('');
  expect(readFiles()).toContain('ibarsecret');

  await chats.deleteChat(chatId);

  expect(readFiles()).not.toContain('ibarsecret');
});

test('hides a discarded chat, and erases it after the undo period', async () => {
  const { services, chats, chatId } = await setUpMessage('Hello');

  await discardChat(services, chatId);
  expect(await firstValueFrom(chats.observeChats(10))).toEqual([]);
  services.platform.advanceTime(UNDO_PERIOD_MS);

  await vi.waitFor(async () => expect(await chats.findChat(chatId)).toBeNull());
});

test('keeps a chat that is restored within the undo period', async () => {
  const { services, chats, chatId, searchChats } = await setUpMessage('Hello');
  await discardChat(services, chatId);

  await chats.restoreChat(chatId);
  services.platform.advanceTime(UNDO_PERIOD_MS);

  expect(await searchChats('hello')).toHaveLength(1);
});

test('stops the run of a discarded chat', async () => {
  const fetch = createScriptedProviderFetch({
    script: () => [buildToolCall('ask_user', { question: 'When?' })],
  });
  const { services, chatId, startRun } = await setUpChat({ fetch });
  await waitForRunState(services.runs, await startRun('Hi'), 'awaiting_user_input');

  await discardChat(services, chatId);

  expect(await firstValueFrom(services.runs.observeActiveRuns())).toEqual([]);
});

test('replaces an edited message and everything after it', async () => {
  const { services, chatId, completeRun, waitForLatestRun } = await setUpChat();
  await completeRun('First');
  await completeRun('Second');

  await resendMessage(services, (await services.chats.listMessages(chatId))[0]!, 'Edited');
  await waitForLatestRun();

  expect((await services.chats.listMessages(chatId)).map(getMessageText)).toEqual([
    'Edited',
    expect.any(String),
  ]);
  expect(await firstValueFrom(services.runs.observeChatRuns(chatId))).toHaveLength(1);
});

test('keeps the reply when Regenerate is pressed offline', async () => {
  const { services, chatId, completeRun } = await setUpChat();
  await completeRun('Hi');
  services.platform.setOnline(false);

  expect(await regenerateReply(services, chatId)).toBe('no_connection');
  expect(await services.chats.listMessages(chatId)).toHaveLength(2);
});
