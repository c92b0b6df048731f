import type { Attachment } from '../chats/Message';
import type { ExternalFile, FilePicker } from '../files/FilePlatform';

export interface AttachmentService {
  /** Opens a system picker. */
  pickFiles(source: keyof FilePicker): Promise<ExternalFile[]>;
  /** Copies the file into the app and reads it. Rejects with a `FileError` for a refused file. */
  importAttachment(file: ExternalFile): Promise<Attachment>;
  /** Erases an attachment that was not sent. */
  deleteAttachment(attachment: Attachment): Promise<void>;
  viewAttachment(attachment: Attachment): Promise<void>;
}
