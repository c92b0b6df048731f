import type { IntentBridgeModule } from '../../../modules/intent-bridge/src/IntentBridgeModule';
import { createAppIntents } from './createAppIntents';

/** Resolves with the response to a request that was queued before JavaScript started. */
function answerQueuedRequest(json: string) {
  return new Promise((resolve) => {
    const nativeModule = {
      addListener: jest.fn(),
      takeRequests: async () => [{ id: '1', json }],
      completeRequest: async (_requestId: string, responseJson: string | null) =>
        resolve(responseJson),
    } as unknown as IntentBridgeModule;
    createAppIntents(nativeModule).setHandler(async ({ kind }) => ({ dialog: kind }));
  });
}

test('answers a request that launched the app', async () => {
  expect(await answerQueuedRequest('{"kind":"run_due_checks"}')).toBe(
    '{"dialog":"run_due_checks"}',
  );
});

test('fails a request of an unknown kind', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);

  expect(await answerQueuedRequest('{"kind":"approve"}')).toBeNull();
});
