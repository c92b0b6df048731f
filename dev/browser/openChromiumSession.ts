import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import type { BrowserContext, Dialog, Page } from 'playwright-core';
import type { BrowserSession, SessionOptions } from '../../src/core/browser/Browser';
import { createLiveView } from './createLiveView';
import { installAgentChannel } from './installAgentChannel';
import { installNavigationPolicy, type PopupRequest } from './installNavigationPolicy';
import type { LiveView } from './LiveView';
import { reportDownloads, type DownloadStorage } from './reportDownloads';
import { reportNavigationEvents } from './reportNavigationEvents';
import { ignoreClosedTarget, type SessionContext } from './SessionContext';

export interface ChromiumSession {
  /** The only part that the app receives. */
  readonly session: BrowserSession;
  readonly page: Page;
  readonly liveView: LiveView;
  loadPopup(request: PopupRequest): void;
  terminateProcess(): void;
}

const SCREENSHOT_TIMEOUT_MS = 5000;

function installDialogHandler({
  page,
  emitEvent,
}: SessionContext): BrowserSession['resolveDialog'] {
  const dialogsById = new Map<string, Dialog>();
  page.on('dialog', (dialog) => {
    if (dialog.type() === 'beforeunload') return void dialog.accept().catch(ignoreClosedTarget);
    const dialogId = randomUUID();
    const dialogType = dialog.type() as 'alert' | 'confirm' | 'prompt';
    dialogsById.set(dialogId, dialog);
    emitEvent({
      kind: 'dialog',
      dialogId,
      dialogType,
      origin: new URL(page.url()).origin,
      message: dialog.message(),
    });
  });
  return async (dialogId, isAccepted) => {
    const dialog = dialogsById.get(dialogId);
    dialogsById.delete(dialogId);
    await (isAccepted ? dialog?.accept(dialog.defaultValue()) : dialog?.dismiss())?.catch(
      ignoreClosedTarget,
    );
  };
}

function captureScreenshot({ cdp }: SessionContext): Promise<string | null> {
  const capture = cdp.send('Page.captureScreenshot', { format: 'jpeg', quality: 75 }).then(
    ({ data }) => data,
    () => null,
  );
  // A page that is blocked by a dialog or a busy loop produces no frame.
  return Promise.race([capture, delay(SCREENSHOT_TIMEOUT_MS, null, { ref: false })]);
}

async function navigateBack({ cdp }: SessionContext): Promise<void> {
  const { currentIndex, entries } = await cdp.send('Page.getNavigationHistory');
  const entry = entries[currentIndex - 1];
  if (entry && entry.url !== 'about:blank')
    await cdp.send('Page.navigateToHistoryEntry', { entryId: entry.id });
}

/** Opens a page in `profile`. The session's id is the page's DevTools target id. */
export async function openChromiumSession(
  profile: BrowserContext,
  options: SessionOptions,
  fileStorage?: DownloadStorage,
): Promise<ChromiumSession> {
  const page = await profile.newPage();
  const cdp = await profile.newCDPSession(page);
  await cdp.send('Page.enable');
  const { frameTree } = await cdp.send('Page.getFrameTree');
  let isClosed = false;
  const context: SessionContext = {
    page,
    cdp,
    mainFrameId: frameTree.frame.id,
    emitEvent(event) {
      if (!isClosed) options.onEvent(event);
    },
  };

  const { loadPopup, ...navigationControls } = await installNavigationPolicy(context);
  reportNavigationEvents(context);
  reportDownloads(context, fileStorage);
  page.on('crash', () => context.emitEvent({ kind: 'process_terminated' }));

  return {
    page,
    liveView: createLiveView(context),
    loadPopup,
    terminateProcess: () => void cdp.send('Page.crash').catch(ignoreClosedTarget),
    session: {
      id: context.mainFrameId,
      ...navigationControls,
      postMessage: await installAgentChannel(context, options),
      resolveDialog: installDialogHandler(context),
      navigateBack: () => navigateBack(context),
      captureScreenshot: () => captureScreenshot(context),
      async closeSession() {
        isClosed = true;
        await page.close();
      },
    },
  };
}
