import type { OnDeviceStatus } from '../../core/on-device/OnDeviceModel';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';

/** Returns undefined until the system has answered. */
export function useOnDeviceStatus(): OnDeviceStatus | undefined {
  const { observeOnDeviceStatus } = useServices();
  return useObservable(() => observeOnDeviceStatus(), [observeOnDeviceStatus]);
}
