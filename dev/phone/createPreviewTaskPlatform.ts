import type { CalendarEvent } from '../../src/core/calendar/Calendar';
import type { NavigationTarget } from '../../src/core/notifications/NotificationCenter';
import { createFakeHomePlatform, type FakeHomePlatform } from '../fakes/createFakeHomePlatform';
import { createFakeTaskPlatform, type FakeTaskPlatform } from '../fakes/createFakeTaskPlatform';
import { createPreviewPermission } from './createPreviewPermission';
import { createStoredValue } from './createStoredValue';

/** The capabilities of tasks and of the Home widgets. */
export type PreviewTaskPlatform = FakeTaskPlatform & FakeHomePlatform;

export function createPreviewTaskPlatform(): PreviewTaskPlatform {
  return {
    ...createFakeTaskPlatform(
      createPreviewPermission('notifications'),
      // Stored, so that a test can start the app as a tapped notification does.
      createStoredValue<NavigationTarget | null>('notificationTarget', null),
    ),
    ...createFakeHomePlatform({
      calendarPermission: createPreviewPermission('calendar'),
      locationPermission: createPreviewPermission('location'),
      events$: createStoredValue<CalendarEvent[]>('calendarEvents', []),
    }),
  };
}
