import type { IntentBridgeModule } from '../../../modules/intent-bridge/src/IntentBridgeModule';
import { intentRequestSchema, type AppIntents } from '../../core/launch/LaunchPlatform';

export function createAppIntents(nativeModule: IntentBridgeModule): AppIntents {
  return {
    setHandler(handler) {
      async function answerRequest({ id, json }: { id: string; json: string }): Promise<void> {
        let responseJson: string | null = null;
        try {
          responseJson = JSON.stringify(await handler(intentRequestSchema.parse(JSON.parse(json))));
        } finally {
          await nativeModule.completeRequest(id, responseJson);
        }
      }

      function answerQueuedRequests(): void {
        nativeModule
          .takeRequests()
          .then((requests) => Promise.all(requests.map(answerRequest)))
          .catch(console.error);
      }

      nativeModule.addListener('onRequestQueued', answerQueuedRequests);
      answerQueuedRequests();
    },
  };
}
