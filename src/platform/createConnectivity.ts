import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { defer, distinctUntilChanged, map, merge, Observable, share, takeUntil } from 'rxjs';
import type { Connectivity } from '../core/device/DevicePlatform';

/** An unknown state counts as online, so that the request decides. */
function isStateOnline(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export function createConnectivity(): Connectivity {
  const changes$ = new Observable<NetworkState>((subscriber) => {
    const subscription = addNetworkStateListener((state) => subscriber.next(state));
    return () => subscription.remove();
  }).pipe(share());
  // A change is newer than an initial read that is still pending.
  const initialState$ = defer(() => getNetworkStateAsync()).pipe(takeUntil(changes$));

  return {
    isOnline: async () => isStateOnline(await getNetworkStateAsync()),
    isOnline$: merge(initialState$, changes$).pipe(map(isStateOnline), distinctUntilChanged()),
  };
}
