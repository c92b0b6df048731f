import { DateTime } from 'luxon';
import { describe, expect, test, vi } from 'vitest';
import type { EditableEvent } from '../../../src/core/calendar/Calendar';
import { setUpIntegrations } from './setUpIntegrations';

const toTimestamp = (time: string) => DateTime.fromISO(`2030-03-04T${time}`).toMillis();

function createEvent(start: string, end: string, overrides: Partial<EditableEvent> = {}) {
  const times = { startsAt: toTimestamp(start), endsAt: toTimestamp(end) };
  return {
    id: 'review',
    title: 'Review',
    location: null,
    isAllDay: false,
    isDeclined: false,
    ...times,
    ...overrides,
  };
}

describe('calendar', () => {
  const NEW_EVENT = {
    action: 'create',
    title: 'Dinner',
    start: '2030-03-04T20:00',
    end: '2030-03-04T21:30',
  };
  const MOVE = { action: 'change', id: 'review', start: '2030-03-04T15:00' };

  async function setUpCalendar(...events: ReturnType<typeof createEvent>[]) {
    const { platform, callTool } = await setUpIntegrations(['calendar']);
    platform.calendar.events$.next(events);
    return { callTool, events$: platform.calendar.events$ };
  }

  test('finds the gaps around overlapping events and ignores a declined one', async () => {
    const { callTool } = await setUpCalendar(
      createEvent('10:00', '12:00'),
      createEvent('10:30', '11:00'),
      createEvent('13:00', '14:00', { isDeclined: true }),
    );

    const { resultText } = await callTool('use_calendar', {
      action: 'find_free',
      start: '2030-03-04T09:00',
      end: '2030-03-04T17:00',
    });

    expect(resultText.match(/\d\d:\d\d/g)).toEqual(['09:00', '10:00', '12:00', '17:00']);
  });

  test('creates an event after one tap', async () => {
    const { callTool, events$ } = await setUpCalendar();

    const { prompts } = await callTool('use_calendar', NEW_EVENT);

    expect(prompts).toEqual(['Add this to your calendar?']);
    expect(events$.value).toMatchObject([{ title: 'Dinner', startsAt: toTimestamp('20:00') }]);
  });

  test('creates nothing when the user declines', async () => {
    const { callTool, events$ } = await setUpCalendar();

    await callTool('use_calendar', NEW_EVENT, () => false);

    expect(events$.value).toEqual([]);
  });

  test.each([{ start: 'tonight' }, { end: '2030-03-04T19:00' }, { title: '' }])(
    'rejects %o without a prompt',
    async (change) => {
      const { callTool, events$ } = await setUpCalendar();

      const { prompts } = await callTool('use_calendar', { ...NEW_EVENT, ...change });

      expect([prompts, events$.value]).toEqual([[], []]);
    },
  );

  test('keeps the duration of a moved event', async () => {
    const { callTool, events$ } = await setUpCalendar(createEvent('10:00', '10:45'));

    await callTool('use_calendar', MOVE);

    expect(events$.value[0]?.endsAt).toBe(toTimestamp('15:45'));
  });

  test('needs approval to move an event with guests', async () => {
    const { callTool } = await setUpCalendar(createEvent('10:00', '11:00', { hasGuests: true }));

    expect((await callTool('use_calendar', MOVE)).prompts).toContain('approval:send');
  });

  test('refuses to change a repeating event', async () => {
    const { callTool } = await setUpCalendar(createEvent('10:00', '11:00', { isRecurring: true }));

    expect((await callTool('use_calendar', MOVE)).resultText).toContain('This event repeats');
  });
});

describe('smart home', () => {
  const LOCK = { action: 'set', id: 'front-door', property: 'lock', value: 'locked' };

  test.each([
    [LOCK, 'approval:device'],
    [{ action: 'run_scene', id: 'night' }, 'approval:device'],
    [{ action: 'run_scene', id: 'movie' }, 'Run “Movie night”?'],
    [{ action: 'set', id: 'lamp', property: 'brightness', value: 40 }, 'Set Floor lamp to 40%?'],
  ])('authorizes %o with %s', async (input, expectedPrompt) => {
    const { callTool } = await setUpIntegrations(['home']);

    expect((await callTool('use_smart_home', input)).prompts.at(-1)).toBe(expectedPrompt);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with approval %s leaves the lock at %i', async (isApproved, expectedValue) => {
    const { callTool, platform } = await setUpIntegrations(['home']);

    await callTool(
      'use_smart_home',
      LOCK,
      ({ prompt }) => prompt?.kind === 'consent' || isApproved,
    );

    expect(platform.smartHome.accessories[0]?.values.lock).toBe(expectedValue);
  });

  test('needs approval for an accessory of an unknown kind', async () => {
    const { callTool, platform } = await setUpIntegrations(['home']);
    platform.smartHome.accessories[1]!.kind = 'other';

    const { prompts } = await callTool('use_smart_home', {
      action: 'set',
      id: 'lamp',
      property: 'power',
      value: 'off',
    });

    expect(prompts).toContain('approval:device');
  });

  test('does not run a scene that gained a lock during the prompt', async () => {
    const { callTool, platform } = await setUpIntegrations(['home']);

    const { resultText } = await callTool(
      'use_smart_home',
      { action: 'run_scene', id: 'movie' },
      () => {
        platform.smartHome.scenes[0]!.changes.push({
          accessoryName: 'Front door',
          kind: 'lock',
          property: 'lock',
          value: 0,
        });
        return true;
      },
    );

    expect(resultText).toContain('The scene changed');
  });

  test('continues the run when an approved command fails', async () => {
    const { callTool, platform } = await setUpIntegrations(['home']);
    vi.spyOn(platform.smartHome, 'setAccessoryValue').mockRejectedValue(new Error('No response'));

    const { run, resultText } = await callTool('use_smart_home', LOCK);

    expect(resultText).toContain('No response');
    expect(run.state).toBe('succeeded');
  });

  test('names the accepted values for a wrong one', async () => {
    const { callTool } = await setUpIntegrations(['home']);

    expect((await callTool('use_smart_home', { ...LOCK, value: 'jammed' })).resultText).toContain(
      'one of unlocked, locked',
    );
  });
});

