import type { MessagePart } from '../chats/Message';
import type { ModelClient, ModelEvent, ModelMessage, ModelRequest } from '../models/ModelClient';
import type { ModelFailure } from '../models/ModelFailure';
import { delimitUntrustedText } from '../tools/delimitUntrustedText';
import type { OnDeviceModel, OnDeviceOutcome, OnDeviceRequest } from './OnDeviceModel';
import { ON_DEVICE_MODEL } from './onDeviceModelDefinition';

/** The framework reports no token counts, and nothing is billed. */
const NO_USAGE = { inputTokens: 0, cachedInputTokens: 0, outputTokens: 0 };

function createFailure(kind: ModelFailure['kind'], detail?: string): ModelEvent {
  const { providerId, providerLabel } = ON_DEVICE_MODEL;
  return {
    kind: 'failure',
    failure: { kind, providerId, providerLabel, ...(detail && { detail }) },
  };
}

function getPartText(part: MessagePart): string[] {
  if (part.kind === 'text' || part.kind === 'context') return [part.text];
  if (part.kind !== 'attachment') return [];
  return [
    part.text === undefined
      ? `[You cannot read the attached ${part.name}.]`
      : delimitUntrustedText(part.text),
  ];
}

/** Tool calls and results of an earlier model are left out. Adjacent turns of one role are joined. */
function listTurns(messages: readonly ModelMessage[]): OnDeviceRequest['history'] {
  const turns: OnDeviceRequest['history'] = [];
  for (const { role, parts } of messages) {
    const text = parts.flatMap(getPartText).join('\n');
    if (text === '') continue;
    const isUser = role === 'user';
    const lastTurn = turns.at(-1);
    if (lastTurn?.isUser === isUser) lastTurn.text += `\n\n${text}`;
    else turns.push({ isUser, text });
  }
  return turns;
}

function listFinalEvents(outcome: OnDeviceOutcome, text: string): ModelEvent[] {
  switch (outcome) {
    case 'completed':
      return [
        ...(text ? [{ kind: 'part', part: { kind: 'text', text } } as const] : []),
        { kind: 'finish', reason: 'stop', usage: NO_USAGE, costMicros: 0 },
      ];
    case 'refused':
      return [{ kind: 'finish', reason: 'refusal', usage: NO_USAGE, costMicros: 0 }];
    case 'cancelled':
      return [];
    default:
      return [createFailure(`on_device_${outcome}`)];
  }
}

async function* streamReply(
  model: OnDeviceModel | null,
  { systemPrompt, messages }: ModelRequest,
  signal: AbortSignal,
): AsyncGenerator<ModelEvent> {
  const status = (await model?.getStatus()) ?? 'unsupported';
  if (!model || status !== 'available') {
    yield createFailure(status === 'available' ? 'on_device_unsupported' : `on_device_${status}`);
    return;
  }

  const history = listTurns(messages);
  const prompt = history.pop()?.text ?? '';
  let text = '';
  let emittedLength = 0;
  let finalEvents: ModelEvent[] | undefined;
  let notifyChange: (() => void) | undefined;
  function receiveText(replyText: string): void {
    text = replyText;
    notifyChange?.();
  }
  void model
    .generateReply({ instructions: systemPrompt, history, prompt }, receiveText, signal)
    .then(
      (outcome) => (finalEvents = listFinalEvents(outcome, text)),
      (error: unknown) =>
        (finalEvents = [
          createFailure('unknown', error instanceof Error ? error.message : undefined),
        ]),
    )
    .then(() => notifyChange?.());

  while (!finalEvents || text.length > emittedLength) {
    if (text.length > emittedLength) {
      const delta = text.slice(emittedLength);
      emittedLength = text.length;
      yield { kind: 'text_delta', text: delta };
    } else {
      await new Promise<void>((resolve) => (notifyChange = resolve));
    }
  }
  yield* finalEvents;
}

export function createOnDeviceClient(model: OnDeviceModel | null): ModelClient {
  return { sendMessages: (request, signal) => streamReply(model, request, signal) };
}
