import type { LanguageModelV4StreamPart as StreamPart } from '@ai-sdk/provider';

const OPENING_TAG = '<think>';
const CLOSING_TAG = '</think>';

/** Turns a leading `<think>` element, which local models write in their text, into reasoning. */
export function createThinkTagTransform(): TransformStream<StreamPart, StreamPart> {
  let state: 'undecided' | 'reasoning' | 'text' = 'undecided';
  // Text that may be the start of a tag which the next chunk completes.
  let buffer = '';

  function takeDelta(id: string, length: number): StreamPart {
    const delta = buffer.slice(0, length);
    buffer = buffer.slice(length);
    return { type: state === 'reasoning' ? 'reasoning-delta' : 'text-delta', id, delta };
  }

  function convertDelta(id: string, delta: string): StreamPart[] {
    buffer += delta;
    if (state === 'undecided') {
      const start = buffer.trimStart();
      if (start.length < OPENING_TAG.length && OPENING_TAG.startsWith(start)) return [];
      state = start.startsWith(OPENING_TAG) ? 'reasoning' : 'text';
      if (state === 'reasoning') buffer = start.slice(OPENING_TAG.length);
    }
    if (state === 'text') return [takeDelta(id, buffer.length)];
    const tagIndex = buffer.indexOf(CLOSING_TAG);
    if (tagIndex === -1) return [takeDelta(id, Math.max(0, buffer.length - CLOSING_TAG.length))];
    const reasoning = takeDelta(id, tagIndex);
    state = 'text';
    buffer = buffer.slice(CLOSING_TAG.length).trimStart();
    return [reasoning, takeDelta(id, buffer.length)];
  }

  return new TransformStream({
    transform(part, controller) {
      if (part.type === 'text-end' && buffer !== '')
        controller.enqueue(takeDelta(part.id, buffer.length));
      const parts = part.type === 'text-delta' ? convertDelta(part.id, part.delta) : [part];
      for (const converted of parts) controller.enqueue(converted);
    },
  });
}
