/** Approximates common tokenizers: a word, three digits, a run of punctuation or a line break. */
const TOKEN = /[A-Za-z]{1,7}|\d{1,3}|[\u00c0-\u052f]{1,3}|[!-/:-@[-`{-~]{1,2}|\n|\S/g;

export function estimateTokenCount(text: string): number {
  return text.match(TOKEN)?.length ?? 0;
}
