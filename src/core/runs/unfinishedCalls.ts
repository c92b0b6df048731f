import { match } from 'ts-pattern';
import type { ToolCallPart, ToolResultPart } from '../chats/Message';
import type { EndReason } from './Run';

/** Returns what the model is told, in a later turn, about a call that the run's end cut short. */
export function describeUnfinishedCall({ kind }: EndReason): string {
  return match(kind)
    .with('declined', () => 'The user declined the final step. It was not done.')
    .with('approval_expired', () => 'The approval expired. The final step was not done.')
    .with(
      'outcome_unknown',
      () => 'The approved action may or may not have happened. Never repeat it; check the site.',
    )
    .otherwise(() => 'The run ended before this call finished, and the page was closed.');
}

export function createUnfinishedResult(
  { callId, toolName }: ToolCallPart,
  text: string,
): ToolResultPart {
  return { kind: 'tool_result', callId, toolName, text, isError: true };
}
