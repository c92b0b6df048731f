import { ACTION_STARTED_EVENT, PENDING_COUNT_EVENT } from '../worldEvents';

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
let isInBackgroundTask = false;
let runningTimerHandler: unknown = null;
const taskBoundary = new MessageChannel();

/** Main world. Counts the unfinished requests and timers that the latest action started. */
export function trackPendingWork(): void {
  taskBoundary.port1.onmessage = () => (isInBackgroundTask = false);
  addEventListener('DOMContentLoaded', () => setCause(0));
  addEventListener(ACTION_STARTED_EVENT, () => {
    pendingWork.clear();
    setCause(0);
    reportPendingCount();
  });
  hookTimers();
  hookFetch();
  hookXmlHttpRequest();
}

function setCause(depth: number): void {
  cause = { depth, expiresAt: performance.now() + ATTRIBUTION_WINDOW_MS };
  isInBackgroundTask = false;
}

function reportPendingCount(): void {
  dispatchEvent(new CustomEvent(PENDING_COUNT_EVENT, { detail: pendingWork.size }));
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
    if (cause.expiresAt !== Infinity) setCause(work.depth);
    reportPendingCount();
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
      const isRepeating = name === 'setInterval' || handler === runningTimerHandler;
      const work = isRepeating || Number(delayMs) > MAX_TIMER_DELAY_MS ? null : startWork();
      const timerId = schedule(() => {
        workByTimerId.delete(timerId);
        finishWork(work);
        runningTimerHandler = handler;
        try {
          Reflect.apply(handler, window, rest);
        } finally {
          runningTimerHandler = null;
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
    return sendRequest(...parameters);
  });
}

type UnknownFunction = (...parameters: unknown[]) => unknown;

/** A proxy keeps the function's name, length and native `toString`. */
function replaceFunction<Owner extends object>(
  owner: Owner,
  name: string,
  replacement: (original: UnknownFunction, parameters: unknown[], receiver: Owner) => unknown,
): void {
  const proxy = new Proxy(Reflect.get(owner, name) as UnknownFunction, {
    apply: (original, receiver: Owner, parameters: unknown[]) =>
      replacement(original.bind(receiver), parameters, receiver),
  });
  Reflect.set(owner, name, proxy);
}
