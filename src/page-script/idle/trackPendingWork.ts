import { addWindowListener } from '../addWindowListener';
import { replaceFunction } from '../replaceFunction';
import { ACTION_CONTINUED_EVENT, ACTION_STARTED_EVENT, PENDING_COUNT_EVENT } from '../worldEvents';

const MAX_TIMER_DELAY_MS = 1000;
/** How long after a tracked event new work counts as its effect. Frameworks render in a later task. */
const ATTRIBUTION_WINDOW_MS = 50;
/** Work that is more steps than this from the action is a polling loop or an animation. */
const MAX_DEPTH = 6;
const ANALYTICS_URL =
  /analytics|telemetry|doubleclick|sentry|\/(collect|beacon|pixel|metrics|rum|heartbeat|ping)([/?]|$)/i;

interface Work {
  depth: number;
}

const pendingWork = new Set<Work>();
/** The latest tracked event. Page load counts as an action. */
let cause = { depth: 0, expiresAt: Infinity };
let isDocumentLoading = true;
let isInBackgroundTask = false;
let runningTimer: { handler: unknown; delayMs: unknown } | null = null;
const taskBoundary = new MessageChannel();
const causeBoundary = new MessageChannel();

/** Main world. Counts the unfinished requests and timers that the latest action started. */
export function trackPendingWork(): void {
  taskBoundary.port1.onmessage = () => (isInBackgroundTask = false);
  causeBoundary.port1.onmessage = startAttributionWindow;
  addEventListener('DOMContentLoaded', () => {
    isDocumentLoading = false;
    setCause(0);
  });
  addWindowListener(ACTION_CONTINUED_EVENT, () => setCause(0));
  addWindowListener(ACTION_STARTED_EVENT, () => {
    pendingWork.clear();
    setCause(0);
  });
  hookTimers();
  hookFetch();
  hookXmlHttpRequest();
  observeScripts();
}

/** The window starts when the current task ends, because a handler can take longer than it. */
function setCause(depth: number): void {
  cause = { depth, expiresAt: Infinity };
  isInBackgroundTask = false;
  causeBoundary.port2.postMessage(null);
  reportPendingCount();
}

function startAttributionWindow(): void {
  cause.expiresAt = performance.now() + ATTRIBUTION_WINDOW_MS;
  reportPendingCount();
}

function reportPendingCount(): void {
  const runningTaskCount = cause.expiresAt === Infinity ? 1 : 0;
  const detail = pendingWork.size + runningTaskCount;
  dispatchEvent(new CustomEvent(PENDING_COUNT_EVENT, { detail }));
}

/** Returns null for work that the action did not cause. */
function startWork(): Work | null {
  const isCaused = !isInBackgroundTask && performance.now() <= cause.expiresAt;
  if (!isCaused || cause.depth >= MAX_DEPTH) return null;
  const work = { depth: cause.depth + 1 };
  pendingWork.add(work);
  reportPendingCount();
  return work;
}

/** Called before the page's own callback, whose effects inherit the attribution of `work`. */
function finishWork(work: Work | null): void {
  if (work && pendingWork.delete(work)) {
    if (isDocumentLoading) reportPendingCount();
    else setCause(work.depth);
  } else if (!isInBackgroundTask) {
    isInBackgroundTask = true;
    taskBoundary.port2.postMessage(null);
  }
}

function hookTimers(): void {
  const workByTimerId = new Map<unknown, Work>();
  for (const name of ['setTimeout', 'setInterval'] as const) {
    replaceFunction(window, name, (schedule, [handler, delayMs, ...rest]) => {
      if (typeof handler !== 'function') return schedule(handler, delayMs, ...rest);
      // A debouncer also reschedules its handler, but with the remaining delay.
      const isRescheduled = handler === runningTimer?.handler && delayMs === runningTimer.delayMs;
      const isRepeating = name === 'setInterval' || isRescheduled;
      const work = isRepeating || Number(delayMs) > MAX_TIMER_DELAY_MS ? null : startWork();
      const timerId = schedule(() => {
        workByTimerId.delete(timerId);
        finishWork(work);
        runningTimer = { handler, delayMs };
        try {
          Reflect.apply(handler, window, rest);
        } finally {
          runningTimer = null;
        }
      }, delayMs);
      if (work) workByTimerId.set(timerId, work);
      return timerId;
    });
  }
  replaceFunction(window, 'clearTimeout', (clearTimer, [timerId]) => {
    const work = workByTimerId.get(timerId);
    workByTimerId.delete(timerId);
    if (work && pendingWork.delete(work)) reportPendingCount();
    return clearTimer(timerId);
  });
}

function hookFetch(): void {
  const trackPromise = (promise: unknown, work: Work | null): Promise<unknown> =>
    Promise.resolve(promise).finally(() => finishWork(work));

  replaceFunction(window, 'fetch', (sendRequest, parameters) => {
    const url = parameters[0] instanceof Request ? parameters[0].url : String(parameters[0]);
    return trackPromise(sendRequest(...parameters), ANALYTICS_URL.test(url) ? null : startWork());
  });
  for (const name of ['json', 'text']) {
    replaceFunction(Response.prototype, name, (readBody) => trackPromise(readBody(), startWork()));
  }
}

/** A bundler loads the code of the next view by adding a script element. */
function observeScripts(): void {
  new MutationObserver((records) => {
    if (isDocumentLoading) return;
    for (const node of records.flatMap(({ addedNodes }) => [...addedNodes])) {
      if (!(node instanceof HTMLScriptElement) || !isOwnScript(node)) continue;
      const work = startWork();
      for (const type of ['load', 'error']) node.addEventListener(type, () => finishWork(work));
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Third-party scripts are mostly tags, and a script of another type never loads. */
function isOwnScript({ src, type, noModule }: HTMLScriptElement): boolean {
  const isExecutable = !noModule && /^(|module|\w+\/javascript)$/.test(type);
  return isExecutable && src.startsWith(`${location.origin}/`) && !ANALYTICS_URL.test(src);
}

function hookXmlHttpRequest(): void {
  const urlsByRequest = new WeakMap<XMLHttpRequest, string>();
  replaceFunction(XMLHttpRequest.prototype, 'open', (openRequest, parameters, request) => {
    urlsByRequest.set(request, String(parameters[1]));
    return openRequest(...parameters);
  });
  replaceFunction(XMLHttpRequest.prototype, 'send', (sendRequest, parameters, request) => {
    const work = ANALYTICS_URL.test(urlsByRequest.get(request) ?? '') ? null : startWork();
    const finishWhenDone = (): void => {
      if (request.readyState !== XMLHttpRequest.DONE) return;
      request.removeEventListener('readystatechange', finishWhenDone, true);
      finishWork(work);
    };
    request.addEventListener('readystatechange', finishWhenDone, true);
    try {
      return sendRequest(...parameters);
    } catch (error) {
      finishWork(work);
      throw error;
    }
  });
}
