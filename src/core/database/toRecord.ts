import type { RxDocument } from 'rxdb';

const recordsByDocument = new WeakMap<object, unknown>();

/**
 * Returns the plain entity, which the caller must not mutate. An RxDocument is one immutable
 * revision, so the same revision gives the same object and `React.memo` can skip it.
 */
export function toRecord<Entity>(document: RxDocument<Entity>): Entity {
  if (!recordsByDocument.has(document)) recordsByDocument.set(document, document.toJSON());
  return recordsByDocument.get(document) as Entity;
}
