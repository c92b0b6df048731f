import { Directory, File, Paths } from 'expo-file-system';
import type { Cryptography, FileStorage } from '../core/device/DevicePlatform';

function splitPath(path: string): string[] {
  const segments = path.split('/');
  if (segments.some((segment) => ['', '.', '..'].includes(segment))) {
    throw new Error(`path must be relative and inside the app container, received ${path}`);
  }
  return segments;
}

const getFile = (path: string): File => new File(Paths.document, ...splitPath(path));
const getDirectory = (path: string): Directory => new Directory(Paths.document, ...splitPath(path));

async function replaceFile(source: File, destination: File): Promise<void> {
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
}

function listPaths(directoryPath: string, entryClass: typeof File | typeof Directory): string[] {
  const directory = getDirectory(directoryPath);
  return (directory.exists ? directory.list() : [])
    .filter((entry) => entry instanceof entryClass)
    .map(({ name }) => `${directoryPath}/${name}`);
}

/** iOS keeps entries here that the app may not delete, such as its launch snapshots. */
function deleteCacheEntry(entry: File | Directory): void {
  try {
    entry.delete();
  } catch (error) {
    console.warn(`Cannot delete the cache entry ${entry.name}`, error);
  }
}

export function createFileStorage({
  cryptography,
}: {
  cryptography: Pick<Cryptography, 'createUuid'>;
}): FileStorage {
  return {
    async writeBytes(path, bytes) {
      const destination = getFile(path);
      const temporaryName = cryptography.createUuid();
      try {
        const temporaryFile = new File(Paths.cache, temporaryName);
        temporaryFile.create();
        temporaryFile.write(bytes);
        await replaceFile(temporaryFile, destination);
      } catch (error) {
        const partialFile = new File(Paths.cache, temporaryName);
        if (partialFile.exists) partialFile.delete();
        throw error;
      }
    },
    readBytes: async (path) => getFile(path).bytes(),
    async getSizeBytes(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    listFiles: async (directoryPath) => listPaths(directoryPath, File),
    listDirectories: async (directoryPath) => listPaths(directoryPath, Directory),
    async clearCache() {
      for (const entry of Paths.cache.list()) deleteCacheEntry(entry);
    },
    moveFile: async (sourcePath, destinationPath) =>
      replaceFile(getFile(sourcePath), getFile(destinationPath)),
    async deletePath(path) {
      const { exists, isDirectory } = Paths.info(getFile(path).uri);
      if (exists) (isDirectory ? getDirectory(path) : getFile(path)).delete();
    },
    getUri: (path) => getFile(path).uri,
  };
}
