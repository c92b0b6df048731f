import { useEffect, useRef, type ComponentType, type ReactNode } from 'react';
import type { BrowserViewProps } from '../../src/core/browser/Browser';
import type { Bridge } from '../bridge/connectBridge';
import { attachUserInput } from './attachUserInput';

/** Shows a Chromium session as a screencast, with the page's viewport sized to the view. */
export function createBrowserView({ server, event$ }: Bridge): ComponentType<BrowserViewProps> {
  return function BrowserView({ sessionId, isInteractive }: BrowserViewProps): ReactNode {
    const viewRef = useRef<HTMLDivElement>(null);
    const imageRef = useRef<HTMLImageElement>(null);

    useEffect(() => {
      const [view, image] = [viewRef.current!, imageRef.current!];
      const { liveView } = server.browser.sessions[sessionId]!;
      const subscription = event$.subscribe((event) => {
        if (event.kind !== 'screencast_frame' || event.sessionId !== sessionId) return;
        image.src = `data:image/jpeg;base64,${event.jpegBase64}`;
      });
      const resizeObserver = new ResizeObserver(() => {
        const { clientWidth: width, clientHeight: height } = view;
        if (width > 0 && height > 0) void liveView.setViewportSize({ width, height });
      });
      resizeObserver.observe(view);
      void server.browser.startScreencast(sessionId);
      return () => {
        subscription.unsubscribe();
        resizeObserver.disconnect();
        void liveView.stopScreencast();
      };
    }, [sessionId]);

    useEffect(() => {
      if (!isInteractive) return undefined;
      const { liveView } = server.browser.sessions[sessionId]!;
      const view = viewRef.current!;
      let pendingInputCount = 0;
      // The view is busy until the page has received every input, which a test can wait for.
      const subscription = attachUserInput(view, (input) => {
        view.ariaBusy = String(++pendingInputCount > 0);
        void liveView.dispatchInput(input).finally(() => {
          view.ariaBusy = String(--pendingInputCount > 0);
        });
      });
      return () => subscription.unsubscribe();
    }, [sessionId, isInteractive]);

    return (
      <div
        ref={viewRef}
        className="browser-view"
        data-testid="browser-view"
        tabIndex={isInteractive ? 0 : undefined}
      >
        <img ref={imageRef} alt="" />
      </div>
    );
  };
}
