import { z } from 'zod';
import type { Authorization } from '../approvals/Authorization';
import type { LocalTime, TimeRange } from '../integrations/createLocalTime';
import { formatResultLines } from '../integrations/formatResultLines';
import {
  defineOperation,
  requireWriteConsent,
  toDetailRows,
  type Integration,
  type Operation,
} from '../integrations/Integration';
import type { Calendar, CalendarEvent, EditableEvent, EventDetails } from './Calendar';
import { findFreeRanges } from './findFreeRanges';

interface Dependencies {
  calendar: Calendar;
  localTime: LocalTime;
}

const rangeSchema = z.object({ start: z.string(), end: z.string() });
const eventSchema = rangeSchema.extend({ title: z.string(), location: z.string().optional() });
const changeSchema = eventSchema.partial().extend({ id: z.string() });

function formatRange({ formatForModel }: LocalTime, { startsAt, endsAt }: TimeRange): string {
  return `${formatForModel(startsAt)} to ${formatForModel(endsAt)}`;
}

function describeEvent(
  { formatForUser }: LocalTime,
  event: EventDetails,
): Record<string, string | null> {
  return {
    Event: event.title,
    Starts: formatForUser(event.startsAt),
    Ends: formatForUser(event.endsAt),
    Where: event.location,
  };
}

function defineRangeRead(
  { calendar, localTime }: Dependencies,
  formatEvents: (events: CalendarEvent[], range: TimeRange) => string,
): Operation {
  return defineOperation(rangeSchema, ({ start, end }) => {
    const range = localTime.parseRange(start, end);
    return {
      title: 'Checked your calendar',
      activeTitle: 'Checking your calendar',
      execute: async () =>
        formatEvents(await calendar.listEvents(range.startsAt, range.endsAt), range),
    };
  });
}

function defineCreate({ calendar, localTime }: Dependencies): Operation {
  return defineOperation(eventSchema, ({ title, start, end, location = null }) => {
    const details = { title, location, ...localTime.parseRange(start, end) };
    return {
      title: `Added “${title}” to your calendar`,
      activeTitle: `Adding “${title}” to your calendar`,
      authorization: requireWriteConsent(
        {
          title: 'Add this to your calendar?',
          description: 'It goes in your default calendar.',
          confirmLabel: 'Add',
        },
        describeEvent(localTime, details),
      ),
      execute: () =>
        calendar
          .createEvent(details)
          .then(() => `Added for ${localTime.formatForModel(details.startsAt)}.`),
    };
  });
}

/** A change to an event with guests sends them a message, so it needs approval. */
function authorizeChange(
  localTime: LocalTime,
  event: EditableEvent,
  details: EventDetails,
): Authorization {
  const previous = `${event.title}, ${localTime.formatForUser(event.startsAt)}`;
  const values = { ...describeEvent(localTime, details), Was: previous };
  if (!event.hasGuests) {
    const text = {
      title: 'Change this event?',
      description: 'It has no guests to notify.',
      confirmLabel: 'Change',
    };
    return requireWriteConsent(text, values);
  }
  return {
    decision: 'require_approval',
    approval: {
      kind: 'send',
      title: 'Change this event for its guests?',
      recipient: 'Calendar',
      actionLabel: 'Change and notify guests',
      amount: null,
      details: toDetailRows(values),
      fields: [],
    },
  };
}

function defineChange({ calendar, localTime }: Dependencies): Operation {
  return defineOperation(changeSchema, async ({ id, title, start, end, location }) => {
    const event = await calendar.getEvent(id);
    // All occurrences share one id, and Android would rewrite the whole series.
    if (event.isRecurring)
      throw new Error('This event repeats. The user must change it in their calendar app.');
    if (event.isAllDay)
      throw new Error('This is an all-day event. The user must change it in their calendar app.');
    const startsAt = start ? localTime.parseTime(start) : event.startsAt;
    const endsAt = end ? localTime.parseTime(end) : startsAt + event.endsAt - event.startsAt;
    if (endsAt < startsAt) throw new Error(`end must be after start, received ${end}`);
    const details = {
      title: title ?? event.title,
      location: location ?? event.location,
      startsAt,
      endsAt,
    };
    return {
      title: `Changed “${event.title}”`,
      activeTitle: `Changing “${event.title}”`,
      authorization: authorizeChange(localTime, event, details),
      execute: () => calendar.updateEvent(id, details).then(() => 'Changed.'),
    };
  });
}

export function createCalendarIntegration(dependencies: Dependencies): Integration {
  const { localTime } = dependencies;
  return {
    name: 'calendar',
    toolName: 'use_calendar',
    usageNote: 'Local ISO times. After a booking, offer to add it.',
    sharedData: 'the events that the assistant looks up',
    operations: {
      list: defineRangeRead(dependencies, (events) =>
        formatResultLines(
          events
            .sort((first, second) => first.startsAt - second.startsAt)
            .map((event) => [
              formatRange(localTime, event),
              event.title,
              event.location && `at ${event.location}`,
              event.isAllDay && 'all day',
              event.isDeclined && 'declined',
              `id ${event.id}`,
            ]),
          'No events.',
        ),
      ),
      find_free: defineRangeRead(dependencies, (events, range) =>
        formatResultLines(
          findFreeRanges(events, range).map((freeRange) => [formatRange(localTime, freeRange)]),
          'No free time.',
        ),
      ),
      create: defineCreate(dependencies),
      change: defineChange(dependencies),
    },
  };
}
