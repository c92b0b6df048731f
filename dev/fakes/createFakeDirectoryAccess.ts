import type {
  DirectoryAccess,
  DirectoryEntry,
  FileEntry,
} from '../../src/core/directory/DirectoryAccess';
import type { FakePermission } from './createFakePermission';

export type FakeDirectoryAccess = DirectoryAccess & Pick<FakePermission, 'status$'>;

function createFileEntry(name: string, bytes: Uint8Array): FileEntry {
  return { kind: 'file', name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

function createDirectoryEntry(
  name: string,
  entries: (FileEntry | DirectoryEntry)[],
): DirectoryEntry {
  return {
    kind: 'directory',
    name,
    listEntries: async () => [...entries],
    createFile: async (fileName, _, bytes) => void entries.push(createFileEntry(fileName, bytes)),
  };
}

/** The prompt of `permission` stands for the picker, and a denial for cancelling it. */
export function createFakeDirectoryAccess({
  status$,
  requestPermission,
}: FakePermission): FakeDirectoryAccess {
  const encodeText = (text: string): Uint8Array => new TextEncoder().encode(text);
  const root = createDirectoryEntry('Household', [
    createFileEntry('Packing list.txt', encodeText('Tent\nStove\nRain jacket')),
    createDirectoryEntry('Bills', [
      createFileEntry('Energy.csv', encodeText('Month,Amount\nDecember,84.20')),
    ]),
  ]);
  return {
    status$,
    pickDirectory: async () =>
      (await requestPermission()) === 'granted' ? { name: root.name, reference: root.name } : null,
    openDirectory: async () => (status$.value === 'granted' ? root : null),
  };
}
