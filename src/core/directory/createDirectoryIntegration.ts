import { z } from 'zod';
import { extractAttachmentText } from '../attachments/extractAttachmentText';
import type { FileStorage } from '../device/DevicePlatform';
import { FileError } from '../files/FileError';
import { MAX_FILE_BYTES } from '../files/fileLimits';
import { createUniqueFileName, splitFileName } from '../files/fileNames';
import type { FileService } from '../files/FileService';
import { getFileType } from '../files/fileTypes';
import { formatFileSize } from '../files/formatFileSize';
import { getFilePath } from '../files/StoredFile';
import { formatResultLines } from '../integrations/formatResultLines';
import {
  defineOperation,
  requireWriteConsent,
  type Integration,
  type Operation,
} from '../integrations/Integration';
import type { SettingsService } from '../settings/SettingsService';
import {
  pickedDirectorySetting,
  type DirectoryAccess,
  type DirectoryEntry,
  type FileEntry,
} from './DirectoryAccess';

const MAX_CHUNK_LENGTH = 20_000;

const listSchema = z.object({
  path: z.string().default(''),
  offset: z.number().int().min(0).default(0),
});
const readSchema = listSchema.extend({ path: z.string() });

interface Dependencies {
  directoryAccess: DirectoryAccess;
  settings: SettingsService;
  files: FileService;
  fileStorage: FileStorage;
}

async function openRoot({ directoryAccess, settings }: Dependencies): Promise<DirectoryEntry> {
  const directory = await settings.getSetting(pickedDirectorySetting);
  const root = directory && (await directoryAccess.openDirectory(directory.reference));
  if (!root)
    throw new Error(
      'The folder is no longer accessible. The user must choose it again in Settings.',
    );
  return { ...root, name: directory.name };
}

async function listVisibleEntries(
  directory: DirectoryEntry,
): Promise<(FileEntry | DirectoryEntry)[]> {
  return (await directory.listEntries())
    .filter(({ name }) => !name.startsWith('.'))
    .sort((first, second) => first.name.localeCompare(second.name));
}

async function resolvePath(
  dependencies: Dependencies,
  path: string,
): Promise<FileEntry | DirectoryEntry> {
  let entry: FileEntry | DirectoryEntry = await openRoot(dependencies);
  for (const segment of path
    .normalize()
    .split('/')
    .filter((name) => name !== '' && name !== '.')) {
    const children: (FileEntry | DirectoryEntry)[] =
      entry.kind === 'directory' ? await listVisibleEntries(entry) : [];
    const child = children.find(({ name }) => name.normalize() === segment);
    if (!child)
      throw new Error(`Nothing is at path ${JSON.stringify(path)}. List the folder first.`);
    entry = child;
  }
  return entry;
}

async function listDirectory(
  dependencies: Dependencies,
  { path, offset }: z.infer<typeof listSchema>,
): Promise<string> {
  const directory = await resolvePath(dependencies, path);
  if (directory.kind !== 'directory') throw new Error(`${JSON.stringify(path)} is a file`);
  const rows = (await listVisibleEntries(directory))
    .slice(offset)
    .map((entry) =>
      entry.kind === 'file' ? [entry.name, formatFileSize(entry.sizeBytes)] : [`${entry.name}/`],
    );
  return formatResultLines(rows, 'The folder is empty.');
}

async function readFileText(
  dependencies: Dependencies,
  { path, offset }: z.infer<typeof readSchema>,
): Promise<string> {
  const file = await resolvePath(dependencies, path);
  if (file.kind !== 'file') throw new Error(`${JSON.stringify(path)} is a folder`);
  if (file.sizeBytes > MAX_FILE_BYTES) throw new FileError('too_large');
  const isImage = getFileType(file.name).category === 'image';
  const text = isImage ? undefined : await extractAttachmentText(file.name, await file.readBytes());
  if (text === undefined)
    throw new Error('A PDF or image cannot be read here. Ask the user to attach it.');
  const endOffset = offset + MAX_CHUNK_LENGTH;
  return (
    text.slice(offset, endOffset) +
    (endOffset < text.length ? `\n[Continues at offset ${endOffset}]` : '')
  );
}

/** Copies one of the app's files under a name that is free, so nothing is overwritten. */
function defineSave(dependencies: Dependencies): Operation {
  return defineOperation(z.object({ name: z.string() }), async ({ name }) => {
    const file = await dependencies.files.findFileByName(name);
    if (!file)
      throw new Error(
        `No file is named ${JSON.stringify(name)}. Make it with save_document first.`,
      );
    const root = await openRoot(dependencies);
    return {
      title: `Saved ${file.name} to ${root.name}`,
      activeTitle: `Saving ${file.name} to ${root.name}`,
      authorization: requireWriteConsent(
        {
          title: 'Save a copy to your folder?',
          description: 'If the folder syncs or is shared, the copy is too.',
          confirmLabel: 'Save',
        },
        { File: file.name, Folder: root.name },
      ),
      async execute() {
        const usedNames = (await root.listEntries()).map((entry) => entry.name);
        const copyName = createUniqueFileName(splitFileName(file.name), usedNames);
        const bytes = await dependencies.fileStorage.readBytes(getFilePath(file));
        await root.createFile(copyName, getFileType(copyName).mediaType, bytes);
        return `Saved as ${JSON.stringify(copyName)}.`;
      },
    };
  });
}

export function createDirectoryIntegration(dependencies: Dependencies): Integration {
  return {
    name: 'files',
    toolName: 'use_folder',
    usageNote: 'save copies a file you made.',
    sharedData: 'the names in your folder and the files that the assistant reads',
    operations: {
      list: defineOperation(listSchema, (input) => ({
        title: 'Looked in your folder',
        activeTitle: 'Looking in your folder',
        execute: () => listDirectory(dependencies, input),
      })),
      read: defineOperation(readSchema, (input) => ({
        title: `Read ${input.path}`,
        activeTitle: `Reading ${input.path}`,
        execute: () => readFileText(dependencies, input),
      })),
      save: defineSave(dependencies),
    },
  };
}
