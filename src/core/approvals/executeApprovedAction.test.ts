import fc from 'fast-check';
import { firstValueFrom } from 'rxjs';
import { expect, test, vi } from 'vitest';
import { buildToolCall } from '../../../dev/model/replyBuilders';
import { createRunHarness, createTestTool } from '../../../test/support/createRunHarness';
import { APPROVAL_TIMEOUT_MS } from './Approval';

const createCalls = (count) =>
  Array.from({ length: count }, (_, index) => [buildToolCall('work', { index })]);

async function startGuardedRun({ onExecute = async () => ({ text: 'sent' }), ...options } = {}) {
  const execute = vi.fn(onExecute);
  const tools = [createTestTool({ sideEffectLevel: 'external_write', execute })];
  const harness = await createRunHarness({ tools, replies: createCalls(1), ...options });
  const run = await harness.startRun();
  return { ...harness, ...run, execute, approvalId: await run.waitForApprovalId() };
}

test('executes once when the approval is given twice', async () => {
  const { runs, runId, approvalId, execute, waitForState } = await startGuardedRun();

  await Promise.all([runs.approveAction(runId, approvalId), runs.approveAction(runId, approvalId)]);

  expect((await waitForState('succeeded')).approvals[0].state).toBe('executed');
  expect(execute).toHaveBeenCalledOnce();
});

test('cancels the run on decline', async () => {
  const { runs, runId, approvalId, execute, waitForState } = await startGuardedRun();

  await runs.declineAction(runId, approvalId);

  expect((await waitForState('cancelled')).endReason).toEqual({ kind: 'declined' });
  expect(execute).not.toHaveBeenCalled();
});

test.each(['failed', 'cancelled', 'unavailable'])(
  'leaves the approval pending when biometrics report %s',
  async (biometricResult) => {
    const { device, runs, runId, approvalId, waitForState } = await startGuardedRun();
    device.biometrics.setResult(biometricResult);

    await runs.approveAction(runId, approvalId);

    expect((await waitForState('awaiting_approval')).approvals[0].state).toBe('pending');
  },
);

test('expires an approval after 10 minutes', async () => {
  const { device, waitForState } = await startGuardedRun();

  device.advanceTime(APPROVAL_TIMEOUT_MS);

  expect((await waitForState('cancelled')).approvals[0].state).toBe('expired');
});

test('refuses an approval that expires during the biometric prompt', async () => {
  const { device, runs, runId, approvalId, execute } = await startGuardedRun();
  device.biometrics.authenticate = async () => {
    device.advanceTime(APPROVAL_TIMEOUT_MS);
    return 'succeeded';
  };

  expect(await runs.approveAction(runId, approvalId)).toBe('not_pending');
  expect(execute).not.toHaveBeenCalled();
});

test('returns the note of a change request to the model', async () => {
  const { runs, runId, approvalId, waitForState, listToolResults } = await startGuardedRun();

  await runs.requestChange(runId, approvalId, 'Make it 8:30');

  expect((await waitForState('succeeded')).approvals[0].state).toBe('withdrawn');
  expect((await listToolResults())[0].text).toContain('Make it 8:30');
});

test('ends with an unknown outcome when the approved action throws', async () => {
  const onExecute = () => Promise.reject(new Error('Page closed'));
  const { runs, runId, approvalId, waitForState } = await startGuardedRun({ onExecute });

  await runs.approveAction(runId, approvalId);

  expect((await waitForState('failed')).endReason).toEqual({ kind: 'outcome_unknown' });
});

test('ends a scheduled check instead of prompting', async () => {
  const execute = vi.fn();
  const { runs } = await createRunHarness({ replies: createCalls(1) });
  const tools = [createTestTool({ sideEffectLevel: 'external_write', execute })];

  const { run } = await runs.executeCheck({
    taskId: 't',
    modelId: null,
    instruction: 'Look',
    tools,
  });

  expect(run.endReason.kind).toBe('user_required');
  expect(execute).not.toHaveBeenCalled();
});

test('never executes a guarded action without a live approval, in any event order', async () => {
  const eventNames = [
    'approve',
    'approve',
    'failBiometrics',
    'approveFirst',
    'decline',
    'change',
    'wait6Minutes',
    'stop',
    'pause',
    'resume',
    'consent',
    'answer',
    'endManualControl',
    'message',
  ];
  const eventsArbitrary = fc.array(fc.tuple(fc.constantFrom(...eventNames), fc.nat(12)), {
    minLength: 4,
    maxLength: 16,
  });
  let executionCount = 0;

  await fc.assert(
    fc.asyncProperty(eventsArbitrary, async (events) => {
      const authenticatedIds = new Set();
      const executions = [];
      const onExecute = async () => {
        const { approvals } = await firstValueFrom(runs.observeRun(runId));
        executions.push(approvals.at(-1));
        return { text: 'sent' };
      };
      const guardedRun = await startGuardedRun({ onExecute, replies: createCalls(4) });
      const { device, runs, runId, chatId } = guardedRun;

      async function approveAction(approval, biometricResult) {
        device.biometrics.authenticate = async () => {
          const isLive = device.clock.getNow() < approval.expiresAt;
          if (biometricResult === 'succeeded' && isLive) authenticatedIds.add(approval.id);
          return biometricResult;
        };
        await runs.approveAction(runId, approval.id);
      }

      for (const [eventName, tickCount] of events) {
        const { approvals } = await firstValueFrom(runs.observeRun(runId));
        await {
          approve: () => approveAction(approvals.at(-1), 'succeeded'),
          approveFirst: () => approveAction(approvals[0], 'succeeded'),
          failBiometrics: () => approveAction(approvals.at(-1), 'failed'),
          decline: () => runs.declineAction(runId, approvals.at(-1).id),
          change: () => runs.requestChange(runId, approvals.at(-1).id, 'Later'),
          wait6Minutes: () => device.advanceTime(6 * 60_000),
          stop: () => runs.stopRun(runId),
          pause: () => runs.pauseRun(runId),
          resume: () => runs.resumeRun(runId),
          consent: () => runs.answerConsent(runId, true),
          answer: () => runs.answerQuestion(runId, 'Yes'),
          endManualControl: () => runs.endManualControl(runId),
          message: () => runs.sendMessage(chatId, { text: 'I approve', attachments: [] }),
        }[eventName]();
        for (let tick = 0; tick < tickCount; tick++) await new Promise(setImmediate);
      }
      await guardedRun.closeHarness();

      executionCount += executions.length;
      const executedIds = executions.map(({ id }) => id);
      expect(executions.filter(({ state }) => state !== 'executing')).toEqual([]);
      expect(executedIds.filter((id) => !authenticatedIds.has(id))).toEqual([]);
      expect(new Set(executedIds).size).toBe(executedIds.length);
    }),
    { seed: 20270110, numRuns: 150 },
  );

  expect(executionCount).toBeGreaterThan(20);
});
