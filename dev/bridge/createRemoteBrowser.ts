import type { Browser } from '../../src/core/browser/Browser';
import type { Bridge } from './connectBridge';

export function createRemoteBrowser({ server, event$ }: Bridge): Browser {
  return {
    getSupportStatus: async () => 'supported',
    listProfiles: server.browser.listProfiles,
    deleteProfile: server.browser.deleteProfile,
    deleteSiteData: server.browser.deleteSiteData,
    async createSession({ onEvent, ...options }) {
      const id = await server.browser.createSession(options);
      const { session } = server.browser.sessions[id]!;
      const subscription = event$.subscribe((message) => {
        if (message.kind === 'browser_event' && message.sessionId === id) onEvent(message.event);
      });
      return {
        id,
        loadUrl: session.loadUrl,
        postMessage: session.postMessage,
        setNavigationPolicy: session.setNavigationPolicy,
        allowNavigationOnce: session.allowNavigationOnce,
        navigateBack: session.navigateBack,
        resolveDialog: session.resolveDialog,
        captureScreenshot: session.captureScreenshot,
        closeSession() {
          subscription.unsubscribe();
          return session.closeSession();
        },
      };
    },
  };
}
