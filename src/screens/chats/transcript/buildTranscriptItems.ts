import type { Message, ResultCard } from '../../../core/chats/Message';
import { isRunActive, type Run } from '../../../core/runs/Run';
import type { StreamingReply } from '../../../core/runs/RunService';

export type TranscriptItem = { id: string } & (
  | { kind: 'user'; message: Message }
  | { kind: 'reply'; text: string; reasoning: string; isStreaming: boolean }
  | { kind: 'run'; run: Run }
  | { kind: 'card'; card: ResultCard }
  | { kind: 'actions'; message: Message; run: Run | undefined; isLatest: boolean }
  | { kind: 'waiting' }
);

export function joinParts(message: Message, kind: 'text' | 'reasoning'): string {
  return message.parts
    .map((part) => (part.kind === kind ? part.text : ''))
    .join('')
    .trim();
}

function buildMessageItems(message: Message): TranscriptItem[] {
  // A message with only context parts is the app's note to the model.
  if (message.parts.every(({ kind }) => kind === 'context')) return [];
  if (message.role === 'user') return [{ kind: 'user', id: message.id, message }];
  if (message.role === 'tool') {
    return message.parts.flatMap((part) =>
      part.kind === 'tool_result' && part.card
        ? [{ kind: 'card' as const, id: `${message.id}/${part.callId}`, card: part.card }]
        : [],
    );
  }
  const text = joinParts(message, 'text');
  if (text === '') return [];
  const reasoning = joinParts(message, 'reasoning');
  return [{ kind: 'reply', id: message.id, text, reasoning, isStreaming: false }];
}

/** Prefers the first text that accompanies a tool call to the first assistant message. */
function findFirstReplyIndex(messages: readonly Message[]): number {
  const textIndex = messages.findIndex(
    (message) =>
      message.parts.some(({ kind }) => kind === 'tool_call') && joinParts(message, 'text') !== '',
  );
  return textIndex === -1 ? messages.findIndex(({ role }) => role === 'assistant') : textIndex;
}

/** The run card follows the run's first reply, or everything when there is none. */
function buildRunItems(
  run: Run,
  messages: Message[],
  reply: StreamingReply | null,
): TranscriptItem[] {
  const firstReplyIndex = findFirstReplyIndex(messages);
  const splitIndex = firstReplyIndex === -1 ? messages.length : firstReplyIndex + 1;
  const before = messages.slice(0, splitIndex).flatMap(buildMessageItems);
  const after = messages.slice(splitIndex).flatMap(buildMessageItems);
  const isWorking = run.state === 'running' || run.state === 'queued';
  const openSection = firstReplyIndex === -1 ? before : after;

  const isReplyStored = messages.some(({ id }) => id === reply?.messageId);
  // After the first step the run card shows progress, so reasoning alone adds no row.
  const hasReplyContent =
    reply && (reply.text !== '' || (reply.reasoning !== '' && run.stepCount === 0));
  if (isRunActive(run) && hasReplyContent && !isReplyStored) {
    const { messageId, text, reasoning } = reply;
    openSection.push({ kind: 'reply', id: messageId, text, reasoning, isStreaming: true });
  } else if (isWorking && firstReplyIndex === -1) {
    openSection.push({ kind: 'waiting', id: `${run.id}/waiting` });
  }

  return [...before, { kind: 'run', id: run.id, run }, ...after];
}

function buildActionItems(
  run: Run | undefined,
  messages: Message[],
  isLatest: boolean,
): TranscriptItem[] {
  const message = messages.at(-1);
  if (
    (run && isRunActive(run)) ||
    message?.role !== 'assistant' ||
    joinParts(message, 'text') === ''
  )
    return [];
  return [{ kind: 'actions', id: `${message.runId}/actions`, message, run, isLatest }];
}

/** True for an earlier run that did nothing and has no reply left, as after Regenerate. */
function isSuperseded(run: Run, messages: Message[]): boolean {
  return run.stepCount === 0 && messages.every(({ role }) => role === 'user');
}

/** Both lists are oldest first. `streamingReply` belongs to the latest run. */
export function buildTranscriptItems(
  messages: readonly Message[],
  runs: readonly Run[],
  streamingReply: StreamingReply | null,
): TranscriptItem[] {
  const messagesByRunId = new Map<string, Message[]>();
  for (const message of messages) {
    messagesByRunId.set(message.runId, [...(messagesByRunId.get(message.runId) ?? []), message]);
  }
  const latestRun = runs.at(-1);
  if (latestRun && !messagesByRunId.has(latestRun.id)) messagesByRunId.set(latestRun.id, []);

  const latestRunId = [...messagesByRunId.keys()].at(-1);
  const runsById = new Map(runs.map((run) => [run.id, run]));
  return [...messagesByRunId].flatMap(([runId, runMessages]) => {
    const run = runsById.get(runId);
    const isLatestRun = run === latestRun;
    const items =
      run && (isLatestRun || !isSuperseded(run, runMessages))
        ? buildRunItems(run, runMessages, isLatestRun ? streamingReply : null)
        : runMessages.flatMap(buildMessageItems);
    return [...items, ...buildActionItems(run, runMessages, runId === latestRunId)];
  });
}
