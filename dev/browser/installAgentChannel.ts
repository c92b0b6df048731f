import type { BrowserSession, SessionOptions } from '../../src/core/browser/Browser';
import { ignoreClosedTarget, type SessionContext } from './SessionContext';

const WORLD_NAME = 'agent';
const BINDING_NAME = 'postAgentMessage';
const CHANNEL_SCRIPT = `globalThis.agentChannel = { postMessage: (payload) => ${BINDING_NAME}(payload) };`;

function parseDocumentId(payload: string): string | null {
  try {
    const { documentId } = JSON.parse(payload) as { documentId?: unknown };
    return typeof documentId === 'string' ? documentId : null;
  } catch {
    return null;
  }
}

/** Injects both scripts into every frame and returns the session's `postMessage`. */
export async function installAgentChannel(
  { cdp, mainFrameId, emitEvent }: SessionContext,
  { isolatedWorldScript, mainWorldScript }: SessionOptions,
): Promise<BrowserSession['postMessage']> {
  const contextsById = new Map<number, { frameId: string; uniqueId: string }>();
  const originsByFrameId = new Map<string, string>();
  const uniqueIdsByDocumentId = new Map<string, string>();

  cdp.on('Runtime.executionContextCreated', ({ context }) => {
    const frameId = context.auxData?.frameId ?? '';
    contextsById.set(context.id, { frameId, uniqueId: context.uniqueId });
    // Only the main world reports the document's origin. "://" is an opaque origin.
    if (context.auxData?.isDefault)
      originsByFrameId.set(frameId, context.origin === '://' ? 'null' : context.origin);
  });
  cdp.on('Runtime.bindingCalled', ({ executionContextId, payload }) => {
    const context = contextsById.get(executionContextId);
    const documentId = parseDocumentId(payload);
    if (!context || documentId === null) return;
    uniqueIdsByDocumentId.set(documentId, context.uniqueId);
    const origin = originsByFrameId.get(context.frameId) ?? 'null';
    emitEvent({
      kind: 'message',
      documentId,
      origin,
      isMainFrame: context.frameId === mainFrameId,
      payload,
    });
  });

  await cdp.send('Runtime.enable');
  await cdp.send('Runtime.addBinding', { name: BINDING_NAME, executionContextName: WORLD_NAME });
  await cdp.send('Page.addScriptToEvaluateOnNewDocument', { source: mainWorldScript });
  await cdp.send('Page.addScriptToEvaluateOnNewDocument', {
    source: `${CHANNEL_SCRIPT}\n${isolatedWorldScript}`,
    worldName: WORLD_NAME,
  });

  return async (documentId, payload) => {
    const uniqueContextId = uniqueIdsByDocumentId.get(documentId);
    if (!uniqueContextId) return;
    const expression = `void agentChannel.onmessage?.({ data: ${JSON.stringify(payload)} })`;
    // Not awaited: a handler that opens a dialog blocks until the dialog is resolved.
    cdp.send('Runtime.evaluate', { expression, uniqueContextId }).catch(ignoreClosedTarget);
  };
}
