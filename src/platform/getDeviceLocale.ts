import { getLocales } from 'expo-localization';
import type { DeviceLocale } from '../core/device/DevicePlatform';

export function getDeviceLocale(): DeviceLocale {
  const [{ languageTag, temperatureUnit }] = getLocales();
  return { languageTag, temperatureUnit: temperatureUnit ?? 'celsius' };
}
