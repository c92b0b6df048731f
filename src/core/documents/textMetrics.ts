const FULL_WIDTH_PATTERN =
  /[\u1100-\u11FF\u2190-\uD7FF\uF900-\uFAFF\uFF00-\uFFEF\u{10000}-\u{10FFFF}]/u;
const QUANTITY_PATTERN = /^[-+−]?\p{Sc}? ?\d[\d.,' ]*(?:[%\p{Sc}]|\p{L}{1,7})?$/u;
const RIGHT_TO_LEFT_PATTERN = /^\P{L}*[\u0590-\u08FF]/u;

function estimateCharacterWidth(character: string): number {
  if (FULL_WIDTH_PATTERN.test(character)) return 1.1;
  if ('mwMW@%'.includes(character)) return 0.95;
  if (' .,:;iljt'.includes(character)) return 0.32;
  return character === character.toLowerCase() ? 0.58 : 0.75;
}

/** Returns the width in em. It errs on the wide side, because the reader's font is unknown. */
export function estimateTextWidth(text: string): number {
  let width = 0;
  for (const character of text) width += estimateCharacterWidth(character);
  return width;
}

/** Returns the number of lines that `text` takes when wrapped at `lineWidth` em. */
export function estimateLineCount(text: string, lineWidth: number): number {
  let lineCount = 0;
  for (const paragraph of text.split('\n')) {
    let usedWidth = 0;
    lineCount += 1;
    for (const word of paragraph.split(' ')) {
      const wordWidth = estimateTextWidth(word);
      if (usedWidth > 0 && usedWidth + wordWidth > lineWidth) {
        lineCount += 1;
        usedWidth = 0;
      }
      lineCount += Math.floor(wordWidth / lineWidth);
      usedWidth += (wordWidth % lineWidth) + estimateCharacterWidth(' ');
    }
  }
  return lineCount;
}

/** Divides `totalWidth` among the columns of `rows` by the width of their text. */
export function distributeColumnWidths(rows: readonly string[][], totalWidth: number): number[] {
  const weights = (rows[0] ?? []).map((_, columnIndex) => {
    const textWidth = rows.reduce(
      (maximum, row) => Math.max(maximum, estimateTextWidth(row[columnIndex] ?? '')),
      0,
    );
    return Math.min(textWidth, 18) + 3;
  });
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.map((weight) => (weight / totalWeight) * totalWidth);
}

/** True when each filled cell below the header is a number, with or without a unit. */
export function isNumericColumn(rows: readonly string[][], columnIndex: number): boolean {
  const cells = rows.slice(1).flatMap((row) => row[columnIndex] || []);
  return cells.length > 0 && cells.every((cell) => QUANTITY_PATTERN.test(cell));
}

/** True when the first letter belongs to a right-to-left script. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(text);
}
