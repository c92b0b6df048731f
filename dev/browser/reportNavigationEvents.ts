import type { SessionContext } from './SessionContext';

const WEB_URL_PATTERN = /^(https?|about|blob|data|javascript):/;

/** Emits the main frame's `committed`, `finished` and `failed` phases, and `external_scheme`. */
export function reportNavigationEvents({
  page,
  cdp,
  mainFrameId,
  emitEvent,
}: SessionContext): void {
  let committedUrl: string | null = null;

  cdp.on('Page.frameNavigated', ({ frame }) => {
    if (frame.id !== mainFrameId) return;
    // Chromium commits its own error page after a failure. A web view does not.
    committedUrl = frame.unreachableUrl ? null : frame.url + (frame.urlFragment ?? '');
    if (committedUrl) emitEvent({ kind: 'navigation', phase: 'committed', url: committedUrl });
  });
  cdp.on('Page.loadEventFired', () => {
    if (committedUrl) emitEvent({ kind: 'navigation', phase: 'finished', url: committedUrl });
  });
  cdp.on('Page.frameRequestedNavigation', ({ url }) => {
    if (!WEB_URL_PATTERN.test(url)) emitEvent({ kind: 'external_scheme', url });
  });
  page.on('requestfailed', (request) => {
    if (!request.isNavigationRequest() || request.frame() !== page.mainFrame()) return;
    const errorMessage = request.failure()?.errorText ?? 'net::ERR_FAILED';
    // A navigation that was blocked, superseded or turned into a download is aborted, not failed.
    if (errorMessage === 'net::ERR_ABORTED' || !WEB_URL_PATTERN.test(request.url())) return;
    emitEvent({ kind: 'navigation', phase: 'failed', url: request.url(), errorMessage });
  });
}
