import type { Observable } from 'rxjs';
import type { DocumentContent, DocumentFormat } from '../documents/DocumentContent';
import type { StoredFile } from './StoredFile';

export interface NewDocument {
  baseName: string;
  format: DocumentFormat;
  content: DocumentContent;
  chatId: string | null;
  /** The file that this document replaces. Its id is kept. */
  replacedFileId?: string;
}

/** The browser's `download` event. */
export interface Download {
  url: string;
  fileName: string;
  mediaType: string;
  path: string;
}

export interface FileService {
  /** Most recently changed first. */
  observeFiles(): Observable<StoredFile[]>;
  observeFile(fileId: string): Observable<StoredFile | null>;
  /** Ignores case. */
  findFileByName(name: string): Promise<StoredFile | null>;
  saveDocument(document: NewDocument): Promise<StoredFile>;
  /** Moves the file at `download.path` into Files. A refused download is deleted. */
  saveDownload(download: Download, chatId: string | null): Promise<StoredFile>;
  /** Returns null for a file that the app did not generate. */
  readContent(file: StoredFile): Promise<DocumentContent | null>;
  /** Keeps the extension, and makes the name safe and unique. */
  renameFile(fileId: string, baseName: string): Promise<StoredFile>;
  deleteFile(fileId: string): Promise<void>;
  shareFile(file: StoredFile): Promise<void>;
  viewFile(file: StoredFile): Promise<void>;
}
