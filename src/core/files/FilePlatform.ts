/** A file outside the app container, from a picker or from another app. */
export interface ExternalFile {
  uri: string;
  name: string;
  mediaType?: string;
}

export interface OutgoingFile {
  uri: string;
  name: string;
  mediaType: string;
}

/** All lengths are in points. */
export interface PrintJob {
  html: string;
  width: number;
  height: number;
  margin: number;
}

export interface JpegOptions {
  /** The limit of the longer side, in pixels. A smaller image keeps its size. */
  maxDimension: number;
  /** From 0 to 1. */
  quality: number;
}

/** Each method resolves to an empty list when the user cancels. */
export interface FilePicker {
  pickFiles(options?: { isSingleSelection: boolean }): Promise<ExternalFile[]>;
  pickPhotos(): Promise<ExternalFile[]>;
  /** Rejects with the `camera_denied` `FileError` without the camera permission. */
  takePhoto(): Promise<ExternalFile[]>;
}

export interface ExternalFileReader {
  getSizeBytes(uri: string): Promise<number>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Returns an upright JPEG without the original's metadata. */
  readAsJpeg(uri: string, options: JpegOptions): Promise<Uint8Array>;
  /** Deletes the file if it is a copy in the app's cache. Any other file stays. */
  deleteCachedCopy(uri: string): Promise<void>;
}

export interface FilePresenter {
  shareFile(file: OutgoingFile): Promise<void>;
  /** Opens the system viewer. Rejects when no installed app reads the type. */
  viewFile(file: OutgoingFile): Promise<void>;
}

export interface FilePlatform {
  readonly filePicker: FilePicker;
  readonly externalFiles: ExternalFileReader;
  readonly filePresenter: FilePresenter;
  printPdf(job: PrintJob): Promise<Uint8Array>;
}
