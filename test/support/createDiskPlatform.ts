import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { createNodeFileStorage } from '../../dev/fakes/createNodeFileStorage';
import { createNodeSqliteDriver } from '../../dev/fakes/createNodeSqliteDriver';
import type { Platform } from '../../src/core/services/Platform';
import { createTestPlatform, type TestPlatform } from './createTestServices';

/** A test platform whose database and files are real files below `directory`. */
export function createDiskPlatform(
  directory: string,
  overrides: Partial<Platform> = {},
): TestPlatform {
  return createTestPlatform({
    sqlite: createNodeSqliteDriver({ directory: join(directory, 'databases') }),
    fileStorage: createNodeFileStorage(join(directory, 'container')),
    ...overrides,
  });
}

/** Returns the files below `directory` whose bytes contain any of `words`. */
export function findFilesContaining(directory: string, words: string[]): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .filter((path) => words.some((word) => readFileSync(path).includes(word)))
    .map((path) => relative(directory, path));
}