describe('folder', () => {
  test('reads a nested file', async () => {
    const { callTool } = await setUpIntegrations(['files']);

    expect(
      (await callTool('use_folder', { action: 'read', path: 'Bills/Energy.csv' })).resultText,
    ).toContain('84.20');
  });

  test('finds nothing through a parent segment', async () => {
    const { callTool } = await setUpIntegrations(['files']);

    expect(
      (await callTool('use_folder', { action: 'list', path: 'Bills/../..' })).resultText,
    ).toContain('Nothing is at path');
  });

  test('saves a copy without overwriting', async () => {
    const { callTool } = await setUpIntegrations(['files']);
    await callTool('save_document', { name: 'Packing list.txt', content: 'Boots' });

    await callTool('use_folder', { action: 'save', name: 'Packing list.txt' });

    expect(
      (await callTool('use_folder', { action: 'read', path: 'Packing list 2.txt' })).resultText,
    ).toContain('Boots');
  });
});

test('completes a reminder', async () => {
  const { callTool, platform } = await setUpIntegrations(['reminders']);

  await callTool('use_reminders', { action: 'complete', id: 'passport' });

  expect(await platform.reminders.listReminders()).toEqual([]);
});

test('creates a contact', async () => {
  const { callTool, platform } = await setUpIntegrations(['contacts']);

  await callTool('use_contacts', {
    action: 'create',
    name: 'Noor Ali',
    phone: '555 0199',
    email: null,
  });

  expect(await platform.contacts.searchContacts('Noor', 1)).toMatchObject([
    { phones: ['555 0199'] },
  ]);
});

test('plays and pauses music without a prompt after the first use', async () => {
  const { callTool, platform } = await setUpIntegrations(['music']);
  await callTool('use_music', { action: 'play', query: 'Blue' });
  expect(platform.music.isPlaying$.value).toBe(true);

  const { prompts } = await callTool('use_music', { action: 'pause' });

  expect([prompts, platform.music.isPlaying$.value]).toEqual([[], false]);
});

test.each([
  ['ios', 'maps.apple.com'],
  ['android', 'www.google.com'],
] as const)('opens directions on %s with the place escaped', async (operatingSystem, host) => {
  const { callTool, platform } = await setUpIntegrations(['maps'], { operatingSystem });
  const openUrl = vi.spyOn(platform.systemUi, 'openExternalUrl');

  await callTool('use_maps', { action: 'directions', place: 'Salt & Straw' });

  const url = new URL(openUrl.mock.calls[0]![0]);
  expect([url.host, ...url.searchParams.values()]).toEqual(
    expect.arrayContaining([host, 'Salt & Straw']),
  );
});

test('finds an address with the geocoder where there is no place search', async () => {
  const { callTool } = await setUpIntegrations(['maps'], { placeSearch: null });

  expect(
    (await callTool('use_maps', { action: 'find_nearby', place: '14 Pier Road' })).resultText,
  ).toContain('14 Pier Road | Portland');
});

test.each([
  ['sleep', '7 h 20 min'],
  ['heart_rate', 'average 71'],
  ['workouts', 'running 0 h 32 min'],
])('reads %s for each day', async (action, expectedText) => {
  const { callTool } = await setUpIntegrations(['health']);

  const { resultText } = await callTool('use_health', {
    action,
    start: '2030-03-04',
    end: '2030-03-05',
  });

  expect(resultText.split(expectedText)).toHaveLength(3);
});

test.each([
  ['When should I leave for my next meeting?', /Leave by .* 23-minute drive/],
  ['What’s the weather?', /°F.*Open-Meteo/s],
  ['Remind me to call the dentist tomorrow at 9 AM', /in your reminders/],
  ['Lock the front door', /Front door is \*\*locked/],
])('the scripted model completes "%s"', async (text, expectedReply) => {
  const { sendMessage, platform } = await setUpIntegrations([
    'calendar',
    'maps',
    'weather',
    'reminders',
    'home',
  ]);
  const startsAt = platform.clock.getNow() + 7_200_000;
  platform.calendar.events$.next([
    createEvent('10:00', '11:00', { location: 'Pier Road', startsAt, endsAt: startsAt + 1 }),
  ]);

  expect((await sendMessage(text)).replyText).toMatch(expectedReply);
});

test('the scripted model adds a booking to the calendar', async () => {
  const { sendMessage, platform } = await setUpIntegrations(['calendar']);

  await sendMessage(
    'You’re booked at Osteria Luna: **Monday 4 March · 8:00 PM · 4 guests**. Add it to my calendar',
  );

  expect(platform.calendar.events$.value).toMatchObject([{ title: 'Dinner at Osteria Luna' }]);
});
