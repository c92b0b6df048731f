import type { ToolCallPart } from '../chats/Message';
import type { ToolResult } from '../tools/Tool';

const RECENT_CALL_COUNT = 12;
const WARNING_COUNT = 3;
const STALL_COUNT = 6;

export type Progress = 'advancing' | 'repeating' | 'stalled';

/**
 * Returns a function that records each call and reports whether the agent gets anywhere. It counts
 * consecutive calls without effect, and recent calls with the same arguments and the same result.
 */
export function createProgressMonitor(): (call: ToolCallPart, result: ToolResult) => Progress {
  let recentSignatures: string[] = [];
  let ineffectiveCallCount = 0;

  return (call, result) => {
    const signature = [call.toolName, call.inputJson, result.text].join('\n');
    recentSignatures = [...recentSignatures, signature].slice(-RECENT_CALL_COUNT);
    ineffectiveCallCount = result.isError || result.hasNoEffect ? ineffectiveCallCount + 1 : 0;
    const repeatCount = recentSignatures.filter((recent) => recent === signature).length;
    const count = Math.max(repeatCount, ineffectiveCallCount);
    if (count >= STALL_COUNT) return 'stalled';
    return count >= WARNING_COUNT ? 'repeating' : 'advancing';
  };
}
