import type { Clock } from '../device/Clock';

export type ExpiringCache<Value> = (key: string, loadValue: () => Promise<Value>) => Promise<Value>;

/** Concurrent reads of one key share one load. A rejected load is not cached. */
export function createExpiringCache<Value>(clock: Clock, lifetimeMs: number): ExpiringCache<Value> {
  const entries = new Map<string, { expiresAt: number; value: Promise<Value> }>();
  return (key, loadValue) => {
    const now = clock.getNow();
    for (const [entryKey, { expiresAt }] of entries) if (expiresAt <= now) entries.delete(entryKey);
    const cachedValue = entries.get(key)?.value;
    if (cachedValue) return cachedValue;
    const value = loadValue();
    entries.set(key, { expiresAt: now + lifetimeMs, value });
    value.catch(() => entries.delete(key));
    return value;
  };
}
