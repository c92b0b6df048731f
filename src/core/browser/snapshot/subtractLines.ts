import type { SnapshotLine } from './createSnapshotLines';

/** Returns the lines of `lines` that `otherLines` lacks, counting duplicates. */
export function subtractLines(lines: SnapshotLine[], otherLines: SnapshotLine[]): SnapshotLine[] {
  const countsByKey = new Map<string, number>();
  for (const { key } of otherLines) countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
  return lines.filter(({ key }) => {
    const remainingCount = countsByKey.get(key) ?? 0;
    countsByKey.set(key, remainingCount - 1);
    return remainingCount <= 0;
  });
}
