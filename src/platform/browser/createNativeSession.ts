import type { AgentBrowserModule } from '../../../modules/agent-browser/src/AgentBrowserModule';
import type { BrowserSession, SessionOptions } from '../../core/browser/Browser';

export async function createNativeSession(
  nativeModule: AgentBrowserModule,
  id: string,
  options: SessionOptions,
): Promise<BrowserSession> {
  await nativeModule.createSession(
    id,
    options.profileId,
    options.isolatedWorldScript,
    options.mainWorldScript,
    options.shouldKeepSessionCookies ?? false,
  );
  // A session emits no event before its first load.
  const subscription = nativeModule.addListener('onBrowserEvent', ({ sessionId, event }) => {
    if (sessionId === id) options.onEvent(event);
  });

  return {
    id,
    loadUrl: (url) => nativeModule.loadUrl(id, url),
    postMessage: (documentId, payload) => nativeModule.postMessage(id, documentId, payload),
    setNavigationPolicy: (policy) => nativeModule.setNavigationPolicy(id, policy),
    allowNavigationOnce: (url, method) => nativeModule.allowNavigationOnce(id, url, method),
    navigateBack: () => nativeModule.navigateBack(id),
    resolveDialog: (dialogId, isAccepted) => nativeModule.resolveDialog(id, dialogId, isAccepted),
    captureScreenshot: async () => (await nativeModule.captureScreenshot(id)) ?? null,
    closeSession() {
      subscription.remove();
      return nativeModule.closeSession(id);
    },
  };
}
