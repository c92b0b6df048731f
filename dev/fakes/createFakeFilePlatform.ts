import type {
  ExternalFile,
  FilePlatform,
  OutgoingFile,
  PrintJob,
} from '../../src/core/files/FilePlatform';

export interface FakeFilePlatform extends FilePlatform {
  readonly fileCalls: { shared: OutgoingFile[]; viewed: OutgoingFile[]; printed: PrintJob[] };
  /** Adds a file outside the app. The next picker returns it. */
  addExternalFile(name: string, content: Uint8Array | string, mediaType?: string): ExternalFile;
}

/** Converts and prints nothing: an image keeps its bytes, and a PDF has only a signature. */
export function createFakeFilePlatform(): FakeFilePlatform {
  const fileCalls: FakeFilePlatform['fileCalls'] = { shared: [], viewed: [], printed: [] };
  const bytesByUri = new Map<string, Uint8Array>();
  const selectedFiles: ExternalFile[] = [];
  const pickFiles = async (): Promise<ExternalFile[]> => selectedFiles.splice(0);

  async function readBytes(uri: string): Promise<Uint8Array> {
    const bytes = bytesByUri.get(uri);
    if (!bytes) throw new Error(`No external file has uri ${uri}`);
    return bytes;
  }

  return {
    fileCalls,
    addExternalFile(name, content, mediaType) {
      const file = { uri: `file:///external/${bytesByUri.size}`, name, mediaType };
      bytesByUri.set(
        file.uri,
        typeof content === 'string' ? new TextEncoder().encode(content) : content,
      );
      selectedFiles.push(file);
      return file;
    },
    filePicker: { pickFiles, pickPhotos: pickFiles, takePhoto: pickFiles },
    externalFiles: {
      getSizeBytes: async (uri) => (await readBytes(uri)).length,
      readBytes,
      readAsJpeg: readBytes,
      deleteCachedCopy: async () => undefined,
    },
    filePresenter: {
      shareFile: async (file) => void fileCalls.shared.push(file),
      viewFile: async (file) => void fileCalls.viewed.push(file),
    },
    async printPdf(job) {
      fileCalls.printed.push(job);
      return new TextEncoder().encode('%PDF-1.4');
    },
  };
}
