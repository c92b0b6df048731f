import type { SnapshotLine } from './createSnapshotLines';

const BARE_NUMBER = /^\d{1,3}$/;
const YEAR = /\b20\d\d\b/;
/** A counter's label, its decrement button and one more line. */
const LABEL_LOOKBEHIND_COUNT = 3;
/** Six weeks, the weekday names and the buttons that change the month. */
const MONTH_LOOKBEHIND_COUNT = 52;
const MAX_LABEL_LENGTH = 40;

/** Writes a line that is only a number, such as a counter, as "Adults: 2". */
export function labelBareNumbers(lines: SnapshotLine[]): SnapshotLine[] {
  return lines.map((line, index) => {
    if (!BARE_NUMBER.test(line.text)) return line;
    const label = listLabelsBefore(lines, index, LABEL_LOOKBEHIND_COUNT).at(-1);
    if (!label) return line;
    const text = `${label.text.replace(/^# |:$/g, '')}: ${line.text}`;
    return { ...line, text, key: text };
  });
}

/** Returns `addedLines` with the month heading of each calendar day, in the order of `lines`. */
export function addMonthHeadings(
  addedLines: SnapshotLine[],
  lines: SnapshotLine[],
): SnapshotLine[] {
  const includedLines = new Set(addedLines);
  lines.forEach((line, index) => {
    const { item } = line;
    const isDay = item.kind === 'control' && BARE_NUMBER.test(item.name);
    if (!isDay || !includedLines.has(line)) return;
    const heading = listLabelsBefore(lines, index, MONTH_LOOKBEHIND_COUNT)
      .filter(({ text }) => YEAR.test(text) || (item.isCalendarDay && text.startsWith('# ')))
      .at(-1);
    if (heading) includedLines.add(heading);
  });
  return lines.filter((line) => includedLines.has(line));
}

function listLabelsBefore(lines: SnapshotLine[], index: number, lineCount: number): SnapshotLine[] {
  return lines
    .slice(Math.max(0, index - lineCount), index)
    .filter(
      ({ item, text }) =>
        item.kind === 'text' && text.length <= MAX_LABEL_LENGTH && /\p{L}/u.test(text),
    );
}
