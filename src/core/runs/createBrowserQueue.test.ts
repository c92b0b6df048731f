import { firstValueFrom, Subject } from 'rxjs';
import { expect, test } from 'vitest';
import { buildToolCall } from '../../../dev/model/replyBuilders';
import { createRunHarness, createTestTool } from '../../../test/support/createRunHarness';

/** Starts one run that holds the browser in `holdBrowser`, then a second run. */
async function startTwoRuns(holdBrowser) {
  const acquired$ = new Subject();
  let isFirstCall = true;
  const tool = createTestTool({
    async execute(_input, context) {
      await context.acquireBrowser();
      if (!isFirstCall) return { text: 'second' };
      isFirstCall = false;
      acquired$.next(true);
      await holdBrowser(context);
      return { text: 'first' };
    },
  });
  const harness = await createRunHarness({ tools: [tool], replies: [[buildToolCall('work', {})]] });
  const isAcquired = firstValueFrom(acquired$);
  const first = await harness.startRun();
  await isAcquired;
  return { ...harness, first, second: await harness.startRun() };
}

const waitForAbort = ({ signal }) => new Promise((resolve) => (signal.onabort = resolve));

test('queues a second browser run until the first ends', async () => {
  const { runs, first, second } = await startTwoRuns(waitForAbort);
  await second.waitForState('queued');

  await runs.stopRun(first.runId);

  expect((await second.waitForState('succeeded')).stepCount).toBe(1);
});

test('stops a queued run', async () => {
  const { runs, second } = await startTwoRuns(waitForAbort);
  await second.waitForState('queued');

  await runs.stopRun(second.runId);

  expect((await second.waitForState('cancelled')).endReason).toEqual({ kind: 'stopped' });
});

test('lets a second run work while the first waits for the user', async () => {
  const { first, second } = await startTwoRuns((context) =>
    context.askQuestion({ text: 'Which?', choices: [] }),
  );

  await second.waitForState('succeeded');

  expect((await first.waitForState('awaiting_user_input')).prompt.kind).toBe('question');
});
