import { firstValueFrom } from 'rxjs';
import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { buildToolCall } from '../../../dev/model/replyBuilders';
import { createRunHarness, createTestTool } from '../../../test/support/createRunHarness';
import { waitForRunState } from '../../../test/support/waitForRun';
import { getMessageText } from '../chats/getMessageText';

const WORK = [buildToolCall('work', {})];
const ASK = [buildToolCall('ask_user', { question: 'Which time?', choices: ['7', '8'] })];
const USAGE = { inputTokens: 1, cachedInputTokens: 0, outputTokens: 1 };
const KEY_FAILURE = { kind: 'key_rejected', providerId: 'provider', providerLabel: 'Provider' };

const createDistinctCalls = (count) =>
  Array.from({ length: count }, (_, index) => [buildToolCall('work', { index })]);

const createEventClient = (events) => ({
  async *sendMessages() {
    yield* events;
  },
});

test('stores a step for each tool call', async () => {
  const { runs, startRun } = await createRunHarness({ tools: [createTestTool()], replies: [WORK] });
  const { runId, waitForState } = await startRun();

  await waitForState('succeeded');

  expect(await firstValueFrom(runs.observeSteps(runId))).toMatchObject([
    { index: 0, title: 'Worked', status: 'succeeded' },
  ]);
});

test('tells the model the date and time zone', async () => {
  const { device, requests, startRun } = await createRunHarness();
  device.clock.setTimeZone('Asia/Tokyo');

  await (await startRun()).waitForState('succeeded');

  expect(requests[0].messages[0].parts.at(-1).text).toMatch(/\w+day \d{4}-.* Asia\/Tokyo/);
});

test('extends the previous request without changing it', async () => {
  const harness = await createRunHarness({ tools: [createTestTool()], replies: [WORK] });

  await (await harness.startRun()).waitForState('succeeded');

  const [first, second] = harness.requests;
  expect({ ...second, messages: second.messages.slice(0, 1) }).toEqual(first);
});

test('returns invalid arguments to the model without executing the tool', async () => {
  const execute = vi.fn();
  const tool = createTestTool({ inputSchema: z.object({ count: z.number() }), execute });
  const run = await (await createRunHarness({ tools: [tool], replies: [WORK] })).startRun();

  await run.waitForState('succeeded');

  expect(execute).not.toHaveBeenCalled();
  expect((await run.listToolResults())[0].text).toMatch(/Invalid arguments.*count/s);
});

test('ends a run after 60 steps', async () => {
  const replies = createDistinctCalls(70);
  const { startRun } = await createRunHarness({ tools: [createTestTool()], replies });

  const run = await (await startRun()).waitForState('failed');

  expect(run).toMatchObject({ stepCount: 60, endReason: { kind: 'step_limit' } });
});

test('ends a run after 15 minutes of active time', async () => {
  const execute = async () => {
    harness.device.advanceTime(8 * 60_000);
    return { text: 'ok' };
  };
  const replies = createDistinctCalls(5);
  const harness = await createRunHarness({ tools: [createTestTool({ execute })], replies });

  const run = await (await harness.startRun()).waitForState('failed');

  expect(run).toMatchObject({ stepCount: 2, endReason: { kind: 'step_limit' } });
});

test('continues a run that reached its limit', async () => {
  const replies = createDistinctCalls(62);
  const { runs, startRun } = await createRunHarness({ tools: [createTestTool()], replies });
  const { chatId, waitForState } = await startRun();
  await waitForState('failed');

  const { runId } = await runs.continueChat(chatId);

  expect((await waitForRunState(runs, runId, 'succeeded')).stepCount).toBe(2);
});

test('warns the model on the third identical call', async () => {
  const replies = Array(3).fill(WORK);
  const run = await (await createRunHarness({ tools: [createTestTool()], replies })).startRun();

  await run.waitForState('succeeded');

  const warnings = (await run.listToolResults()).map(({ text }) => text.includes('progress'));
  expect(warnings).toEqual([false, false, true]);
});

test('ends a run whose calls keep having no effect', async () => {
  const tool = createTestTool({ execute: async () => ({ text: 'same', hasNoEffect: true }) });
  const { startRun } = await createRunHarness({ tools: [tool], replies: createDistinctCalls(9) });

  const run = await (await startRun()).waitForState('failed');

  expect(run).toMatchObject({ stepCount: 6, endReason: { kind: 'no_progress' } });
});

test('takes a message as the answer to an open question', async () => {
  const { runs, startRun } = await createRunHarness({ replies: [ASK] });
  const run = await startRun();
  await run.waitForState('awaiting_user_input');

  await runs.sendMessage(run.chatId, { text: 'Half past eight', attachments: [] });

  await run.waitForState('succeeded');
  expect((await run.listToolResults())[0].text).toBe('Half past eight');
});

