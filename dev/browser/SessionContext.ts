import type { CDPSession, Page } from 'playwright-core';
import type { BrowserEvent } from '../../src/core/browser/Browser';

/** What the parts of one Chromium session share. */
export interface SessionContext {
  readonly page: Page;
  readonly cdp: CDPSession;
  /** Equal to the page's DevTools target id. */
  readonly mainFrameId: string;
  emitEvent(event: BrowserEvent): void;
}

/** A command fails when its document, request or page has gone. A web view drops it silently. */
export function ignoreClosedTarget(): void {}
