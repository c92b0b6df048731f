import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from 'expo-sharing';
import type { ExternalFile } from '../../core/files/FilePlatform';
import type { SharedContent, ShareInbox } from '../../core/launch/LaunchPlatform';

function isText({ shareType }: SharePayload): boolean {
  return shareType === 'text' || shareType === 'url';
}

/** The share extension has already copied each file into the app group. */
function readIosPayloads(payloads: SharePayload[]): SharedContent {
  const isFile = ({ shareType, value }: SharePayload): boolean =>
    shareType !== 'text' && value.startsWith('file:');
  return {
    texts: payloads.filter((payload) => !isFile(payload)).map(({ value }) => value),
    files: payloads.filter(isFile).map(({ value, mimeType }) => ({
      uri: value,
      name: decodeURIComponent(value.slice(value.lastIndexOf('/') + 1)),
      mediaType: mimeType,
    })),
  };
}

/**
 * Resolving copies a file and reads its name, but would send a request for a link. A `file:` URI is
 * never read, because another app could point it at this app's own storage.
 */
async function readAndroidPayloads(payloads: SharePayload[]): Promise<SharedContent> {
  if (!payloads.every(({ value }) => value.startsWith('content:'))) {
    return { texts: payloads.filter(isText).map(({ value }) => value), files: [] };
  }
  const files = (await getResolvedSharedPayloadsAsync()).flatMap(
    ({ contentUri, originalName, mimeType }): ExternalFile[] =>
      contentUri
        ? [{ uri: contentUri, name: originalName ?? 'Shared file', mediaType: mimeType }]
        : [],
  );
  return { texts: [], files };
}

export function createShareInbox(operatingSystem: 'ios' | 'android'): ShareInbox {
  return {
    clearShare: async () => clearSharedPayloads(),
    async readShare() {
      const payloads = getSharedPayloads();
      if (payloads.length === 0) return null;
      return operatingSystem === 'ios' ? readIosPayloads(payloads) : readAndroidPayloads(payloads);
    },
  };
}
