import { expect, test } from 'vitest';
import { createRunHarness } from '../../../test/support/createRunHarness';
import { resolveRunTarget } from './resolveRunTarget';

test('opens the chat when the approval’s run has ended', async () => {
  const { runs, startRun } = await createRunHarness();
  const { runId, chatId, waitForState } = await startRun();
  await waitForState('succeeded');

  expect(await resolveRunTarget(runs, { kind: 'approval', runId })).toEqual({
    kind: 'chat',
    chatId,
  });
});
