import { firstValueFrom } from 'rxjs';
import { expect, test, vi } from 'vitest';
import { buildToolCall } from '../../../dev/model/replyBuilders';
import { createRunHarness, createTestTool } from '../../../test/support/createRunHarness';

const COLLECTION_NAMES = ['chats', 'messages', 'runs', 'run_steps'];

/**
 * Approves one action and returns what a kill after each write would have left in the database,
 * with the number of requests sent by then.
 */
async function recordKillPoints() {
  const killPoints = [];
  const stored = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, new Map()]));
  let requestCount = 0;
  const recordKillPoint = () => killPoints.push({ stored: structuredClone(stored), requestCount });
  const execute = async () => {
    requestCount += 1;
    recordKillPoint();
    return { text: 'sent' };
  };
  const harness = await createRunHarness({
    tools: [createTestTool({ sideEffectLevel: 'external_write', execute })],
    replies: [[buildToolCall('work', {})]],
  });
  harness.database.$.subscribe(({ collectionName, documentData }) => {
    const fields = Object.entries(documentData).filter(([name]) => !name.startsWith('_'));
    stored[collectionName]?.set(documentData.id, Object.fromEntries(fields));
    if (stored.runs.size > 0) recordKillPoint();
  });
  const { runId, chatId, waitForApprovalId, waitForState } = await harness.startRun();
  await harness.runs.approveAction(runId, await waitForApprovalId());
  await waitForState('succeeded');
  await harness.closeHarness();
  return { killPoints, runId, chatId };
}

async function restartAtEachKillPoint() {
  const { killPoints, runId, chatId } = await recordKillPoints();
  const restarts = [];
  for (const { stored, requestCount } of killPoints) {
    const killedApp = await createRunHarness();
    for (const name of COLLECTION_NAMES) {
      await killedApp.database[name].bulkInsert([...stored[name].values()]);
    }
    await killedApp.closeHarness();

    const execute = vi.fn();
    const tools = [createTestTool({ sideEffectLevel: 'external_write', execute })];
    const app = await createRunHarness({ tools, sqlite: killedApp.sqlite });
    const run = await firstValueFrom(app.runs.observeRun(runId));
    for (const { id } of run.approvals) await app.runs.approveAction(runId, id);
    const parts = (await app.chats.listMessages(chatId)).flatMap((message) => message.parts);
    await app.closeHarness();
    restarts.push({ run, parts, requestCount, repeatCount: execute.mock.calls.length });
  }
  expect(restarts.length).toBeGreaterThan(10);
  return restarts;
}

test('sends no request after a restart, wherever the app was killed', async () => {
  const restarts = await restartAtEachKillPoint();

  expect(restarts.filter(({ repeatCount }) => repeatCount > 0)).toEqual([]);
});

test('gives every interrupted run a final state', async () => {
  const restarts = await restartAtEachKillPoint();

  expect(new Set(restarts.map(({ run }) => run.state))).toEqual(new Set(['failed', 'succeeded']));
});

test('never reports a sent request as not sent', async () => {
  const restarts = await restartAtEachKillPoint();

  const states = restarts
    .filter(({ requestCount }) => requestCount > 0)
    .map(({ run }) => run.approvals[0].state);
  expect(new Set(states)).toEqual(new Set(['outcome_unknown', 'executed']));
});

test('gives every interrupted tool call a result', async () => {
  const restarts = await restartAtEachKillPoint();

  for (const { parts } of restarts) {
    const countParts = (kind) => parts.filter((part) => part.kind === kind).length;
    expect(countParts('tool_result')).toBe(countParts('tool_call'));
  }
});
