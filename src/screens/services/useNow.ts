import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** Returns the device clock's time in epoch milliseconds, refreshed every `intervalMs`. */
export function useNow(intervalMs = 60_000): number {
  const { clock } = useServices().device;
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    let cancelTimer = clock.setTimer(refreshNow, intervalMs);
    function refreshNow(): void {
      setNow(clock.getNow());
      cancelTimer = clock.setTimer(refreshNow, intervalMs);
    }
    return () => cancelTimer();
  }, [clock, intervalMs]);

  return now;
}
