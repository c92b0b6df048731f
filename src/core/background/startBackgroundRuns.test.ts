import { firstValueFrom } from 'rxjs';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { buildToolCall } from '../../../dev/model/replyBuilders';
import { createRunHarness, createTestTool } from '../../../test/support/createRunHarness';
import { waitForRun } from '../../../test/support/waitForRun';
import { startBackgroundRuns } from './startBackgroundRuns';

/** Starts a run and holds it inside its first step, until `finishStep`. */
async function startJob({ isExecutionAvailable = true, hasQuestion = false } = {}) {
  let finishStep = (): void => undefined;
  const stepFinished = new Promise<void>((resolve) => (finishStep = resolve));
  const execute = vi.fn(() => stepFinished.then(() => ({ text: 'ok' })));
  const question = [buildToolCall('ask_user', { question: 'Pay $40 to Luna?', choices: [] })];
  const { device, runs, startRun } = await createRunHarness({
    tools: [createTestTool({ execute })],
    replies: [[buildToolCall('work', {})], ...(hasQuestion ? [question] : [])],
  });
  const { backgroundExecution, notificationCenter } = device;
  backgroundExecution.isAvailable$.next(isExecutionAvailable);
  onTestFinished(
    startBackgroundRuns({ platform: device, runs, notifications: notificationCenter }),
  );
  onTestFinished(() => finishStep());
  const run = await startRun();
  await vi.waitFor(() => expect(execute).toHaveBeenCalled());
  return {
    ...run,
    device,
    runs,
    finishStep,
    getStatus: () => backgroundExecution.status$.value,
    listNotifications: () => notificationCenter.notifications$.value,
    waitForPauseRequest: () =>
      waitForRun(runs, run.runId, ({ pendingInterruption }) => pendingInterruption === 'pause'),
  };
}

describe('with background execution', () => {
  test('finishes a run off screen and notifies', async () => {
    const job = await startJob();

    job.device.setActive(false);
    job.finishStep();

    await expect
      .poll(job.listNotifications)
      .toMatchObject([{ title: 'Your job is done', target: { kind: 'chat', chatId: job.chatId } }]);
  });

  test('releases the execution time when the run ends', async () => {
    const job = await startJob();
    expect(job.getStatus()).toMatchObject({ isWaiting: false });

    job.finishStep();

    await expect.poll(job.getStatus).toBeNull();
  });

  test('pauses when the system revokes the grant', async () => {
    const job = await startJob();
    job.device.setActive(false);

    job.device.backgroundExecution.isAvailable$.next(false);

    expect(await job.waitForPauseRequest()).toMatchObject({ state: 'running' });
  });
});

describe('without background execution', () => {
  async function startPausedJob() {
    const job = await startJob({ isExecutionAvailable: false });
    job.device.setActive(false);
    await job.waitForPauseRequest();
    job.finishStep();
    await job.waitForState('paused');
    return job;
  }

  test('pauses at the step boundary and says so', async () => {
    const job = await startPausedJob();

    await expect.poll(job.listNotifications).toMatchObject([{ title: 'Your job is paused' }]);
  });

  test('resumes on return and removes the notification', async () => {
    const job = await startPausedJob();

    job.device.setActive(true);

    await job.waitForState('succeeded');
    await expect.poll(job.listNotifications).toEqual([]);
  });

  test('does not resume a run that the user paused', async () => {
    const job = await startJob({ isExecutionAvailable: false });
    await job.runs.pauseRun(job.runId);
    await job.waitForPauseRequest();

    job.device.setActive(false);
    job.device.setActive(true);
    job.finishStep();

    await expect.poll(job.getStatus).toMatchObject({ isWaiting: true });
    expect(await firstValueFrom(job.runs.observeRun(job.runId))).toMatchObject({ state: 'paused' });
  });
});

describe('notifications', () => {
  test('sends none for a run that the user watches', async () => {
    const job = await startJob();

    job.finishStep();

    await expect.poll(job.getStatus).toBeNull();
    expect(job.listNotifications()).toEqual([]);
  });

  test('asks for permission when a run is sent to the background', async () => {
    const job = await startJob();
    const { getPermissionStatus } = job.device.notificationCenter;
    expect(await getPermissionStatus()).toBe('undetermined');

    await job.runs.setForeground(job.runId, false);

    await expect.poll(getPermissionStatus).toBe('granted');
    job.finishStep();
  });

  test('reports a question without its text', async () => {
    const job = await startJob({ hasQuestion: true });

    await job.runs.setForeground(job.runId, false);
    job.finishStep();

    await expect
      .poll(job.listNotifications)
      .toMatchObject([{ title: 'The assistant has a question', body: 'Tap to answer.' }]);
  });

  test('removes the notification when the user stops the run', async () => {
    const job = await startJob({ hasQuestion: true });
    job.device.setActive(false);
    job.finishStep();
    await expect.poll(job.listNotifications).toHaveLength(1);

    await job.runs.stopRun(job.runId);

    await expect.poll(job.listNotifications).toEqual([]);
  });
});
