import { firstValueFrom } from 'rxjs';
import { createTestServices, type TestServices } from '../../../test/support/createTestServices';
import { MAX_FILE_BYTES } from './fileLimits';
import { getFilePath } from './StoredFile';

const DOWNLOAD = {
  url: 'https://www.rail.example/ticket',
  fileName: '../ticket',
  mediaType: 'application/pdf',
  path: 'downloads/1',
};

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});
afterEach(() => services.closeServices());

function saveNote(text = 'first', replacedFileId?: string) {
  const content = { kind: 'plain_text', text } as const;
  return services.files.saveDocument({
    baseName: 'Note',
    format: 'txt',
    content,
    chatId: null,
    replacedFileId,
  });
}

function listPaths() {
  return [...services.platform.fileStorage.files.keys()];
}

function failSecondWrite() {
  const { fileStorage } = services.platform;
  const { writeBytes } = fileStorage;
  vi.spyOn(fileStorage, 'writeBytes')
    .mockImplementationOnce(writeBytes)
    .mockRejectedValueOnce(new Error('disk full'));
}

test('gives concurrent saves distinct names', async () => {
  const files = await Promise.all([saveNote(), saveNote()]);

  expect(files.map(({ name }) => name)).toEqual(['Note.txt', 'Note 2.txt']);
});

test('leaves no file or record after a failed write', async () => {
  failSecondWrite();

  await expect(saveNote()).rejects.toThrow('disk full');

  expect(listPaths()).toEqual([]);
  expect(await firstValueFrom(services.files.observeFiles())).toEqual([]);
});

test('keeps the previous revision after a failed write', async () => {
  const file = await saveNote();
  failSecondWrite();

  await expect(saveNote('second', file.id)).rejects.toThrow('disk full');

  expect(await services.files.readContent(file)).toMatchObject({ text: 'first' });
});

test('erases the previous revision after a replacement', async () => {
  const file = await saveNote();

  await saveNote('second', file.id);

  expect(listPaths()).not.toContain(getFilePath(file));
});

test.each([
  ['Plan', 'Plan.txt'],
  ['Plan.txt', 'Plan.txt'],
  ['a/b.exe', 'a b.exe.txt'],
])('renames the stored file to %s', async (baseName, expectedName) => {
  const file = await saveNote();

  await services.files.renameFile(file.id, baseName);

  expect(listPaths()).toContain(`${file.directoryPath}/${expectedName}`);
});

test('erases the bytes and the content model of a deleted file', async () => {
  await services.files.deleteFile((await saveNote()).id);

  expect(listPaths()).toEqual([]);
});

test('gives a download a safe name with the extension of its type', async () => {
  await services.platform.fileStorage.writeBytes(DOWNLOAD.path, new Uint8Array(4));

  const file = await services.files.saveDownload(DOWNLOAD, null);

  expect(file).toMatchObject({ name: 'ticket.pdf', source: { host: 'rail.example' } });
});

test('deletes a download that is over the size limit', async () => {
  const { fileStorage } = services.platform;
  await fileStorage.writeBytes(DOWNLOAD.path, new Uint8Array(4));
  vi.spyOn(fileStorage, 'getSizeBytes').mockResolvedValue(MAX_FILE_BYTES + 1);

  await expect(services.files.saveDownload(DOWNLOAD, null)).rejects.toMatchObject({
    kind: 'too_large',
  });

  expect(listPaths()).toEqual([]);
});
