const documentIdsByWindow = new WeakMap<object, string>();

/** Tells the parent frame this document's id, and records the ids of child frames. */
export function linkFrames(documentId: string): void {
  addEventListener(
    'message',
    (event: MessageEvent<{ agentDocumentId?: unknown } | null>) => {
      const childDocumentId = event.data?.agentDocumentId;
      if (typeof childDocumentId !== 'string' || !event.source) return;
      event.stopImmediatePropagation();
      documentIdsByWindow.set(event.source, childDocumentId);
    },
    true,
  );
  if (parent !== window) parent.postMessage({ agentDocumentId: documentId }, '*');
}

export function getFrameDocumentId({ contentWindow }: HTMLIFrameElement): string | undefined {
  return contentWindow ? documentIdsByWindow.get(contentWindow) : undefined;
}
