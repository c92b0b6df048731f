import type { Browser } from 'playwright-core';
import type { PopupRequest } from './installNavigationPolicy';
import { ignoreClosedTarget } from './SessionContext';

/** Closes each new window before its first request is sent, and passes that request on. */
export async function redirectPopups(
  chromium: Browser,
  onPopup: (openerId: string, request: PopupRequest) => void,
): Promise<void> {
  const cdp = await chromium.newBrowserCDPSession();

  async function routeRequest(
    requestId: string,
    frameId: string,
    request: PopupRequest,
  ): Promise<void> {
    // A child frame is not a target, so the lookup fails for it.
    const target = await cdp.send('Target.getTargetInfo', { targetId: frameId }).catch(() => null);
    const openerId = target?.targetInfo.openerId;
    if (!openerId) return void (await cdp.send('Fetch.continueRequest', { requestId }));
    await cdp.send('Fetch.failRequest', { requestId, errorReason: 'Aborted' });
    onPopup(openerId, request);
    await cdp.send('Target.closeTarget', { targetId: frameId });
  }

  cdp.on('Fetch.requestPaused', ({ requestId, frameId, request }) => {
    routeRequest(requestId, frameId, request).catch(ignoreClosedTarget);
  });
  await cdp.send('Fetch.enable', { patterns: [{ resourceType: 'Document' }] });
}
