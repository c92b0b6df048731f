import { MAX_FILE_BYTES, MAX_TEXT_LENGTH, MAX_UNPACKED_BYTES } from './fileLimits';
import { formatFileSize } from './formatFileSize';

const USER_MESSAGES = {
  too_large: `It is larger than ${formatFileSize(MAX_FILE_BYTES)}. Choose a smaller file.`,
  unpacked_too_large: `Its content unpacks to more than ${formatFileSize(MAX_UNPACKED_BYTES)}. Attach only the part that you need.`,
  text_too_long: `It has more than ${MAX_TEXT_LENGTH.toLocaleString('en')} characters. Attach only the part that you need.`,
  empty: 'It has nothing to read. If it holds only pictures, save it as a PDF.',
  unsupported_type: 'Attach a photo, or a PDF, Word, Excel, PowerPoint, CSV or text file.',
  legacy_or_encrypted:
    'It has a password or is in an older Office format. Save it as .docx, .xlsx or .pptx without a password.',
  not_utf8: 'Its text isn’t saved as UTF-8. Save it again as “CSV UTF-8” or as UTF-8 text.',
  corrupt: 'It is damaged, or isn’t the type that its name says. Save it again.',
  camera_denied: 'Allow camera access in Settings to take a photo.',
};

export type FileErrorKind = keyof typeof USER_MESSAGES;

/** An expected failure, which the user can correct. */
export class FileError extends Error {
  readonly kind: FileErrorKind;
  /** The cause and the fix, in the user's words. */
  readonly userMessage: string;

  constructor(kind: FileErrorKind, options?: ErrorOptions) {
    super(`File operation refused: ${kind}`, options);
    this.kind = kind;
    this.userMessage = USER_MESSAGES[kind];
  }
}
