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

export function createFileStorage({ cryptography }: { cryptography: Cryptography }): FileStorage {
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
    async listFiles(directoryPath) {
      const directory = getDirectory(directoryPath);
      const entries = directory.exists ? directory.list() : [];
      return entries
        .filter((entry) => entry instanceof File)
        .map((file) => `${directoryPath}/${file.name}`);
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
