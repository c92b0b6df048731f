const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;
/** Thai, Lao, kana, Han and Hangul: scripts in which a word does not end at a space. */
const UNSPACED_CHARACTER_PATTERN = /[\u0e00-\u0eff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/g;
const SEPARATOR_PATTERN = /[^\p{L}\p{N}\p{M}]+/gu;
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
};

/** Returns `text` in lower case and without accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENT_PATTERN, '')
    .replace(/[ßøłđıæœ]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .normalize('NFC');
}

/** Returns space-separated index terms. Each character of an unspaced script is one term. */
export function toSearchText(text: string): string {
  return foldText(text)
    .replace(UNSPACED_CHARACTER_PATTERN, ' $& ')
    .replace(SEPARATOR_PATTERN, ' ')
    .trim();
}
