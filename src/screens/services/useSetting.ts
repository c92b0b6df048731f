import type { Setting } from '../../core/settings/SettingsService';
import { useObservable } from './useObservable';
import { useServices } from './useServices';

/** Returns undefined while the setting loads. */
export function useSetting<Value>(setting: Setting<Value>): Value | undefined {
  const { settings } = useServices();
  return useObservable(() => settings.observeSetting(setting), [settings, setting]);
}
