import type { LanguageModelV4StreamPart } from '@ai-sdk/provider';
import type { MessagePart } from '../../chats/Message';

type TextPart = Extract<MessagePart, { kind: 'text' | 'reasoning' }>;
type TextStreamPart = Extract<
  LanguageModelV4StreamPart,
  { type: `${'text' | 'reasoning'}-${'start' | 'delta' | 'end'}` }
>;

export interface ReplyCollector {
  addStreamPart(streamPart: LanguageModelV4StreamPart): void;
  /** Returns the reply's parts in the order in which they started. */
  getParts(): MessagePart[];
}

function isTextStreamPart(streamPart: LanguageModelV4StreamPart): streamPart is TextStreamPart {
  return /^(text|reasoning)-(start|delta|end)$/.test(streamPart.type);
}

/** Assembles stream parts into message parts, each with its provider metadata. */
export function createReplyCollector(): ReplyCollector {
  const parts: MessagePart[] = [];
  const openParts = new Map<string, TextPart>();

  function addTextStreamPart(streamPart: TextStreamPart): void {
    const kind = streamPart.type.startsWith('text') ? 'text' : 'reasoning';
    const key = `${kind}:${streamPart.id}`;
    let part = openParts.get(key);
    if (!part) {
      part = { kind, text: '' } as TextPart;
      parts.push(part);
      openParts.set(key, part);
    }
    if ('delta' in streamPart) part.text += streamPart.delta;
    // A signature can arrive on the start, on any delta or on the end.
    for (const [provider, metadata] of Object.entries(streamPart.providerMetadata ?? {})) {
      const mergedMetadata = { ...part.providerMetadata?.[provider], ...metadata };
      part.providerMetadata = { ...part.providerMetadata, [provider]: mergedMetadata };
    }
    if (streamPart.type.endsWith('-end')) openParts.delete(key);
  }

  return {
    addStreamPart(streamPart) {
      if (isTextStreamPart(streamPart)) addTextStreamPart(streamPart);
      if (streamPart.type !== 'tool-call') return;
      const { toolCallId: callId, toolName, input, providerMetadata } = streamPart;
      parts.push({
        kind: 'tool_call',
        callId,
        toolName,
        inputJson: input || '{}',
        providerMetadata,
      });
    },
    getParts: () => parts,
  };
}
