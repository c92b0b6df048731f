import { declareTool } from '../tools/declareTool';
import type { AgentLoop } from './AgentLoop';
import { compactMessages } from './compactMessages';
import { createProgressMonitor } from './createProgressMonitor';
import { executeReplyCalls } from './executeReplyCalls';
import { passStepBoundary, TAKEOVER_NOTICE } from './passStepBoundary';
import { requestReply } from './requestReply';
import { appendDraft, appendNotice } from './userMessages';

/** Alternates model replies and tool calls. Returns after the final reply; any other end throws. */
export async function runAgentLoop(loop: AgentLoop): Promise<void> {
  const { scope, transcript, systemPrompt, context } = loop;
  const recordProgress = createProgressMonitor();

  for (;;) {
    if (await passStepBoundary(scope)) {
      await appendNotice(transcript, TAKEOVER_NOTICE, scope);
    }
    await appendPendingInstructions(loop);

    const messages = compactMessages(transcript.messages, context.model.contextTokenLimit);
    const tools = loop.tools.map(declareTool);
    const calls = await requestReply(loop, { systemPrompt, tools, messages });
    if (calls.length > 0) {
      await executeReplyCalls(loop, calls, recordProgress);
    } else if ((await scope.controller.getRun()).pendingInstructions.length === 0) {
      return;
    }
  }
}

async function appendPendingInstructions(loop: AgentLoop): Promise<void> {
  const { controller } = loop.scope;
  for (const instruction of (await controller.getRun()).pendingInstructions) {
    await appendDraft(loop.transcript, instruction, loop.scope);
    await controller.updateRun((run) => ({
      ...run,
      pendingInstructions: run.pendingInstructions.slice(1),
    }));
  }
}
