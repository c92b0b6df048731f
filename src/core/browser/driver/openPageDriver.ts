import type { Clock } from '../../device/Clock';
import type { Browser, BrowserEvent, BrowserSession } from '../Browser';
import { ISOLATED_WORLD_SCRIPT, MAIN_WORLD_SCRIPT } from '../pageScript.generated';
import { createCommandChannel, type CommandChannel } from './createCommandChannel';
import { createPageState, type PageStateStore } from './createPageState';
import type { PageDriver } from './PageDriver';
import { PageError } from './PageError';
import { readPageContent } from './readPageContent';
import { waitForPageIdle } from './waitForPageIdle';

const COMMAND_TIMEOUT_MS = 10_000;
/** The engine reports nothing when there is no history entry or it is in the same document. */
const BACK_START_TIMEOUT_MS = 500;

export type DialogEvent = Extract<BrowserEvent, { kind: 'dialog' }>;

export interface PageDriverOptions {
  browser: Browser;
  clock: Clock;
  profileId: string;
  onEvent?(event: BrowserEvent): void;
  /** Returns whether to accept the dialog. Without it, every dialog is dismissed. */
  answerDialog?(dialog: DialogEvent): Promise<boolean>;
}

/** Creates a session with the page script and the `get_only` policy. It has no page yet. */
export async function openPageDriver(options: PageDriverOptions): Promise<PageDriver> {
  const { browser, clock, profileId } = options;
  const supportStatus = await browser.getSupportStatus();
  if (supportStatus !== 'supported') {
    const kind = supportStatus === 'unsupported' ? 'unsupported' : 'update_required';
    throw new PageError(kind, `Browser support status is ${supportStatus}`);
  }

  const channel = createCommandChannel({
    clock,
    postMessage: (documentId, payload) => session.postMessage(documentId, payload),
  });
  const store = createPageState(clock, channel);
  async function resolveDialog(dialog: DialogEvent): Promise<void> {
    await session.resolveDialog(dialog.dialogId, (await options.answerDialog?.(dialog)) ?? false);
  }
  const session: BrowserSession = await browser.createSession({
    profileId,
    isolatedWorldScript: ISOLATED_WORLD_SCRIPT,
    mainWorldScript: MAIN_WORLD_SCRIPT,
    onEvent(event) {
      store.handleEvent(event);
      options.onEvent?.(event);
      // An unanswered dialog blocks the page for good.
      if (event.kind === 'dialog')
        resolveDialog(event).catch((error) => store.markClosed(String(error)));
    },
  });
  return createDriver(session, profileId, channel, store);
}

function createDriver(
  session: BrowserSession,
  profileId: string,
  channel: CommandChannel,
  store: PageStateStore,
): PageDriver {
  const { state } = store;
  let closePromise: Promise<void> | undefined;

  const driver: PageDriver = {
    session,
    profileId,
    getUrl: () => state.url,
    getOrigin: (documentId) => state.origins.get(documentId) ?? null,
    isClosed: () => state.closeError !== null,
    isBusy: () => state.isBusy,
    async loadUrl(url) {
      // A change of the fragment alone loads no document and reports no event.
      const [urlWithoutFragment = url] = url.split('#');
      const isSameDocument = urlWithoutFragment === state.url.split('#')[0];
      state.isNavigating = true;
      state.loadError = null;
      await session.loadUrl(isSameDocument ? urlWithoutFragment : url);
      await driver.waitForPageIdle();
    },
    async navigateBack() {
      const previousDocumentId = state.mainDocumentId;
      await session.navigateBack();
      const hasStarted = (): boolean =>
        state.isNavigating || state.mainDocumentId !== previousDocumentId;
      await store.waitUntil(hasStarted, BACK_START_TIMEOUT_MS);
      await driver.waitForPageIdle();
    },
    async sendCommand(name, input, options = {}) {
      const { documentId = state.mainDocumentId, timeoutMs = COMMAND_TIMEOUT_MS } = options;
      if (state.closeError) throw state.closeError;
      if (documentId === null || !state.origins.has(documentId)) {
        throw new PageError('unloaded', `${name} addressed a document that is not loaded`);
      }
      return channel.sendCommand(documentId, name, input, timeoutMs);
    },
    waitForPageIdle: (documentId) => waitForPageIdle(driver, store, documentId),
    async readPage() {
      if (state.isNavigating) await driver.waitForPageIdle();
      return readPageContent(driver.sendCommand, state.mainDocumentId ?? '');
    },
    closePage() {
      store.markClosed('The page was closed');
      return (closePromise ??= session.closeSession());
    },
  };
  return driver;
}
