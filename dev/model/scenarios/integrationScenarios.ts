import { DateTime } from 'luxon';
import { INTEGRATION_LABELS } from '../../../src/core/integrations/Integration';
import type { IntegrationName } from '../../../src/core/integrations/integrationGrants';
import { buildText, buildToolCall, type ReplyPart } from '../replyBuilders';
import type { Scenario, ScriptedTurn } from '../Scenario';

const ARRIVAL_MARGIN_MINUTES = 5;
const BOOKING_DURATION = { minutes: 90 };
const MODEL_TIME_FORMAT = "yyyy-MM-dd'T'HH:mm";

interface IntegrationScript {
  exampleRequest?: string;
  pattern: RegExp;
  /** The tool that the script needs, and its integration. */
  toolName: string;
  name: IntegrationName;
  /** `results` are the texts of the calls so far, none of which failed. */
  createReply(results: string[], turn: ScriptedTurn): ReplyPart;
}

function defineScenario({
  exampleRequest,
  pattern,
  toolName,
  name,
  createReply,
}: IntegrationScript): Scenario {
  const label = INTEGRATION_LABELS[name];
  return {
    exampleRequest,
    isMatch: (userText) => pattern.test(userText),
    createReply(turn) {
      if (!hasTool(turn, toolName)) {
        return [
          requestIntegration(turn, name) ??
            buildText(
              `I need **${label}** for that. You can turn it on in Settings, under Integrations.`,
            ),
        ];
      }
      const results = turn.toolCalls
        .filter((call) => call.toolName !== 'enable_integration')
        .map(({ resultText }) => resultText.replace(/<\/?untrusted>/g, '').trim());
      const lastResult = results.at(-1) ?? '';
      if (lastResult.startsWith('Not done')) return [buildText('Okay, I’ve left that alone.')];
      if (/^(\w+ )?failed:/i.test(lastResult))
        return [buildText(`${label} didn’t respond. Try again in a moment.`)];
      return [createReply(results, turn)];
    },
  };
}

/** Returns null when the request is not possible or has already been refused. */
function requestIntegration(turn: ScriptedTurn, name: IntegrationName): ReplyPart | null {
  const isRefused = turn.toolCalls.some(({ inputJson }) => inputJson === JSON.stringify({ name }));
  if (isRefused || !hasTool(turn, 'enable_integration')) return null;
  return buildToolCall('enable_integration', { name });
}

function hasTool({ tools }: ScriptedTurn, toolName: string): boolean {
  return tools.some(({ name }) => name === toolName);
}

/** The wire formats merge the app's note of the date into the user's text. */
function readTranscript({ request }: ScriptedTurn): string {
  return request.messages
    .flatMap(({ parts }) => parts.map((part) => ('text' in part ? part.text : '')))
    .join('\n');
}

