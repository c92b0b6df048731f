import { filter, firstValueFrom, tap } from 'rxjs';
import { createServices } from '../../src/app/createServices';
import type { Browser } from '../../src/core/browser/Browser';
import { createPageOpener } from '../../src/core/browser/createPageOpener';
import type { ModelRequest } from '../../src/core/models/ModelClient';
import { isRunActive, type Run } from '../../src/core/runs/Run';
import type { RunService } from '../../src/core/runs/RunService';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { createNodeSqliteDriver } from '../fakes/createNodeSqliteDriver';
import { createScriptedProviderFetch } from '../model/createScriptedProviderFetch';
import { createInspectionScript, type InspectionRequest } from './createInspectionScript';
import { readPagePrice, type InspectedPrice } from './readPagePrice';

export interface Inspection {
  /** The text that the model receives from the last call. */
  snapshot: string;
  promptCount: number;
  price: InspectedPrice | null;
  durationMs: number;
  error?: string;
}

export interface PageInspector {
  /** Inspections run one at a time. */
  inspectPage(request: InspectionRequest): Promise<Inspection>;
  close(): Promise<void>;
}

/** Drives the app's real services with a script in place of a model. */
export async function createPageInspector(
  browser: Browser,
  { shouldReadPrice = true, createScript = createInspectionScript } = {},
): Promise<PageInspector> {
  let script = createScript({ url: '' });
  const fetch = createScriptedProviderFetch({
    script: (request: ModelRequest) => script.createReply(request),
  });
  const platform = { ...createFakeDevice({ fetch }), sqlite: createNodeSqliteDriver(), browser };
  const { auditLog, providers, chats, runs, sites, closeServices } = await createServices(platform);
  const pageOpener = createPageOpener({ platform, auditLog, sites });
  const provider = await providers.saveProvider({ kind: 'gemini', apiKey: 'inspect' });
  await providers.testProvider(provider.id);

  return {
    close: closeServices,
    async inspectPage(request) {
      script = createScript(request);
      const chat = await chats.createChat();
      const sent = await runs.sendMessage(chat.id, { text: request.url, attachments: [] });
      if (sent.kind !== 'started') throw new Error(`sendMessage returned ${sent.kind}`);
      const promptCount = await declinePrompts(runs, sent.runId);
      const durationMs = script.getLastCallDurationMs();

      const lastResult = (await chats.listMessages(chat.id))
        .flatMap(({ parts }) => parts)
        .filter((part) => part.kind === 'tool_result')
        .at(-1);
      const snapshot = lastResult?.text ?? '';
      const hasFailed = lastResult?.isError && promptCount === 0;
      const error = hasFailed ? snapshot.split('\n')[0] : script.getError();
      const price = error || !shouldReadPrice ? null : await readPagePrice(pageOpener, request.url);
      return { snapshot, promptCount, price, durationMs, ...(error && { error }) };
    },
  };
}

/** Resolves with the number of prompts once the run has ended. */
async function declinePrompts(runs: RunService, runId: string): Promise<number> {
  const answers = new Map<number, Promise<void>>();
  await firstValueFrom(
    runs.observeRun(runId).pipe(
      filter((run) => run !== null),
      tap((run) => {
        if (run.prompt && !answers.has(run.stepCount)) {
          answers.set(run.stepCount, declinePrompt(runs, run));
        }
      }),
      filter((run) => !isRunActive(run)),
    ),
  );
  await Promise.all(answers.values());
  return answers.size;
}

function declinePrompt(runs: RunService, { id, prompt }: Run): Promise<void> {
  if (prompt?.kind === 'approval') return runs.declineAction(id, prompt.approvalId);
  return prompt?.kind === 'consent' ? runs.answerConsent(id, false) : runs.stopRun(id);
}
