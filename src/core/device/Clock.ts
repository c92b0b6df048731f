/** Wall-clock time. Every timestamp in the app is epoch milliseconds. */
export interface Clock {
  getNow(): number;
  /** Returns an IANA zone name such as `Europe/Berlin`. */
  getTimeZone(): string;
  /** Calls `callback` after `delayMs` of this clock's time. Returns a function that cancels it. */
  setTimer(callback: () => void, delayMs: number): () => void;
}
