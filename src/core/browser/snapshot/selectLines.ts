import type { SnapshotLine } from './createSnapshotLines';
import { estimateTokenCount } from './estimateTokenCount';
import { RANKS } from './rankItems';

const SNAPSHOT_TOKEN_LIMIT = 900;
/** Dialogs and form fields may exceed the limit, because a missing field fails the job. */
const MAX_SNAPSHOT_TOKEN_COUNT = 3000;
/** Enough for a calendar of two months. */
const MAX_URGENT_TOKEN_COUNT = 1200;
/** The page's lead keeps this share even when fields have used the whole limit. */
const MIN_LEAD_TOKEN_COUNT = 300;
const REFERENCE_TOKEN_COUNT = 3;

export function countLineTokens({ item, text }: SnapshotLine): number {
  return estimateTokenCount(text) + 1 + (item.kind === 'control' ? REFERENCE_TOKEN_COUNT : 0);
}

/** Returns the most relevant lines that fit the token limit, in reading order. */
export function selectLines(lines: SnapshotLine[]): SnapshotLine[] {
  const selectedLines = new Set<SnapshotLine>();
  let tokenCount = 0;

  function addLines(rank: number, tokenLimit: number): void {
    for (const line of lines) {
      if (line.rank !== rank) continue;
      const lineTokenCount = countLineTokens(line);
      if (tokenCount + lineTokenCount > tokenLimit) return;
      tokenCount += lineTokenCount;
      selectedLines.add(line);
    }
  }

  addLines(RANKS.urgent, MAX_URGENT_TOKEN_COUNT);
  addLines(RANKS.essential, MAX_SNAPSHOT_TOKEN_COUNT - MIN_LEAD_TOKEN_COUNT);
  addLines(RANKS.lead, Math.max(SNAPSHOT_TOKEN_LIMIT, tokenCount + MIN_LEAD_TOKEN_COUNT));
  for (const rank of [RANKS.main, RANKS.other, RANKS.navigation])
    addLines(rank, SNAPSHOT_TOKEN_LIMIT);
  return lines.filter((line) => selectedLines.has(line));
}
