import type { PageItem } from '../pageProtocol';
import type { ContentItem, PageContent, PageDriver } from './PageDriver';
import { PageError } from './PageError';

/** A very large page on a slow phone takes longer than other commands. */
const MAIN_DOCUMENT_TIMEOUT_MS = 30_000;
const FRAME_TIMEOUT_MS = 2000;

export async function readPageContent(
  sendCommand: PageDriver['sendCommand'],
  mainDocumentId: string,
): Promise<PageContent> {
  // A page can name any document as its child, so each one is read once.
  const visitedDocumentIds = new Set([mainDocumentId]);

  async function expandFrames(items: PageItem[], documentId: string): Promise<ContentItem[]> {
    const groups = items.map((item) =>
      item.kind === 'frame' ? readFrame(item) : Promise.resolve([{ ...item, documentId }]),
    );
    return (await Promise.all(groups)).flat();
  }

  async function readFrame(frame: Extract<PageItem, { kind: 'frame' }>): Promise<ContentItem[]> {
    const { documentId, region } = frame;
    if (visitedDocumentIds.has(documentId)) return [];
    visitedDocumentIds.add(documentId);
    try {
      const options = { documentId, timeoutMs: FRAME_TIMEOUT_MS };
      const { items } = await sendCommand('readDocument', null, options);
      const isInherited = (item: PageItem): boolean =>
        region === 'dialog' || item.region === 'other';
      return await expandFrames(
        items.map((item) => (isInherited(item) ? { ...item, region } : item)),
        documentId,
      );
    } catch (error) {
      if (!(error instanceof PageError)) throw error;
      return [{ kind: 'text', region, documentId, text: '(A frame here is not readable yet.)' }];
    }
  }

  const content = await sendCommand('readDocument', null, {
    documentId: mainDocumentId,
    timeoutMs: MAIN_DOCUMENT_TIMEOUT_MS,
  });
  const items = await expandFrames(content.items, mainDocumentId);
  return { ...content, documentId: mainDocumentId, items };
}
