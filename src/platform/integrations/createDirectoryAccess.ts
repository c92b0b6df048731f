import { Directory, type File } from 'expo-file-system';
import { directoryBookmarksModule } from '../../../modules/directory-bookmarks/src/DirectoryBookmarksModule';
import type {
  DirectoryAccess,
  DirectoryEntry,
  FileEntry,
} from '../../core/directory/DirectoryAccess';

/** iOS reports `ERR_FILE_PICKING_CANCELLED`, and Android `ERR_PICKER_CANCELLED`. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && String(error.code).endsWith('_CANCELLED');
}

/** On Android, `name` can be a document id such as `primary:Documents/Notes`. */
function getDisplayName({ name, uri }: Directory | File): string {
  return uri.startsWith('content:') ? name.replace(/^.*[:/]/, '') || name : name;
}

function toFileEntry(file: File): FileEntry {
  return {
    kind: 'file',
    name: getDisplayName(file),
    sizeBytes: file.size,
    readBytes: () => file.bytes(),
  };
}

function toDirectoryEntry(directory: Directory): DirectoryEntry {
  return {
    kind: 'directory',
    name: getDisplayName(directory),
    listEntries: async () =>
      directory
        .list()
        .map((entry) =>
          entry instanceof Directory ? toDirectoryEntry(entry) : toFileEntry(entry),
        ),
    createFile: async (name, mediaType, bytes) =>
      directory.createFile(name, mediaType).write(bytes),
  };
}

export function createDirectoryAccess(): DirectoryAccess {
  return {
    async pickDirectory() {
      try {
        const directory = await Directory.pickDirectoryAsync();
        const reference =
          (await directoryBookmarksModule?.createBookmark(directory.uri)) ?? directory.uri;
        return { name: getDisplayName(directory), reference };
      } catch (error) {
        if (isCancellation(error)) return null;
        throw error;
      }
    },
    async openDirectory(reference) {
      const uri = directoryBookmarksModule
        ? await directoryBookmarksModule.openBookmark(reference)
        : reference;
      if (uri === null) return null;
      const directory = new Directory(uri);
      return directory.exists ? toDirectoryEntry(directory) : null;
    },
  };
}
