/** 60 code points take at most 240 bytes, and file systems allow 255. */
export const MAX_BASE_NAME_LENGTH = 60;

/** Reserved by a file system, a control character, a lone surrogate or a direction override. */
const UNSAFE_CHARACTER_PATTERN = /[/\\:*?"<>|\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

export interface FileNameParts {
  baseName: string;
  /** Lower case, without the dot. Empty when the name has none. */
  extension: string;
}

export function splitFileName(fileName: string): FileNameParts {
  const [, baseName = fileName, extension = ''] =
    /^(.*)\.([a-z][a-z\d]{0,7})$/is.exec(fileName.trim()) ?? [];
  return { baseName, extension: extension.toLowerCase() };
}

function trimDotsAndSpaces(text: string): string {
  return text.replace(/^[. ]+|[. ]+$/g, '');
}

/** Returns one path segment that is not hidden and that every file system accepts. */
export function createSafeFileName({ baseName, extension }: FileNameParts): string {
  const cleanName = baseName
    .normalize('NFC')
    .replace(UNSAFE_CHARACTER_PATTERN, ' ')
    .replace(/\.{2,}/g, ' ')
    .replace(/\s+/g, ' ');
  const codePoints = [...trimDotsAndSpaces(cleanName)].slice(0, MAX_BASE_NAME_LENGTH);
  const safeName = trimDotsAndSpaces(codePoints.join('')) || 'Untitled';
  const suffix = WINDOWS_DEVICE_NAME_PATTERN.test(safeName) ? ' file' : '';
  return joinFileName(safeName + suffix, extension);
}

/** Numbers the name until it differs from each of `usedNames`, ignoring case. */
export function createUniqueFileName(parts: FileNameParts, usedNames: readonly string[]): string {
  const lowerCaseNames = new Set(usedNames.map((name) => name.toLowerCase()));
  const safeBaseName = createSafeFileName({ ...parts, extension: '' });
  let fileName = joinFileName(safeBaseName, parts.extension);
  for (let number = 2; lowerCaseNames.has(fileName.toLowerCase()); number++) {
    fileName = joinFileName(`${safeBaseName} ${number}`, parts.extension);
  }
  return fileName;
}

function joinFileName(baseName: string, extension: string): string {
  return extension ? `${baseName}.${extension}` : baseName;
}
