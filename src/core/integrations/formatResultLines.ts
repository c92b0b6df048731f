const MAX_LINE_COUNT = 60;

type Field = string | number | false | null | undefined;

/** Writes one line for each row, without its empty fields, and says how many rows were omitted. */
export function formatResultLines(rows: readonly Field[][], emptyText: string): string {
  if (rows.length === 0) return emptyText;
  const lines = rows
    .slice(0, MAX_LINE_COUNT)
    .map((fields) => fields.filter(Boolean).join(' | ').replace(/\s+/g, ' '));
  const omittedCount = rows.length - lines.length;
  return [...lines, ...(omittedCount > 0 ? [`${omittedCount} more not shown.`] : [])].join('\n');
}
