import type { Cryptography } from '../device/DevicePlatform';
import { getSiteDomain } from './getSiteDomain';

/** Returns the UUID of the browser profile in which `url` opens. */
export type GetProfileId = (url: string) => Promise<string>;

/** Derives one stable profile id per registrable domain. */
export function createProfileIdResolver(cryptography: Cryptography): GetProfileId {
  return async (url) => {
    const digest = await cryptography.hashText(`profile:${getSiteDomain(url)}`);
    return digest.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/, '$1-$2-4$3-8$4-$5');
  };
}
