import type { PageContent } from '../driver/PageDriver';
import { createSnapshotLines } from '../snapshot/createSnapshotLines';
import { isSamePage } from '../snapshot/createSnapshotWriter';
import { subtractLines } from '../snapshot/subtractLines';

const MAX_LINE_COUNT = 4;
const MAX_TEXT_LENGTH = 400;

/** Returns the most prominent text that an action brought up, or null when there is none. */
export function readConfirmationText(before: PageContent, after: PageContent): string | null {
  const previousLines = isSamePage(before, after) ? createSnapshotLines(before) : [];
  const newLines = subtractLines(createSnapshotLines(after), previousLines).filter(
    ({ item }) => item.kind === 'text',
  );
  // Ordinary text above the first heading is a banner or a breadcrumb.
  const headingIndex = newLines.findIndex(({ text }) => text.startsWith('# '));
  const texts = newLines
    .filter(({ item }, index) => index >= headingIndex || ['alert', 'dialog'].includes(item.region))
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAX_LINE_COUNT)
    .map(({ text }) => text.replace(/^# /, ''));
  return texts.join('\n').slice(0, MAX_TEXT_LENGTH) || null;
}
