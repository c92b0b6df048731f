import type { Clock } from '../../device/Clock';
import type { Browser, BrowserEvent, BrowserSession } from '../Browser';
import { ISOLATED_WORLD_SCRIPT, MAIN_WORLD_SCRIPT } from '../pageScript.generated';
import type { InterceptionRules, RequestMessage } from '../requests/requestProtocol';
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

const NO_INTERCEPTION: InterceptionRules = {
  mode: 'off',
  permittedFormUrl: null,
  profilePatterns: [],
};

export interface RequestInterceptor {
  getRules(): InterceptionRules;
  receiveMessage(documentId: string, message: RequestMessage): void;
}

export interface PageDriverOptions {
  browser: Browser;
  clock: Clock;
  profileId: string;
  /** A random string. It names the events between the two worlds, so that a page cannot. */
  channelName: string;
  shouldKeepSessionCookies?: boolean;
  /** Without it, only the native navigation policy applies. */
  interceptor?: RequestInterceptor;
  /** Called for each document of every frame. */
  onDocument?(origin: string): void;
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
  const sendRules = createRulesSender(channel, options.interceptor);
  const store = createPageState(clock, channel, {
    onReady(documentId, origin) {
      sendRules(documentId);
      if (origin.startsWith('http')) options.onDocument?.(origin);
    },
    onRequestMessage: (documentId, message) =>
      options.interceptor?.receiveMessage(documentId, message),
  });
  async function resolveDialog(dialog: DialogEvent): Promise<void> {
    await session.resolveDialog(dialog.dialogId, (await options.answerDialog?.(dialog)) ?? false);
  }
  const session: BrowserSession = await browser.createSession({
    profileId,
    shouldKeepSessionCookies: options.shouldKeepSessionCookies,
    isolatedWorldScript: bindChannelName(ISOLATED_WORLD_SCRIPT, options.channelName),
    mainWorldScript: bindChannelName(MAIN_WORLD_SCRIPT, options.channelName),
    onEvent(event) {
      store.handleEvent(event);
      options.onEvent?.(event);
      // An unanswered dialog blocks the page for good.
      if (event.kind === 'dialog')
        resolveDialog(event).catch((error) =>
          store.markClosed(new PageError('closed', String(error))),
        );
    },
  });
  return createDriver(session, profileId, channel, store, sendRules);
}

function bindChannelName(script: string, channelName: string): string {
  return `((AGENT_CHANNEL_NAME) => {${script}\n})(${JSON.stringify(channelName)});`;
}

/** Messages reach a document in order, so its rules apply before the next command. */
function createRulesSender(
  channel: CommandChannel,
  interceptor: RequestInterceptor | undefined,
): (documentId: string) => void {
  const sentRulesByDocumentId = new Map<string, string>();
  return (documentId) => {
    const rules = interceptor?.getRules() ?? NO_INTERCEPTION;
    if (sentRulesByDocumentId.get(documentId) === JSON.stringify(rules)) return;
    sentRulesByDocumentId.set(documentId, JSON.stringify(rules));
    channel
      .sendCommand(documentId, 'setInterceptionRules', rules, COMMAND_TIMEOUT_MS)
      // A frame can unload without notice.
      .catch(() => sentRulesByDocumentId.delete(documentId));
  };
}

function createDriver(
  session: BrowserSession,
  profileId: string,
  channel: CommandChannel,
  store: PageStateStore,
  sendRules: (documentId: string) => void,
): PageDriver {
  const { state } = store;
  let closePromise: Promise<void> | undefined;

  const driver: PageDriver = {
    session,
    profileId,
    getUrl: () => state.url,
    getOrigin: (documentId) => state.origins.get(documentId) ?? null,
    getMainDocumentId: () => state.mainDocumentId,
    sendInterceptionRules: () => [...state.origins.keys()].forEach(sendRules),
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
    closePage(error = new PageError('closed', 'The page was closed')) {
      store.markClosed(error);
      return (closePromise ??= session.closeSession());
    },
  };
  return driver;
}
