import type { ToolCallPart, ToolResultPart } from '../chats/Message';
import { ActionRefusedError } from '../tools/ActionRefusedError';
import { executeToolCall } from '../tools/executeToolCall';
import type { Tool, ToolResult } from '../tools/Tool';
import type { AgentLoop } from './AgentLoop';
import type { Progress } from './createProgressMonitor';
import { RunEndedError } from './RunEndedError';
import { createUnfinishedResult, describeUnfinishedCall } from './unfinishedCalls';

const REPEAT_NOTICE =
  'This is not making progress. Try a different way, or stop and tell the user what you tried.';

/**
 * Executes one reply's calls in order and stores a result for every one of them, however the run
 * ends, because providers reject a history with an unanswered call.
 */
export async function executeReplyCalls(
  loop: AgentLoop,
  calls: ToolCallPart[],
  recordProgress: (call: ToolCallPart, result: ToolResult) => Progress,
): Promise<void> {
  const results: ToolResultPart[] = [];
  let unfinishedText = 'Not done.';
  try {
    for (const call of calls) {
      const result = await executeToolCall(call, loop);
      const progress = recordProgress(call, result);
      results.push(createResultPart(call, result, progress));
      if (result.addedTool) addTool(loop, result.addedTool);
      if (result.hasPrivateData) await loop.transcript.markPrivateData();
      if (progress === 'stalled') throw new RunEndedError({ kind: 'no_progress' });
    }
  } catch (error) {
    if (error instanceof RunEndedError) unfinishedText = describeUnfinishedCall(error.endReason);
    if (!(error instanceof ActionRefusedError)) throw error;
    unfinishedText = error.message;
  } finally {
    const unfinishedResults = calls
      .slice(results.length)
      .map((call) => createUnfinishedResult(call, unfinishedText));
    await loop.transcript.appendMessage({
      id: loop.scope.cryptography.createUuid(),
      role: 'tool',
      parts: [...results, ...unfinishedResults],
    });
  }
}

function addTool(loop: AgentLoop, tool: Tool): void {
  loop.tools = [...loop.tools.filter(({ name }) => name !== tool.name), tool];
}

function createResultPart(
  { callId, toolName }: ToolCallPart,
  { text, isError = false, image, card }: ToolResult,
  progress: Progress,
): ToolResultPart {
  return {
    kind: 'tool_result',
    callId,
    toolName,
    text: progress === 'advancing' ? text : `${text}\n${REPEAT_NOTICE}`,
    isError,
    ...(image && { image }),
    ...(card && { card }),
  };
}
