import { firstValueFrom } from 'rxjs';
import { onTestFinished } from 'vitest';
import { withFakeWeather } from '../../../dev/fakes/withFakeWeather';
import { createScriptedModelClient } from '../../../dev/model/createScriptedModelClient';
import { createScriptedReply } from '../../../dev/model/createScriptedReply';
import { buildText, buildToolCall, type ReplyPart } from '../../../dev/model/replyBuilders';
import type { IntegrationName } from '../../../src/core/integrations/integrationGrants';
import type { ModelRequest } from '../../../src/core/models/ModelClient';
import { isRunActive, type Run } from '../../../src/core/runs/Run';
import type { Platform } from '../../../src/core/services/Platform';
import { connectTestProvider, createTestServices } from '../../support/createTestServices';
import { waitForRun } from '../../support/waitForRun';

/** Returns whether the user accepts the open prompt of `run`. */
type Decide = (run: Run) => boolean;

/** The app's services with `names` turned on, and a model that makes the calls a test asks for. */
export async function setUpIntegrations(
  names: IntegrationName[],
  overrides: Partial<Platform> = {},
) {
  const requests: ModelRequest[] = [];
  let replies: ReplyPart[][] = [];
  const modelClient = createScriptedModelClient((request) => {
    requests.push(request);
    return replies.shift() ?? createScriptedReply(request);
  });
  const services = await createTestServices(
    {
      fetch: withFakeWeather(() => Promise.reject(new TypeError('Unexpected request')), Date.now),
      ...overrides,
    },
    {
      modelBackend: {
        listModels: async () => ({ kind: 'ok', models: [{ remoteName: 'model' }] }),
        createModelClient: () => modelClient,
      },
    },
  );
  onTestFinished(services.closeServices);
  const { runs, chats } = services;
  await connectTestProvider(services);
  for (const name of names) await services.integrationGrants.enableIntegration(name);

  async function answerPrompt({ id, prompt, approvals }: Run, isAccepted: boolean) {
    if (prompt?.kind === 'consent') return runs.answerConsent(id, isAccepted);
    const approvalId = approvals.at(-1)!.id;
    await (isAccepted ? runs.approveAction(id, approvalId) : runs.declineAction(id, approvalId));
  }

  /** Runs a new chat to its end. `prompts` has each consent's title and each approval's kind. */
  async function sendMessage(text: string, decide: Decide = () => true) {
    const { id: chatId } = await chats.createChat();
    const sendResult = await runs.sendMessage(chatId, { text, attachments: [] });
    if (sendResult.kind !== 'started') throw new Error(`sendMessage returned ${sendResult.kind}`);
    const prompts: string[] = [];
    let answeredJson: string | undefined;
    const hasNewPrompt = ({ prompt }: Run) =>
      Boolean(prompt) && JSON.stringify(prompt) !== answeredJson;
    for (;;) {
      const run = await waitForRun(
        runs,
        sendResult.runId,
        (run) => hasNewPrompt(run) || !isRunActive(run),
      );
      if (!isRunActive(run)) break;
      answeredJson = JSON.stringify(run.prompt);
      prompts.push(
        run.prompt?.kind === 'consent'
          ? run.prompt.consent.title
          : `approval:${run.approvals.at(-1)?.kind}`,
      );
      await answerPrompt(run, decide(run));
    }
    const parts = (await chats.listMessages(chatId)).flatMap((message) => message.parts);
    return {
      prompts,
      run: (await firstValueFrom(runs.observeRun(sendResult.runId)))!,
      chat: (await chats.findChat(chatId))!,
      resultText: parts.filter((part) => part.kind === 'tool_result').at(-1)?.text ?? '',
      replyText: parts.filter((part) => part.kind === 'text').at(-1)?.text ?? '',
    };
  }

  function callTool(toolName: string, input: Record<string, unknown>, decide?: Decide) {
    replies = [[buildToolCall(toolName, input)], [buildText('Finished.')]];
    return sendMessage('Do it', decide);
  }

  return { ...services, requests, sendMessage, callTool };
}
