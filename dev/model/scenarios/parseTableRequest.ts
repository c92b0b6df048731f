export interface TableRequest {
  guestCount: number;
  day: 'Today' | 'Tomorrow';
  /** Minutes after noon. */
  timeMinutes: number;
}

const DEFAULT_REQUEST: TableRequest = { guestCount: 2, day: 'Today', timeMinutes: 7 * 60 };
const NUMBER_WORDS = 'one two three four five six seven eight nine ten'.split(' ');
const GUEST_COUNT = /(?:for|party of) (\d+)(?![\d:.]| ?pm)|(\d+) (?:people|guests|of us)/;
const TIME =
  /\b(\d{1,2}):(\d\d)|\b(?:at|around|about|to) (\d{1,2})\b(?!:| (?:people|guests))|\b(\d{1,2}) ?pm/;

/** A later text overrides what an earlier one said. */
export function parseTableRequest(texts: string[]): TableRequest {
  return texts.reduce((request, text) => {
    const normalizedText = text
      .toLowerCase()
      .replace(/[a-z]+/g, (word) => String(NUMBER_WORDS.indexOf(word) + 1 || word));
    const [, forCount, peopleCount] = GUEST_COUNT.exec(normalizedText) ?? [];
    const sameDay = /today|tonight/.test(normalizedText) ? 'Today' : request.day;
    return {
      guestCount: Number(forCount ?? peopleCount ?? request.guestCount),
      day: normalizedText.includes('tomorrow') ? 'Tomorrow' : sameDay,
      timeMinutes: parseTimeMinutes(normalizedText) ?? request.timeMinutes,
    };
  }, DEFAULT_REQUEST);
}

/** Reads an evening time as minutes after noon. Returns null when `text` has none. */
export function parseTimeMinutes(text: string): number | null {
  const [, clockHour, minute = '0', bareHour, pmHour] = TIME.exec(text) ?? [];
  const hour = clockHour ?? bareHour ?? pmHour;
  return hour === undefined ? null : (Number(hour) % 12) * 60 + Number(minute);
}

export function formatTime(timeMinutes: number): string {
  return `${Math.floor(timeMinutes / 60) || 12}:${String(timeMinutes % 60).padStart(2, '0')} PM`;
}
