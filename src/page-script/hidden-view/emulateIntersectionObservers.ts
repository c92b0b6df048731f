/** The last reported state of each observed element. Null until the first report. */
type TargetStates = Map<Element, boolean | null>;

const observations = new Map<
  IntersectionObserver,
  { callback: IntersectionObserverCallback; targets: TargetStates }
>();
let isCheckScheduled = false;

/** Main world. A hidden view computes no intersections, so lazy content would never load. */
export function emulateIntersectionObservers(): void {
  window.IntersectionObserver = class extends IntersectionObserver {
    readonly #callback: IntersectionObserverCallback;

    constructor(callback: IntersectionObserverCallback, options?: IntersectionObserverInit) {
      super(callback, options);
      this.#callback = callback;
    }

    override observe(target: Element): void {
      super.observe(target);
      const targets: TargetStates = observations.get(this)?.targets ?? new Map();
      observations.set(this, { callback: this.#callback, targets: targets.set(target, null) });
      scheduleCheck();
    }

    override unobserve(target: Element): void {
      super.unobserve(target);
      observations.get(this)?.targets.delete(target);
    }

    override disconnect(): void {
      super.disconnect();
      observations.delete(this);
    }
  };
  for (const type of ['scroll', 'click']) addEventListener(type, scheduleCheck, true);
}

function scheduleCheck(): void {
  if (!document.hidden || isCheckScheduled || observations.size === 0) return;
  isCheckScheduled = true;
  setTimeout(() => {
    isCheckScheduled = false;
    for (const [observer, { callback, targets }] of [...observations]) {
      const entries = [...targets.keys()]
        .map((target) => createEntry(observer, target))
        .filter(({ target, isIntersecting }) => targets.get(target) !== isIntersecting);
      for (const { target, isIntersecting } of entries) targets.set(target, isIntersecting);
      if (entries.length > 0) callback.call(observer, entries, observer);
    }
  });
}

/** Compares vertical positions only, and ignores `rootMargin` and thresholds. */
function createEntry({ root }: IntersectionObserver, target: Element): IntersectionObserverEntry {
  const rootBounds =
    root instanceof Element
      ? root.getBoundingClientRect()
      : new DOMRect(0, 0, innerWidth, innerHeight);
  const rect = target.getBoundingClientRect();
  const isIntersecting =
    target.getClientRects().length > 0 &&
    Math.floor(rect.top) <= rootBounds.bottom &&
    rect.bottom >= rootBounds.top;
  return {
    target,
    isIntersecting,
    rootBounds,
    boundingClientRect: rect,
    intersectionRect: isIntersecting ? rect : new DOMRect(),
    intersectionRatio: isIntersecting ? 1 : 0,
    time: performance.now(),
  };
}
