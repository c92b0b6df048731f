import type { FileStorage } from '../../src/core/device/DevicePlatform';

export interface FakeFileStorage extends FileStorage {
  readonly files: ReadonlyMap<string, Uint8Array>;
}

export function createFakeFileStorage(): FakeFileStorage {
  const files = new Map<string, Uint8Array>();

  function getBytes(path: string): Uint8Array {
    const bytes = files.get(path);
    if (!bytes) throw new Error(`No file exists at path "${path}"`);
    return bytes;
  }

  function listDescendants(directoryPath: string): string[] {
    return [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  return {
    files,
    writeBytes: async (path, bytes) => void files.set(path, Uint8Array.from(bytes)),
    readBytes: async (path) => Uint8Array.from(getBytes(path)),
    getSizeBytes: async (path) => files.get(path)?.byteLength ?? null,
    listFiles: async (directoryPath) =>
      listDescendants(directoryPath).filter(
        (path) => !path.includes('/', directoryPath.length + 1),
      ),
    async listDirectories(directoryPath) {
      const parentPaths = listDescendants(directoryPath).map((path) =>
        path.slice(0, path.indexOf('/', directoryPath.length + 1) + 1),
      );
      return [...new Set(parentPaths)].filter(Boolean).map((path) => path.slice(0, -1));
    },
    clearCache: async () => undefined,
    async moveFile(sourcePath, destinationPath) {
      const bytes = getBytes(sourcePath);
      files.delete(sourcePath);
      files.set(destinationPath, bytes);
    },
    async deletePath(path) {
      for (const filePath of [path, ...listDescendants(path)]) files.delete(filePath);
    },
    getUri: (path) => `file:///container/${path}`,
  };
}
