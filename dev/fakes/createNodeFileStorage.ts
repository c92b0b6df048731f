import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, resolve, sep } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { FileStorage } from '../../src/core/device/DevicePlatform';

/** Uses `containerDirectory`, an absolute path, as the app container. */
export function createNodeFileStorage(containerDirectory: string): FileStorage {
  function resolvePath(path: string): string {
    const absolutePath = resolve(containerDirectory, path);
    if (!absolutePath.startsWith(containerDirectory + sep))
      throw new Error(`path "${path}" is outside the app container`);
    return absolutePath;
  }

  async function createParentDirectory(path: string): Promise<string> {
    await mkdir(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  async function listPaths(directoryPath: string, isDirectory: boolean): Promise<string[]> {
    const entries = await readdir(resolvePath(directoryPath), { withFileTypes: true }).catch(
      () => [],
    );
    return entries
      .filter((entry) => entry.isDirectory() === isDirectory)
      .map(({ name }) => `${directoryPath}/${name}`);
  }

  return {
    async writeBytes(path, bytes) {
      const temporaryPath = await createParentDirectory(`temporary/${randomUUID()}`);
      await writeFile(temporaryPath, bytes);
      await rename(temporaryPath, await createParentDirectory(path));
    },
    readBytes: async (path) => new Uint8Array(await readFile(resolvePath(path))),
    getSizeBytes: async (path) =>
      stat(resolvePath(path)).then(
        ({ size }) => size,
        () => null,
      ),
    listFiles: (directoryPath) => listPaths(directoryPath, false),
    listDirectories: (directoryPath) => listPaths(directoryPath, true),
    clearCache: () => rm(resolvePath('temporary'), { recursive: true, force: true }),
    moveFile: async (sourcePath, destinationPath) =>
      rename(resolvePath(sourcePath), await createParentDirectory(destinationPath)),
    deletePath: async (path) => rm(resolvePath(path), { recursive: true, force: true }),
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
  };
}
