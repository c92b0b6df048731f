import { onTestFinished } from 'vitest';
import { z } from 'zod';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createNodeSqliteDriver } from '../../dev/fakes/createNodeSqliteDriver';
import { createScriptedModelClient } from '../../dev/model/createScriptedModelClient';
import { buildText, type ReplyPart } from '../../dev/model/replyBuilders';
import { createAuditLog } from '../../src/core/audit/createAuditLog';
import { createChatService } from '../../src/core/chats/createChatService';
import { openDatabase } from '../../src/core/database/openDatabase';
import type { SqliteDriver } from '../../src/core/database/SqliteDriver';
import type { ModelClient, ModelRequest } from '../../src/core/models/ModelClient';
import type { AvailableModel, ModelService } from '../../src/core/models/ModelService';
import { createRunService } from '../../src/core/runs/createRunService';
import type { RunState } from '../../src/core/runs/Run';
import type { SingleActionTool, Tool } from '../../src/core/tools/Tool';
import { waitForRunState } from './waitForRun';

const MODEL: AvailableModel = {
  id: 'provider/model',
  providerId: 'provider',
  providerLabel: 'Provider',
  remoteName: 'model',
  displayName: 'Model',
  isStarred: false,
  toolSupport: 'supported',
  canReadImages: false,
  canReadPdf: false,
  contextTokenLimit: 1_000_000,
};

export function createTestTool(overrides: Partial<SingleActionTool> = {}): SingleActionTool {
  return {
    name: 'work',
    description: 'A tool for tests.',
    inputSchema: z.object({}).loose(),
    sideEffectLevel: 'none',
    describeStep: () => ({ action: 'tool', title: 'Worked', activeTitle: 'Working' }),
    execute: async () => ({ text: 'ok' }),
    ...overrides,
  };
}

interface RunHarnessOptions {
  tools?: Tool[];
  /** The model's replies in each chat, in order. After them it answers "Finished." */
  replies?: ReplyPart[][];
  modelClient?: ModelClient;
  model?: Partial<AvailableModel>;
  sqlite?: SqliteDriver;
}

/** The run service on real SQLite, with the given tools and model and no other area. */
export async function createRunHarness(options: RunHarnessOptions = {}) {
  const { tools = [], replies = [], sqlite = createNodeSqliteDriver() } = options;
  const device = createFakeDevice();
  const database = await openDatabase({ ...device, sqlite });
  const chats = createChatService({ ...device, database });
  const requests: ModelRequest[] = [];
  const modelClient =
    options.modelClient ??
    createScriptedModelClient((request) => {
      requests.push(request);
      const replyCount = request.messages.filter(({ role }) => role === 'assistant').length;
      return replies[replyCount] ?? [buildText('Finished.')];
    });
  const models: Partial<ModelService> = {
    findModel: async () => ({ ...MODEL, ...options.model }),
    createModelClient: () => modelClient,
  };
  const runs = await createRunService({
    ...device,
    database,
    chats,
    models: models as ModelService,
    auditLog: createAuditLog({ ...device, database }),
    toolSources: [async () => tools],
    toolInstructions: '',
  });

  async function closeHarness() {
    if (database.closed) return;
    await runs.stopAllRuns();
    await database.close();
  }
  onTestFinished(closeHarness);

  async function startRun(text = 'Do it') {
    const { id: chatId } = await chats.createChat();
    const result = await runs.sendMessage(chatId, { text, attachments: [] });
    if (result.kind !== 'started') throw new Error(`sendMessage returned ${result.kind}`);
    const { runId } = result;
    const waitForState = (state: RunState) => waitForRunState(runs, runId, state);
    const waitForApprovalId = async () =>
      (await waitForState('awaiting_approval')).approvals.at(-1)!.id;
    const listToolResults = async () =>
      (await chats.listMessages(chatId))
        .flatMap(({ parts }) => parts)
        .filter((part) => part.kind === 'tool_result');
    return { chatId, runId, waitForState, waitForApprovalId, listToolResults };
  }

  return { device, sqlite, database, chats, runs, requests, startRun, closeHarness };
}
