import type { PageContent } from '../driver/PageDriver';
import { addMonthHeadings, labelBareNumbers } from './changeContext';
import { createReferenceTable, type ReferenceTable } from './createReferenceTable';
import { createSnapshotLines, type SnapshotLine } from './createSnapshotLines';
import { findLines } from './findLines';
import { RANKS } from './rankItems';
import { countLineTokens, selectLines } from './selectLines';
import { subtractLines } from './subtractLines';

export const NO_CHANGES_TEXT = 'Nothing changed on the page.';

const READ_TOKEN_LIMIT = 1500;
const MAX_URL_LENGTH = 160;
const MAX_REMOVED_TEXT_COUNT = 3;
const MAX_REMOVED_TEXT_LENGTH = 80;

/** Turns page content into the text that the model reads, and remembers what it has read. */
export interface SnapshotWriter {
  readonly references: ReferenceTable;
  writeSnapshot(content: PageContent): string;
  /** Writes what changed since the last snapshot, or a whole snapshot for another page. */
  writeChanges(content: PageContent): string;
  /** Writes the lines from `offset` on, or only those around a match of `query`. */
  writeExcerpt(content: PageContent, options: { query?: string; offset?: number }): string;
}

export function createSnapshotWriter(): SnapshotWriter {
  const references = createReferenceTable();
  let previous: { content: PageContent; lines: SnapshotLine[] } | null = null;

  function writeSnapshot(content: PageContent): string {
    const lines = createSnapshotLines(content);
    previous = { content, lines: labelBareNumbers(lines) };
    const body =
      lines.length > 0 ? formatSelection(lines, lines, references) : ['(The page is empty.)'];
    return [formatHeader(content), ...body].join('\n');
  }

  function writeChanges(content: PageContent): string {
    if (!previous || !isSamePage(previous.content, content)) return writeSnapshot(content);
    const lines = labelBareNumbers(createSnapshotLines(content));
    const addedLines = subtractLines(lines, previous.lines);
    const removedLines = subtractLines(previous.lines, lines);
    previous = { content, lines };
    if (addedLines.length + removedLines.length === 0) return NO_CHANGES_TEXT;
    return [
      'Changes on the page:',
      ...formatSelection(addMonthHeadings(addedLines, lines), lines, references),
      ...formatRemovals(removedLines, addedLines, references),
    ].join('\n');
  }

  return {
    references,
    writeSnapshot,
    writeChanges,
    writeExcerpt(content, { query, offset = 0 }) {
      const allLines = createSnapshotLines(content, Boolean(query));
      const lines = query ? findLines(allLines, query) : allLines;
      return [formatHeader(content), ...formatExcerpt(lines, offset, references)].join('\n');
    },
  };
}

export function isSamePage(first: PageContent, second: PageContent): boolean {
  const getPath = ({ url }: PageContent): string | undefined => url.split(/[?#]/)[0];
  return first.documentId === second.documentId && getPath(first) === getPath(second);
}

function formatHeader({ title, url }: PageContent): string {
  // A cut query could end in half of a profile value, which masking would miss.
  const shownUrl = url.length > MAX_URL_LENGTH ? `${url.split(/[?#]/)[0]}?…` : url;
  return `Page: ${title.slice(0, MAX_URL_LENGTH)} (${shownUrl})`;
}

function formatLine({ item, text }: SnapshotLine, references: ReferenceTable): string {
  if (item.kind === 'control') return `[${references.assignReference(item)}] ${text}`;
  // Page text must not pass for a control.
  return text.replace(/^\[(\d+)\]/, '($1)');
}

/** `lines` is a subset of `pageLines`, to which the offset for `read_page` refers. */
function formatSelection(
  lines: SnapshotLine[],
  pageLines: SnapshotLine[],
  references: ReferenceTable,
): string[] {
  const selectedLines = selectLines(lines);
  const texts = selectedLines.map((line) => formatLine(line, references));
  const selectedLineSet = new Set(selectedLines);
  const omittedLines = lines.filter((line) => !selectedLineSet.has(line));
  const nextLine = omittedLines.find(({ rank }) => rank <= RANKS.main) ?? omittedLines[0];
  if (!nextLine) return texts;
  const controlCount = omittedLines.filter(({ item }) => item.kind === 'control').length;
  const fieldCount = omittedLines.filter(({ item }) => 'isField' in item && item.isField).length;
  const textCount = omittedLines.length - controlCount;
  return [
    ...texts,
    `(Left out: ${controlCount} controls${fieldCount > 0 ? ` with ${fieldCount} fields` : ''}, ${textCount} text lines. Use read_page with a query or offset ${pageLines.indexOf(nextLine)}.)`,
  ];
}

function formatRemovals(
  removedLines: SnapshotLine[],
  addedLines: SnapshotLine[],
  references: ReferenceTable,
): string[] {
  const listReferences = (lines: SnapshotLine[]): number[] =>
    lines.flatMap(({ item }) => (item.kind === 'control' && references.findReference(item)) || []);
  const updatedReferences = new Set(listReferences(addedLines));
  const removals = [
    ...formatReferenceRanges(
      listReferences(removedLines).filter((elementRef) => !updatedReferences.has(elementRef)),
    ),
    ...removedLines
      .filter(({ item }) => item.kind === 'text')
      .slice(0, MAX_REMOVED_TEXT_COUNT)
      .map(({ text }) => (text.length > MAX_REMOVED_TEXT_LENGTH ? 'a paragraph' : `"${text}"`)),
  ];
  return removals.length > 0 ? [`Removed: ${removals.join(' ')}`] : [];
}

/** Writes consecutive references as one range, such as `[15-75]`. */
function formatReferenceRanges(elementRefs: number[]): string[] {
  const ranges: { first: number; last: number }[] = [];
  for (const elementRef of [...elementRefs].sort((first, second) => first - second)) {
    const range = ranges.at(-1);
    if (range?.last === elementRef - 1) range.last = elementRef;
    else ranges.push({ first: elementRef, last: elementRef });
  }
  return ranges.map(({ first, last }) => (first === last ? `[${first}]` : `[${first}-${last}]`));
}

function formatExcerpt(
  lines: SnapshotLine[],
  offset: number,
  references: ReferenceTable,
): string[] {
  const texts: string[] = [];
  let tokenCount = 0;
  for (const line of lines.slice(offset)) {
    tokenCount += countLineTokens(line);
    if (tokenCount > READ_TOKEN_LIMIT && texts.length > 0) {
      return [...texts, `(${lines.length} lines. Continue with offset ${offset + texts.length}.)`];
    }
    texts.push(formatLine(line, references));
  }
  return texts.length > 0 ? texts : ['(No matching lines.)'];
}
