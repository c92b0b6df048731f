import type { BrowserSession, NavigationPolicy } from '../../src/core/browser/Browser';
import { ignoreClosedTarget, type SessionContext } from './SessionContext';

export interface PopupRequest {
  url: string;
  method: string;
  headers: Record<string, string>;
  postData?: string;
}

export interface NavigationControls extends Pick<
  BrowserSession,
  'loadUrl' | 'setNavigationPolicy' | 'allowNavigationOnce'
> {
  /** Loads the first request of a new window in this session, subject to the policy. */
  loadPopup(request: PopupRequest): void;
}

function createPermitKey(url: string, method: string): string {
  return `${method.toUpperCase()} ${url.split('#')[0]}`;
}

function createRequestOverrides({ method, headers, postData = '' }: PopupRequest): object {
  return {
    method,
    headers: Object.entries(headers).map(([name, value]) => ({ name, value })),
    postData: Buffer.from(postData).toString('base64'),
  };
}

/** Intercepts document requests only, which is all that a phone's web view can intercept. */
export async function installNavigationPolicy({
  cdp,
  mainFrameId,
  emitEvent,
}: SessionContext): Promise<NavigationControls> {
  const permitKeys = new Set<string>();
  let policy: NavigationPolicy = 'get_only';
  let pendingPopupPost: PopupRequest | null = null;

  function authorizeNavigation(url: string, method: string, isMainFrame: boolean): boolean {
    const isAllowed =
      method === 'GET' ||
      policy === 'unrestricted' ||
      permitKeys.delete(createPermitKey(url, method));
    if (!isAllowed) emitEvent({ kind: 'navigation_blocked', url, method, isMainFrame });
    return isAllowed;
  }

  async function loadUrl(url: string): Promise<void> {
    // Page.navigate resolves at commit, and `navigation` events report a failure.
    cdp.send('Page.navigate', { url: new URL(url).href }).catch(ignoreClosedTarget);
  }

  cdp.on('Fetch.requestPaused', ({ requestId, request, frameId, redirectedRequestId }) => {
    const isMainFrame = frameId === mainFrameId;
    if (!redirectedRequestId && !authorizeNavigation(request.url, request.method, isMainFrame)) {
      // Status 204 ends the navigation and keeps the current document.
      cdp.send('Fetch.fulfillRequest', { requestId, responseCode: 204 }).catch(ignoreClosedTarget);
      return;
    }
    const popupPost =
      isMainFrame && pendingPopupPost?.url === request.url ? pendingPopupPost : null;
    if (isMainFrame) pendingPopupPost = null;
    if (isMainFrame && !redirectedRequestId)
      emitEvent({ kind: 'navigation', phase: 'started', url: request.url });
    const overrides = popupPost && createRequestOverrides(popupPost);
    cdp.send('Fetch.continueRequest', { requestId, ...overrides }).catch(ignoreClosedTarget);
  });
  await cdp.send('Fetch.enable', { patterns: [{ resourceType: 'Document' }] });

  return {
    loadUrl,
    async setNavigationPolicy(newPolicy) {
      policy = newPolicy;
      permitKeys.clear();
    },
    allowNavigationOnce: async (url, method) => void permitKeys.add(createPermitKey(url, method)),
    loadPopup(request) {
      if (!authorizeNavigation(request.url, request.method, true)) return;
      emitEvent({ kind: 'popup', url: request.url });
      pendingPopupPost = request.method === 'GET' ? null : request;
      void loadUrl(request.url);
    },
  };
}