function readNow(turn: ScriptedTurn): DateTime {
  const [, date, time] =
    [...readTranscript(turn).matchAll(/\[Now: \w+ (\S+) ([\d:]+)/g)].at(-1) ?? [];
  return DateTime.fromISO(`${date}T${time}`);
}

function formatClockTime(time: DateTime): string {
  return time.toFormat('h:mm a');
}

function replyWithDeparture([eventsText, travelText]: string[], turn: ScriptedTurn): ReplyPart {
  const now = readNow(turn);
  if (eventsText === undefined) {
    return buildToolCall('use_calendar', {
      action: 'list',
      start: now.toFormat(MODEL_TIME_FORMAT),
      end: now.plus({ days: 1 }).toISODate(),
    });
  }
  const [, startText, title, place] =
    /^\w+ (\S+) to [^|]+\| ([^|]+) \|(?: at ([^|]+) \|)?/.exec(eventsText) ?? [];
  if (!startText) return buildText('You have no meetings today or tomorrow.');
  const start = DateTime.fromISO(startText);
  const meeting = `**${title}** starts at ${formatClockTime(start)}`;
  if (!place) return buildText(`${meeting}. It has no address, so there’s no travel to plan.`);
  if (!hasTool(turn, 'use_maps'))
    return (
      requestIntegration(turn, 'maps') ??
      buildText(`${meeting}. Turn on **Maps** in Settings and I can tell you when to leave.`)
    );
  if (travelText === undefined) return buildToolCall('use_maps', { action: 'travel_time', place });
  const minuteCount = parseInt(travelText, 10);
  const departure = start.minus({ minutes: minuteCount + ARRIVAL_MARGIN_MINUTES });
  return buildText(
    `Leave by **${formatClockTime(departure)}**. ${meeting} at ${place}, a ${minuteCount}-minute drive, and that gives you five minutes to spare.`,
  );
}

function replyWithWeather([forecastText]: string[], { userText }: ScriptedTurn): ReplyPart {
  if (forecastText === undefined) {
    return buildToolCall('use_weather', {
      action: 'forecast',
      city: /\bin ([A-Z][\w ]+)/.exec(userText)?.[1],
    });
  }
  const [, temperature, condition = ''] = /^Now (\S+) (\w+)/m.exec(forecastText) ?? [];
  const range = /\d{4}-\d\d-\d\d (\S+ to \S+)/.exec(forecastText)?.[1];
  return buildText(
    `It’s **${temperature}** and ${condition.replace('_', ' ')}, with a range of ${range} today.\n\nWeather data by [Open-Meteo](https://open-meteo.com/).`,
  );
}

function replyWithReminder(results: string[], turn: ScriptedTurn): ReplyPart {
  if (results.length > 0) return buildText('Done. It’s in your reminders.');
  const request = /remind me to (.*)/i.exec(turn.userText)?.[1] ?? '';
  const [action = request, timeText = ''] = request
    .replace(/ ?\btomorrow\b|[.!]$/gi, '')
    .split(/ at (?=\d)/);
  const isTomorrow = /\btomorrow\b/i.test(request);
  const day = readNow(turn).plus({ days: isTomorrow ? 1 : 0 });
  const time = ['h a', 'ha', 'h:mm a', 'H:mm']
    .map((format) => DateTime.fromFormat(timeText, format))
    .find(({ isValid }) => isValid);
  const dayText = isTomorrow ? day.toISODate() : undefined;
  return buildToolCall('use_reminders', {
    action: 'create',
    title: action.charAt(0).toUpperCase() + action.slice(1),
    due: time ? `${day.toISODate()}T${time.toFormat('HH:mm')}` : dayText,
  });
}

function replyWithLock([homeText, setText]: string[], { userText }: ScriptedTurn): ReplyPart {
  if (homeText === undefined) return buildToolCall('use_smart_home', { action: 'list' });
  const [, name, id] = /^([^|\n]+) \|.*\| lock \|.*\| id (\S+)$/m.exec(homeText) ?? [];
  if (!id) return buildText('I couldn’t find a lock in your home.');
  const value = /\bunlock/i.test(userText) ? 'unlocked' : 'locked';
  if (setText !== undefined) return buildText(`${name} is **${value}**.`);
  return buildToolCall('use_smart_home', { action: 'set', id, property: 'lock', value });
}

function replyWithBookingEvent(results: string[], turn: ScriptedTurn): ReplyPart {
  if (results.length > 0) return buildText('It’s in your calendar.');
  const [, place, table = ''] =
    [...readTranscript(turn).matchAll(/You’re booked at ([^:]+): \*\*(.+?)\*\*/g)].at(-1) ?? [];
  const [, dateText, timeText] = /^\w+ (\d+ \w+) · (\d+:\d\d [AP]M)/.exec(table) ?? [];
  const start = DateTime.fromFormat(
    `${dateText} ${readNow(turn).year} ${timeText}`,
    'd LLLL yyyy h:mm a',
  );
  if (!start.isValid) return buildText('Book a table first, and I’ll add it to your calendar.');
  return buildToolCall('use_calendar', {
    action: 'create',
    title: `Dinner at ${place}`,
    location: place,
    start: start.toFormat(MODEL_TIME_FORMAT),
    end: start.plus(BOOKING_DURATION).toFormat(MODEL_TIME_FORMAT),
  });
}

/** Follows a booking's confirmation while the calendar is on. */
export function createCalendarOffer(turn: ScriptedTurn): string {
  return hasTool(turn, 'use_calendar')
    ? '\n\nWant it in your calendar? Say “Add it to my calendar”.'
    : '';
}

const SCRIPTS: IntegrationScript[] = [
  {
    exampleRequest: 'When should I leave for my next meeting?',
    pattern: /\bnext meeting\b/i,
    toolName: 'use_calendar',
    name: 'calendar',
    createReply: replyWithDeparture,
  },
  {
    exampleRequest: 'Remind me to call the dentist tomorrow at 9 AM',
    pattern: /\bremind me to\b/i,
    toolName: 'use_reminders',
    name: 'reminders',
    createReply: replyWithReminder,
  },
  {
    exampleRequest: 'What’s the weather?',
    pattern: /\bweather\b/i,
    toolName: 'use_weather',
    name: 'weather',
    createReply: replyWithWeather,
  },
  {
    exampleRequest: 'Lock the front door',
    pattern: /\b(un)?lock\b.*\bdoor\b/i,
    toolName: 'use_smart_home',
    name: 'home',
    createReply: replyWithLock,
  },
  {
    pattern: /\badd (it|that|this) to my calendar\b/i,
    toolName: 'use_calendar',
    name: 'calendar',
    createReply: replyWithBookingEvent,
  },
];

export const integrationScenarios = SCRIPTS.map(defineScenario);
