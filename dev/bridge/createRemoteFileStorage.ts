import type { FileStorage } from '../../src/core/device/DevicePlatform';
import type { Bridge } from './connectBridge';

export function createRemoteFileStorage(
  { server: { fileStorage } }: Bridge,
  deviceId: string,
): FileStorage {
  return {
    writeBytes: fileStorage.writeBytes,
    readBytes: fileStorage.readBytes,
    getSizeBytes: fileStorage.getSizeBytes,
    listFiles: fileStorage.listFiles,
    listDirectories: fileStorage.listDirectories,
    clearCache: fileStorage.clearCache,
    moveFile: fileStorage.moveFile,
    deletePath: fileStorage.deletePath,
    getUri: (path) => `${location.origin}/preview/file?${new URLSearchParams({ deviceId, path })}`,
  };
}
