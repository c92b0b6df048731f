import { Observable } from 'rxjs';
import type { Clock } from './Clock';

/** Emits on subscription, then after each `intervalMs` of the clock's time. */
export function observeInterval(clock: Clock, intervalMs: number): Observable<void> {
  return new Observable((subscriber) => {
    let cancelTimer: () => void;
    function emitTick(): void {
      cancelTimer = clock.setTimer(emitTick, intervalMs);
      subscriber.next();
    }
    emitTick();
    return () => cancelTimer();
  });
}
