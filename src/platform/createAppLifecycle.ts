import { AppState, type AppStateStatus } from 'react-native';
import { distinctUntilChanged, map, Observable } from 'rxjs';
import type { AppLifecycle } from '../core/device/DevicePlatform';

export function createAppLifecycle(): AppLifecycle {
  const state$ = new Observable<AppStateStatus>((subscriber) => {
    subscriber.next(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) => subscriber.next(state));
    return () => subscription.remove();
  });
  return {
    // iOS reports `inactive` during the Face ID prompt, while the app is still on screen.
    isActive$: state$.pipe(
      map((state) => state !== 'background'),
      distinctUntilChanged(),
    ),
  };
}
