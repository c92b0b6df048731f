import type { HealthStore } from '../../core/health/HealthStore';

/** Calls `loadStore` on first use, so that a launch evaluates no health library. */
export function createLazyHealthStore(loadStore: () => Promise<HealthStore>): HealthStore {
  let storePromise: Promise<HealthStore> | undefined;
  const getStore = (): Promise<HealthStore> => (storePromise ??= loadStore());
  return {
    getPermissionStatus: async () => (await getStore()).getPermissionStatus(),
    requestPermission: async () => (await getStore()).requestPermission(),
    getStepCount: async (range) => (await getStore()).getStepCount(range),
    getSleepDurationMs: async (range) => (await getStore()).getSleepDurationMs(range),
    getHeartRate: async (range) => (await getStore()).getHeartRate(range),
    listWorkouts: async (range) => (await getStore()).listWorkouts(range),
  };
}
