import type { Clock } from '../../device/Clock';
import type { BrowserEvent } from '../Browser';
import type { PageMessage } from '../pageProtocol';
import type { RequestMessage } from '../requests/requestProtocol';
import type { CommandChannel } from './createCommandChannel';
import { PageError } from './PageError';

/** What the engine's events say about a session's documents and navigation. */
export interface PageState {
  url: string;
  mainDocumentId: string | null;
  /** The origins of the live documents, by document id, as the engine reported them. */
  readonly origins: Map<string, string>;
  isNavigating: boolean;
  isBusy: boolean;
  /** True when the engine has blocked or diverted a navigation since the page was last idle. */
  hasCancelledNavigation: boolean;
  /** A failed load that has not been reported yet. */
  loadError: PageError | null;
  closeError: PageError | null;
}

export interface PageStateStore {
  readonly state: PageState;
  handleEvent(event: BrowserEvent): void;
  markClosed(error: PageError): void;
  /** Returns false when `isSatisfied` stayed false for `timeoutMs`. */
  waitUntil(isSatisfied: () => boolean, timeoutMs: number): Promise<boolean>;
}

export interface DocumentListener {
  onReady(documentId: string, origin: string): void;
  onRequestMessage(documentId: string, message: RequestMessage): void;
}

export function createPageState(
  clock: Clock,
  channel: CommandChannel,
  documentListener: DocumentListener,
): PageStateStore {
  const state: PageState = {
    url: '',
    mainDocumentId: null,
    origins: new Map(),
    isNavigating: false,
    isBusy: false,
    hasCancelledNavigation: false,
    loadError: null,
    closeError: null,
  };
  const listeners = new Set<() => void>();

  function markClosed(error: PageError): void {
    state.closeError ??= error;
    state.isNavigating = false;
    channel.rejectCommands(state.closeError);
    listeners.forEach((listener) => listener());
  }

  return {
    state,
    markClosed,
    handleEvent(event) {
      if (event.kind === 'process_terminated')
        return markClosed(new PageError('closed', 'The web process terminated'));
      if (event.kind === 'message') applyMessage(state, event, channel, documentListener);
      else applyNavigationEvent(state, event, channel);
      listeners.forEach((listener) => listener());
    },
    waitUntil: (isSatisfied, timeoutMs) =>
      new Promise((resolve) => {
        const cancelTimeout = clock.setTimer(() => finishWait(false), timeoutMs);
        function finishWait(result: boolean): void {
          cancelTimeout();
          listeners.delete(checkCondition);
          resolve(result);
        }
        function checkCondition(): void {
          if (isSatisfied()) finishWait(true);
        }
        listeners.add(checkCondition);
        checkCondition();
      }),
  };
}

function applyMessage(
  state: PageState,
  { documentId, origin, isMainFrame, payload }: Extract<BrowserEvent, { kind: 'message' }>,
  channel: CommandChannel,
  documentListener: DocumentListener,
): void {
  // Only the app's own script can reach the isolated world's channel.
  const message = JSON.parse(payload) as PageMessage;
  if ('commandId' in message) return channel.receiveReply(documentId, message);
  if (message.kind === 'request' || message.kind === 'request_ended') {
    return documentListener.onRequestMessage(documentId, message);
  }

  const unloadError = new PageError('unloaded', 'The document unloaded before it replied');
  if (message.kind === 'unloaded') {
    state.origins.delete(documentId);
    if (documentId === state.mainDocumentId) state.isNavigating = true;
    return channel.rejectCommands(unloadError, documentId);
  }
  state.origins.set(documentId, origin);
  // The blank document of a new session and an engine's error page are not pages.
  if (isMainFrame && origin.startsWith('http')) {
    channel.rejectCommands(unloadError);
    // The `unloaded` message is lost when the engine discards the document first.
    if (state.mainDocumentId && state.mainDocumentId !== documentId) {
      state.origins.delete(state.mainDocumentId);
    }
    state.mainDocumentId = documentId;
    state.isNavigating = false;
    state.loadError = null;
  } else if (isMainFrame && state.mainDocumentId) {
    state.origins.delete(state.mainDocumentId);
    channel.rejectCommands(unloadError, state.mainDocumentId);
  }
  documentListener.onReady(documentId, origin);
}

function applyNavigationEvent(
  state: PageState,
  event: BrowserEvent,
  channel: CommandChannel,
): void {
  if (['download', 'external_scheme', 'navigation_blocked'].includes(event.kind)) {
    state.hasCancelledNavigation = true;
  }
  if (event.kind === 'download' || event.kind === 'external_scheme') state.isNavigating = false;
  if (event.kind === 'navigation_blocked' && event.isMainFrame) state.isNavigating = false;
  if (event.kind === 'popup') state.isNavigating = true;
  if (event.kind !== 'navigation' || !event.url.startsWith('http')) return;

  if (event.phase === 'started') state.isNavigating = true;
  if (event.phase === 'committed') state.url = event.url;
  if (event.phase === 'failed') {
    state.isNavigating = false;
    state.loadError = new PageError('load_failed', `Loading failed: ${event.errorMessage}`);
    // An engine's error page can replace the document without its `unloaded` message.
    channel.rejectCommands(new PageError('unloaded', 'A navigation failed before the reply'));
  }
}
