import { concatMap, distinctUntilChanged, filter, firstValueFrom } from 'rxjs';
import { createServices } from '../../src/app/createServices';
import type { Browser } from '../../src/core/browser/Browser';
import type { FileStorage } from '../../src/core/device/DevicePlatform';
import type { IntegrationName } from '../../src/core/integrations/integrationGrants';
import type { ModelBackend } from '../../src/core/models/ModelBackend';
import type { ModelRequest } from '../../src/core/models/ModelClient';
import { isRunActive, type Run } from '../../src/core/runs/Run';
import type { RunService } from '../../src/core/runs/RunService';
import type { RunStep } from '../../src/core/runs/RunStep';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { createNodeSqliteDriver } from '../fakes/createNodeSqliteDriver';
import { withFakeWeather } from '../fakes/withFakeWeather';
import { createScriptedModelClient } from '../model/createScriptedModelClient';
import { createScriptedProviderFetch } from '../model/createScriptedProviderFetch';
import type { ReplyPart } from '../model/replyBuilders';
import { loadSampleProfile } from '../sample-data/loadSampleProfile';

export interface UnattendedChatOptions {
  browser: Browser;
  userText: string;
  /** The integrations to turn on, each backed by its fake. */
  integrationNames?: IntegrationName[];
  createReply(request: ModelRequest, fileStorage: FileStorage): Promise<ReplyPart[]>;
  /** Receives a description of each prompt for the user and of its automatic answer. */
  onPrompt?(description: string): void;
}

const DEFAULT_ANSWER = 'Use your best judgement.';

function createModelBackend(
  createReply: (request: ModelRequest) => Promise<ReplyPart[]>,
): ModelBackend {
  return {
    listModels: async () => ({
      kind: 'ok',
      models: [
        {
          remoteName: 'unattended',
          toolSupport: 'supported',
          canReadImages: true,
          contextTokenLimit: 200_000,
        },
      ],
    }),
    createModelClient: () => ({
      async *sendMessages(request, signal) {
        const reply = await createReply(request);
        yield* createScriptedModelClient(() => reply).sendMessages(request, signal);
      },
    }),
  };
}

/** Agrees to the run's prompt, and returns what was asked and answered. */
async function answerPrompt(runs: RunService, { id, prompt, approvals }: Run): Promise<string> {
  switch (prompt?.kind) {
    case 'approval':
      return `Approval ${JSON.stringify(approvals.at(-1))}: ${await runs.approveAction(id, prompt.approvalId)}`;
    case 'consent':
      await runs.answerConsent(id, true);
      return `Consent "${prompt.consent.title}": granted`;
    case 'question': {
      const answer = prompt.question.choices[0] ?? DEFAULT_ANSWER;
      await runs.answerQuestion(id, answer);
      return `Question "${prompt.question.text}": ${answer}`;
    }
    default:
      await runs.endManualControl(id);
      return `Manual control ${JSON.stringify(prompt)}: handed back unchanged`;
  }
}

/** Runs one chat through the app's services, with the sample profile and a user who agrees. */
export async function runUnattendedChat(
  options: UnattendedChatOptions,
): Promise<{ run: Run; steps: RunStep[] }> {
  const { browser, userText, integrationNames = [], createReply, onPrompt } = options;
  const device = createFakeDevice({
    fetch: withFakeWeather(createScriptedProviderFetch(), Date.now),
  });
  const modelBackend = createModelBackend((request) => createReply(request, device.fileStorage));
  const platform = { ...device, sqlite: createNodeSqliteDriver(), browser };
  const services = await createServices(platform, { modelBackend });
  const { providers, chats, runs } = services;
  try {
    const provider = await providers.saveProvider({ kind: 'gemini', apiKey: 'unattended' });
    await providers.testProvider(provider.id);
    await loadSampleProfile(services);
    for (const name of integrationNames) await services.integrationGrants.enableIntegration(name);
    const chat = await chats.createChat();
    const sent = await runs.sendMessage(chat.id, { text: userText, attachments: [] });
    if (sent.kind !== 'started') throw new Error(`sendMessage returned ${sent.kind}`);

    const run = await firstValueFrom(
      runs.observeRun(sent.runId).pipe(
        filter((run) => run !== null),
        distinctUntilChanged(Object.is, ({ state, prompt }) => JSON.stringify([state, prompt])),
        concatMap(async (run) => {
          const description = run.prompt && (await answerPrompt(runs, run));
          if (description) onPrompt?.(description);
          return run;
        }),
        filter((run) => !isRunActive(run)),
      ),
    );
    return { run, steps: await firstValueFrom(runs.observeSteps(run.id)) };
  } finally {
    await services.closeServices();
  }
}
