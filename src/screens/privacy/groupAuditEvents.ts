import type { AuditEvent } from '../../core/audit/AuditLog';

/** Requests of one kind to one recipient, shown as one row at the time of the latest. */
export interface AuditEntry {
  event: AuditEvent;
  requestCount: number;
  /** Set on the first entry of each day. */
  dayTitle?: string;
  isLastOfDay: boolean;
}

const MAX_GROUP_SPAN_MS = 5 * 60_000;

function isRepetition(latest: AuditEvent, earlier: AuditEvent): boolean {
  return (
    earlier.recipientKind !== 'approval' &&
    latest.createdAt - earlier.createdAt <= MAX_GROUP_SPAN_MS &&
    earlier.recipient === latest.recipient &&
    earlier.purpose === latest.purpose &&
    earlier.dataKinds.join() === latest.dataKinds.join()
  );
}

/** Merges consecutive repetitions in `events`, which is newest first. Decisions are never merged. */
export function groupAuditEvents(
  events: readonly AuditEvent[],
  formatDay: (timestamp: number) => string,
): AuditEntry[] {
  const entries: AuditEntry[] = [];
  let currentDay: string | undefined;
  for (const event of events) {
    const day = formatDay(event.createdAt);
    const previousEntry = day === currentDay ? entries.at(-1) : undefined;
    currentDay = day;
    if (previousEntry && isRepetition(previousEntry.event, event)) {
      previousEntry.requestCount += 1;
      continue;
    }
    if (previousEntry) previousEntry.isLastOfDay = false;
    entries.push({
      event,
      requestCount: 1,
      dayTitle: previousEntry ? undefined : day,
      isLastOfDay: true,
    });
  }
  return entries;
}
