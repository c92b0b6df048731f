import type { SnapshotLine } from './createSnapshotLines';

/**
 * Returns the lines that contain any word of `query`, best first, each with its neighbours.
 * A word adds more to a line's score the fewer lines contain it.
 */
export function findLines(lines: SnapshotLine[], query: string): SnapshotLine[] {
  const texts = lines.map(({ text }) => text.toLowerCase());
  const scoresByIndex = new Map<number, number>();
  for (const word of new Set(query.toLowerCase().match(/\S+/g))) {
    const matchIndexes = texts.flatMap((text, index) => (text.includes(word) ? [index] : []));
    for (const index of matchIndexes) {
      scoresByIndex.set(index, (scoresByIndex.get(index) ?? 0) + 1 / matchIndexes.length);
    }
  }
  const excerptLines = [...scoresByIndex]
    .sort(
      ([firstIndex, firstScore], [secondIndex, secondScore]) =>
        secondScore - firstScore || firstIndex - secondIndex,
    )
    .flatMap(([index]) => lines.slice(Math.max(0, index - 1), index + 2));
  return [...new Set(excerptLines)];
}
