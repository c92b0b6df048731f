import type { PageStateStore } from './createPageState';
import type { PageDriver } from './PageDriver';
import { PageError } from './PageError';

export const LOAD_TIMEOUT_MS = 30_000;
const IDLE_TIMEOUT_MS = 8000;
/** The page's own timers can run late, above all in a hidden view. */
const IDLE_REPLY_TIMEOUT_MS = 18_000;
const NAVIGATION_START_TIMEOUT_MS = 5000;
const MAX_REDIRECT_COUNT = 8;

export async function waitForPageIdle(
  driver: PageDriver,
  store: PageStateStore,
  frameDocumentId: string | undefined,
): Promise<boolean> {
  const { state } = store;
  if (frameDocumentId && frameDocumentId !== state.mainDocumentId) {
    await waitForDocumentIdle(driver, store, frameDocumentId);
  }
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
    await waitForNavigation(store);
    const documentId = state.mainDocumentId;
    if (documentId === null) throw new PageError('load_failed', 'The URL is not a web page');
    const isIdle = await waitForDocumentIdle(driver, store, documentId);
    if (!state.isNavigating && !state.loadError && documentId === state.mainDocumentId)
      return isIdle;
  }
  throw new PageError('load_failed', `The page redirected more than ${MAX_REDIRECT_COUNT} times`);
}

async function waitForNavigation({ state, waitUntil }: PageStateStore): Promise<void> {
  if (!(await waitUntil(() => !state.isNavigating, LOAD_TIMEOUT_MS))) {
    state.isNavigating = false;
    throw new PageError('load_timeout', `The page did not load within ${LOAD_TIMEOUT_MS} ms`);
  }
  const error = state.closeError ?? state.loadError;
  state.loadError = null;
  if (error) throw error;
}

async function waitForDocumentIdle(
  driver: PageDriver,
  { state, waitUntil }: PageStateStore,
  documentId: string,
): Promise<boolean> {
  const isMainDocument = documentId === state.mainDocumentId;
  const hasEngineReacted = (): boolean =>
    state.isNavigating ||
    state.hasCancelledNavigation ||
    (state.loadError ?? state.closeError) !== null ||
    (isMainDocument ? documentId !== state.mainDocumentId : !state.origins.has(documentId));
  try {
    const options = { documentId, timeoutMs: IDLE_REPLY_TIMEOUT_MS };
    const status = await driver.sendCommand(
      'waitForPageIdle',
      { timeoutMs: IDLE_TIMEOUT_MS },
      options,
    );
    state.isBusy = status === 'busy';
    if (status === 'navigating') await waitUntil(hasEngineReacted, NAVIGATION_START_TIMEOUT_MS);
    return status === 'idle';
  } catch (error) {
    if (error instanceof PageError && error.kind === 'unloaded') return false;
    throw error;
  } finally {
    state.hasCancelledNavigation = false;
  }
}
