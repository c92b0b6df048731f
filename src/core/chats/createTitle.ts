const TITLE_LENGTH = 60;
const OPENING_PATTERN =
  /^(?:(?:hi|hey|hello)[,!.] +)?(?:(?:can|could|would) you +)?(?:please,? +)?/i;
/** A sentence ends after 20 characters at the earliest, which skips abbreviations such as "Dr.". */
const SENTENCE_PATTERN = /^.{20,}?[.?!](?= [A-Z])|^.{6,}?[。？！]/;

/** Derives a title from the first sentence of `text`. It takes no model request. */
export function createTitle(text: string): string {
  const request = text.replace(/\s+/g, ' ').replace(OPENING_PATTERN, '') || text;
  const sentence = (SENTENCE_PATTERN.exec(request)?.[0] ?? request)
    .replace(/[.。]$/, '')
    .replace(/^[a-z](?=[a-z]* )/, (letter) => letter.toUpperCase());
  const characters = [...sentence];
  if (characters.length <= TITLE_LENGTH) return sentence;
  return `${characters
    .slice(0, TITLE_LENGTH)
    .join('')
    .replace(/\s+\S*$/, '')}…`;
}
