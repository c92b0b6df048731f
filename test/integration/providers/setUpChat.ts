import { firstValueFrom } from 'rxjs';
import { onTestFinished } from 'vitest';
import type { SendResult } from '../../../src/core/runs/RunService';
import type { ProviderInput } from '../../../src/core/providers/providerInputSchema';
import { isRunActive, type Run } from '../../../src/core/runs/Run';
import { createTestServices } from '../../support/createTestServices';
import { waitForRun } from '../../support/waitForRun';

function getRunId(result: SendResult): string {
  if (!('runId' in result)) throw new Error(`Expected a run, received ${result.kind}`);
  return result.runId;
}

/** Returns the app's services with one tested provider and an empty chat. */
export async function setUpChat(
  overrides: Parameters<typeof createTestServices>[0] = {},
  input: ProviderInput = { kind: 'gemini', apiKey: 'test-key' },
) {
  const services = await createTestServices(overrides);
  onTestFinished(() => services.closeServices());
  const provider = await services.providers.saveProvider(input);
  const testResult = await services.providers.testProvider(provider.id);
  const { id: chatId } = await services.chats.createChat();

  const startRun = async (text: string) =>
    getRunId(await services.runs.sendMessage(chatId, { text, attachments: [] }));
  const waitForEnd = (runId: string) =>
    waitForRun(services.runs, runId, (run) => !isRunActive(run));
  return {
    services,
    provider,
    testResult,
    chatId,
    startRun,
    waitForEnd,
    completeRun: async (text: string) => waitForEnd(await startRun(text)),
    async waitForLatestRun(): Promise<Run> {
      const runs = await firstValueFrom(services.runs.observeChatRuns(chatId));
      return waitForEnd(runs.at(-1)?.id ?? '');
    },
  };
}
