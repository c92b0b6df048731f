const idsByElement = new WeakMap<Element, number>();
const elementsById = new Map<number, WeakRef<Element>>();

/** An element keeps its id for the life of the document, and an id is never reused. */
export function getElementId(element: Element): number {
  const existingId = idsByElement.get(element);
  if (existingId !== undefined) return existingId;
  const elementId = elementsById.size + 1;
  idsByElement.set(element, elementId);
  elementsById.set(elementId, new WeakRef(element));
  return elementId;
}

/** Returns null when the element has left the document. */
export function findElement(elementId: number): Element | null {
  const element = elementsById.get(elementId)?.deref();
  return element?.isConnected ? element : null;
}
