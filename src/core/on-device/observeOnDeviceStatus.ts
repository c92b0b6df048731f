import { distinctUntilChanged, of, switchMap, type Observable } from 'rxjs';
import type { DevicePlatform } from '../device/DevicePlatform';
import { observeInterval } from '../device/observeInterval';
import type { OnDeviceModel, OnDeviceStatus } from './OnDeviceModel';

/** The end of a download has no event. */
const POLL_INTERVAL_MS = 15_000;

export function observeOnDeviceStatus({
  onDeviceModel,
  appLifecycle,
  clock,
}: Pick<DevicePlatform, 'appLifecycle' | 'clock'> & {
  onDeviceModel: OnDeviceModel | null;
}): Observable<OnDeviceStatus> {
  if (!onDeviceModel) return of('unsupported');
  return appLifecycle.isActive$.pipe(
    switchMap((isActive) => (isActive ? observeInterval(clock, POLL_INTERVAL_MS) : of(undefined))),
    switchMap(() => onDeviceModel.getStatus()),
    distinctUntilChanged(),
  );
}