test('does not count waiting against the time limit', async () => {
  const { device, runs, startRun } = await createRunHarness({ replies: [ASK] });
  const { runId, waitForState } = await startRun();
  await waitForState('awaiting_user_input');

  device.advanceTime(29 * 60_000);
  await runs.answerQuestion(runId, '8');

  expect((await waitForState('succeeded')).activeMs).toBeLessThan(60_000);
});

test('cancels a run that waits for 30 minutes', async () => {
  const { device, startRun } = await createRunHarness({ replies: [ASK] });
  const { waitForState } = await startRun();
  await waitForState('awaiting_user_input');

  device.advanceTime(30 * 60_000);

  expect((await waitForState('cancelled')).endReason).toEqual({ kind: 'wait_timeout' });
});

test('adds an instruction sent during a tool call after its result', async () => {
  const execute = async (_input, { chatId }) => {
    await harness.runs.sendMessage(chatId, { text: 'Outside, please', attachments: [] });
    return { text: 'ok' };
  };
  const harness = await createRunHarness({ tools: [createTestTool({ execute })], replies: [WORK] });

  await (await harness.startRun()).waitForState('succeeded');

  const { messages } = harness.requests[1];
  expect(messages.map(({ role }) => role)).toEqual(['user', 'assistant', 'tool', 'user']);
  expect(getMessageText(messages[3])).toBe('Outside, please');
});

test('gives every call a result when the run is stopped', async () => {
  const harness = await createRunHarness({
    tools: [createTestTool()],
    replies: [[...ASK, ...WORK]],
  });
  const run = await harness.startRun();
  await run.waitForState('awaiting_user_input');

  await harness.runs.stopRun(run.runId);

  expect((await run.listToolResults()).map(({ toolName }) => toolName)).toEqual([
    'ask_user',
    'work',
  ]);
});

test('pauses at the next step boundary and resumes', async () => {
  const execute = async (_input, { runId }) => {
    await harness.runs.pauseRun(runId);
    return { text: 'ok' };
  };
  const harness = await createRunHarness({ tools: [createTestTool({ execute })], replies: [WORK] });
  const { runId, waitForState } = await harness.startRun();
  await waitForState('paused');
  expect(harness.requests).toHaveLength(1);

  await harness.runs.resumeRun(runId);

  await waitForState('succeeded');
  expect(harness.requests).toHaveLength(2);
});

test('moves the message back into the draft when the first request fails', async () => {
  const modelClient = createEventClient([{ kind: 'failure', failure: KEY_FAILURE }]);
  const { chats, startRun } = await createRunHarness({ modelClient });
  const { chatId, waitForState } = await startRun('Find a dentist');

  await waitForState('failed');

  expect((await chats.findChat(chatId)).draft.text).toBe('Find a dentist');
  expect(await chats.listMessages(chatId)).toEqual([]);
});

test('keeps the partial text of an interrupted reply', async () => {
  const modelClient = createEventClient([
    { kind: 'text_delta', text: 'The first half' },
    { kind: 'failure', failure: { ...KEY_FAILURE, kind: 'no_connection' } },
  ]);
  const { chats, startRun } = await createRunHarness({ modelClient });
  const { chatId, waitForState } = await startRun();

  await waitForState('failed');

  expect((await chats.listMessages(chatId))[1]).toMatchObject({
    parts: [{ text: 'The first half' }],
    isInterrupted: true,
  });
});

test('executes no tool call of a cut-off reply', async () => {
  const execute = vi.fn();
  const modelClient = createEventClient([
    { kind: 'part', part: { kind: 'tool_call', callId: '1', toolName: 'work', inputJson: '{}' } },
    { kind: 'finish', reason: 'length', usage: USAGE },
  ]);
  const harness = await createRunHarness({ modelClient, tools: [createTestTool({ execute })] });

  await (await harness.startRun()).waitForState('failed');

  expect(execute).not.toHaveBeenCalled();
});

test('offers no tools to a model without tool support', async () => {
  const { requests, startRun } = await createRunHarness({ model: { toolSupport: 'unsupported' } });

  await (await startRun()).waitForState('succeeded');

  expect(requests[0].tools).toEqual([]);
});

test('refuses a message over 50,000 characters', async () => {
  const { chats, runs } = await createRunHarness();
  const chat = await chats.createChat();

  const result = await runs.sendMessage(chat.id, { text: 'a'.repeat(50_001), attachments: [] });

  expect(result).toEqual({ kind: 'message_too_long' });
});
