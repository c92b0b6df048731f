import { SUGGESTED_WIDGETS } from '../../src/core/home/widgetLayout';
import { widgetsSetting } from '../../src/core/home/widgetSettings';
import type { Services } from '../../src/core/services/Services';
import type { Preview } from '../phone/createPreview';

const HOUR_MS = 3_600_000;

export async function loadSampleHome(
  { settings, integrationGrants, home }: Services,
  { platform }: Preview,
): Promise<void> {
  if ((await settings.getSetting(widgetsSetting)).length > 0) return;
  const { calendar, location, notificationCenter, clock } = platform;
  for (const { status$ } of [calendar, location, notificationCenter]) status$.next('granted');
  const startsAt = (Math.floor(clock.getNow() / HOUR_MS) + 2) * HOUR_MS;
  calendar.events$.next([
    {
      id: 'design-review',
      title: 'Design review',
      location: '14 Pier Road',
      startsAt,
      endsAt: startsAt + HOUR_MS,
      isAllDay: false,
      isDeclined: false,
    },
  ]);
  await integrationGrants.enableIntegration('calendar');
  await integrationGrants.enableIntegration('maps');
  await home.selectWeatherPlace({ kind: 'current_location' });
  await settings.setSetting(widgetsSetting, [...SUGGESTED_WIDGETS]);
}
