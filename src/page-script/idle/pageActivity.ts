import type { IdleStatus } from '../../core/browser/pageProtocol';
import { addWindowListener } from '../addWindowListener';
import { hasRequestInState } from '../requests/requestStates';
import { ACTION_CONTINUED_EVENT, ACTION_STARTED_EVENT, PENDING_COUNT_EVENT } from '../worldEvents';
import { observeNavigationIntent, takeNavigationIntent } from './navigationIntent';

/** Longer than the main world's attribution window, so that no caused work starts afterwards. */
const QUIET_PERIOD_MS = 60;
/** DOM changes that go on for this long after the last request or timer are an animation. */
const MAX_MUTATION_WAIT_MS = 600;
/** Asynchronous scripts delay the `load` event, but so do images and advertisements. */
const MAX_LOAD_WAIT_MS = 1500;
const POLL_INTERVAL_MS = 10;
const OBSERVER_OPTIONS = { subtree: true, childList: true, characterData: true, attributes: true };

let pendingCount = 0;
let actionStartedAt = 0;
let lastWorkAt = 0;
let lastMutationAt = 0;
let contentLoadedAt = Infinity;
/** Nodes that changed while no action was being waited for: clocks, carousels, polling. */
const selfUpdatingNodes = new WeakSet<Node>();
let isAwaitingEffects = true;

const observer = new MutationObserver((records) => {
  for (const { target, attributeName } of records) {
    if (attributeName === 'style') continue;
    if (!isAwaitingEffects) selfUpdatingNodes.add(target);
    else if (!selfUpdatingNodes.has(target)) lastMutationAt = performance.now();
  }
});

export function observePageActivity(): void {
  observer.observe(document, OBSERVER_OPTIONS);
  observeNavigationIntent();
  addEventListener('DOMContentLoaded', () => (contentLoadedAt = lastWorkAt = performance.now()));
  addWindowListener(PENDING_COUNT_EVENT, (event) => {
    pendingCount = Number((event as CustomEvent<unknown>).detail);
    lastWorkAt = performance.now();
  });
}

/** From here on, only work that follows this call delays `waitForPageIdle`. */
export function markActionStarted(target: Element | null): void {
  const root = target?.getRootNode();
  if (root instanceof ShadowRoot) observer.observe(root, OBSERVER_OPTIONS);
  isAwaitingEffects = true;
  actionStartedAt = performance.now();
  dispatchEvent(new Event(ACTION_STARTED_EVENT));
}

/** Counts the work that starts now as an effect of the current action too. */
export function markActionContinued(): void {
  dispatchEvent(new Event(ACTION_CONTINUED_EVENT));
}

/** Uses timers only, because a hidden view fires no animation frames. */
export async function waitForPageIdle({ timeoutMs }: { timeoutMs: number }): Promise<IdleStatus> {
  const isIdle = await waitUntil(isPageIdle, timeoutMs);
  isAwaitingEffects = false;
  if (takeNavigationIntent()) return 'navigating';
  return isIdle ? 'idle' : 'busy';
}

export async function waitForChange({ timeoutMs }: { timeoutMs: number }): Promise<boolean> {
  const startedAt = performance.now();
  isAwaitingEffects = true;
  return waitUntil(() => lastMutationAt > startedAt || hasRequestInState('held'), timeoutMs);
}

function isPageIdle(): boolean {
  const now = performance.now();
  const isLoaded = document.readyState === 'complete' || now - contentLoadedAt > MAX_LOAD_WAIT_MS;
  const workQuietMs = now - Math.max(lastWorkAt, actionStartedAt);
  if (hasRequestInState('undecided') || hasRequestInState('in_flight')) return false;
  // The work behind a held request cannot finish until the user decides.
  const hasPendingWork = pendingCount > 0 && !hasRequestInState('held');
  if (!isLoaded || hasPendingWork || workQuietMs < QUIET_PERIOD_MS) return false;
  return now - lastMutationAt >= QUIET_PERIOD_MS || workQuietMs >= MAX_MUTATION_WAIT_MS;
}

export async function waitUntil(isSatisfied: () => boolean, timeoutMs: number): Promise<boolean> {
  const deadline = performance.now() + timeoutMs;
  while (!isSatisfied()) {
    if (performance.now() >= deadline) return false;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  return true;
}
