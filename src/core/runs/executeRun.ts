import type { ToolContext } from '../tools/Tool';
import type { RunController } from './createRunController';
import { createSystemPrompt } from './createSystemPrompt';
import { endRun, restoreDrafts } from './endRun';
import type { EndReason, Run } from './Run';
import { runAgentLoop } from './runAgentLoop';
import { RunEndedError } from './RunEndedError';
import type { RunDependencies, RunRequest } from './RunRequest';
import type { RunScope } from './RunScope';
import type { StreamingReply } from './RunService';
import { askQuestion, requestConsent, requestManualControl } from './userPrompts';

/** Takes a stored run through the agent loop to its final state. */
export async function executeRun(
  dependencies: RunDependencies,
  request: RunRequest,
  controller: RunController,
  onStreamingReply: (reply: StreamingReply | null) => void,
): Promise<Run> {
  const { model, transcript, chatId, draft } = request;
  const scope: RunScope = { ...dependencies, controller, canPrompt: !request.taskId };
  const initialMessageCount = transcript.messages.length;
  let endReason: EndReason | undefined;
  try {
    const tools = model.toolSupport === 'unsupported' ? [] : await request.loadTools();
    await runAgentLoop({
      scope,
      tools,
      transcript,
      context: createToolContext(request, scope),
      modelClient: dependencies.models.createModelClient(model),
      systemPrompt: createSystemPrompt(tools.length > 0, dependencies.toolInstructions),
      onStreamingReply,
    });
  } catch (error) {
    endReason = toEndReason(error);
  }

  onStreamingReply(null);
  // In reverse, so that the page closes before the next run gets the browser.
  for (const cleanup of [...controller.cleanups].reverse()) {
    await cleanup().catch((error: unknown) => (endReason ??= toEndReason(error)));
  }
  const isUnanswered = transcript.messages.length === initialMessageCount;
  if (draft && isUnanswered && endReason?.kind === 'model_failure') {
    await restoreDrafts(dependencies.chats, chatId, [draft]);
    await dependencies.chats.deleteMessagesFrom(chatId, initialMessageCount - 1);
  }
  await controller.updateRun((run) => run);
  return endRun(dependencies, controller.runId, endReason);
}

function createToolContext(
  { chatId, model, transcript }: RunRequest,
  scope: RunScope,
): ToolContext {
  const { controller } = scope;
  return {
    runId: controller.runId,
    chatId: chatId || null,
    model,
    signal: controller.signal,
    getConversationFacts: transcript.getFacts,
    addConsentKey: transcript.addConsentKey,
    markPrivateData: transcript.markPrivateData,
    listAttachments: () =>
      transcript.messages.flatMap(({ parts }) =>
        parts.filter((part) => part.kind === 'attachment'),
      ),
    requestConsent: (consent) => requestConsent(scope, consent),
    requestManualControl: (manualControl) => requestManualControl(scope, manualControl),
    askQuestion: (question) => askQuestion(scope, question),
    acquireBrowser: controller.acquireBrowser,
    async setPage(page) {
      await controller.updateRun((run) => ({ ...run, page }));
    },
    async setConfirmation(confirmation) {
      await controller.updateRun((run) => {
        const executedApproval = run.approvals.filter(({ state }) => state === 'executed').at(-1);
        const approvals = run.approvals.map((approval) =>
          approval === executedApproval ? { ...approval, confirmation } : approval,
        );
        return { ...run, approvals };
      });
    },
    addManualControlListener: (listener) => controller.manualControlListeners.push(listener),
    addCleanup: (cleanup) => controller.cleanups.push(cleanup),
  };
}

function toEndReason(error: unknown): EndReason {
  if (error instanceof RunEndedError) return error.endReason;
  const errorMessage = error instanceof Error ? error.message : String(error);
  return { kind: 'internal_error', errorMessage };
}
