import type { MessagePart, ToolCallPart } from '../chats/Message';
import type { ModelEvent, ModelRequest } from '../models/ModelClient';
import type { AgentLoop } from './AgentLoop';
import type { EndReason, Run } from './Run';
import { RunEndedError } from './RunEndedError';
import type { StreamingReply } from './RunService';

type FinishEvent = Extract<ModelEvent, { kind: 'finish' }>;
type FinalEvent = Extract<ModelEvent, { kind: 'finish' | 'failure' }>;

/**
 * Streams one reply, stores it and returns its tool calls. An incomplete reply keeps its text,
 * loses its tool calls and ends the run.
 */
export async function requestReply(
  loop: AgentLoop,
  request: ModelRequest,
): Promise<ToolCallPart[]> {
  const { controller, cryptography } = loop.scope;
  let reply: StreamingReply = { messageId: cryptography.createUuid(), text: '', reasoning: '' };
  const receivedParts: MessagePart[] = [];
  let finalEvent: FinalEvent | undefined;

  for await (const event of loop.modelClient.sendMessages(request, controller.signal)) {
    if (event.kind === 'text_delta') {
      reply = { ...reply, text: reply.text + event.text };
      loop.onStreamingReply(reply);
    } else if (event.kind === 'reasoning_delta') {
      reply = { ...reply, reasoning: reply.reasoning + event.text };
      loop.onStreamingReply(reply);
    } else if (event.kind === 'part') {
      receivedParts.push(event.part);
    } else {
      finalEvent = event;
    }
  }

  const endReason = getEndReason(finalEvent, receivedParts, controller.signal);
  const partialParts: MessagePart[] = reply.text ? [{ kind: 'text', text: reply.text }] : [];
  const parts = endReason ? partialParts : receivedParts;
  const finish = finalEvent?.kind === 'finish' ? finalEvent : undefined;
  if (parts.length > 0) {
    await loop.transcript.appendMessage({
      id: reply.messageId,
      role: 'assistant',
      parts,
      modelId: loop.context.model.id,
      ...(finish && { usage: finish.usage, costMicros: finish.costMicros }),
      ...(endReason && { isInterrupted: true }),
    });
  }
  loop.onStreamingReply(null);
  if (finish) await controller.updateRun((run) => addUsage(run, finish));
  if (endReason) throw new RunEndedError(endReason);
  return parts.filter((part) => part.kind === 'tool_call');
}

function getEndReason(
  finalEvent: FinalEvent | undefined,
  parts: MessagePart[],
  signal: AbortSignal,
): EndReason | undefined {
  if (signal.aborted) return { kind: 'stopped' };
  if (finalEvent?.kind === 'failure') return { kind: 'model_failure', failure: finalEvent.failure };
  if (finalEvent?.reason === 'refusal') return { kind: 'reply_refused' };
  const isEmpty = parts.every(({ kind }) => kind === 'reasoning');
  if (!finalEvent || finalEvent.reason === 'length' || isEmpty) return { kind: 'reply_cut_off' };
  return undefined;
}

function addUsage(run: Run, { usage, costMicros }: FinishEvent): Run {
  return {
    ...run,
    tokenCount: run.tokenCount + usage.inputTokens + usage.outputTokens,
    costMicros:
      run.costMicros === null || costMicros === undefined ? null : run.costMicros + costMicros,
  };
}
