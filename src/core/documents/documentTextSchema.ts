import { z } from 'zod';

const LINE_BREAK_PATTERN = /\r\n?|[\v\f]/g;
/** XML 1.0 cannot represent these, and Office refuses a file that has one. */
const INVALID_XML_CHARACTER_PATTERN = /[^\t\n\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

export function removeInvalidCharacters(text: string): string {
  return text.replace(LINE_BREAK_PATTERN, '\n').replace(INVALID_XML_CHARACTER_PATTERN, '');
}

/** A string that every format can hold. */
export const documentTextSchema = z.string().overwrite(removeInvalidCharacters);
