import { distinctUntilChanged, map, Subscription, switchMap, type Observable } from 'rxjs';
import { createSerialQueue } from '../database/createSerialQueue';
import type { DevicePlatform } from '../device/DevicePlatform';
import type { HomeService } from '../home/HomeService';
import {
  SYSTEM_WIDGET_NAMES,
  type SystemWidgetName,
  type SystemWidgets,
  type WidgetTimeline,
} from './SystemWidgets';
import {
  createMeetingTimeline,
  createNeedsYouTimeline,
  createPricesTimeline,
} from './widgetTimelines';

export interface WidgetUpdates {
  stopUpdates(): void;
}

/** Writes a widget only when its content changes, because the system limits refreshes. */
export function startWidgetUpdates(dependencies: {
  platform: Pick<DevicePlatform, 'clock' | 'locale' | 'appLifecycle'> & {
    systemWidgets: SystemWidgets;
  };
  home: HomeService;
}): WidgetUpdates {
  const { home, platform } = dependencies;
  const { clock, systemWidgets } = platform;
  const locale = platform.locale.languageTag;
  const enqueue = createSerialQueue();
  const updateWidget: SystemWidgets['updateWidget'] = (name, timeline) =>
    enqueue(() => systemWidgets.updateWidget(name, timeline));

  const timelines: Record<SystemWidgetName, Observable<WidgetTimeline>> = {
    NeedsYou: home.observeNeedsYou().pipe(map(createNeedsYouTimeline)),
    // The user's position goes to a routing service only for a widget that someone can see.
    NextMeeting: platform.appLifecycle.isActive$.pipe(
      switchMap(() => systemWidgets.isWidgetPlaced('NextMeeting').catch(() => false)),
      distinctUntilChanged(),
      switchMap((isPlaced) => home.observeNextMeeting({ shouldEstimateTravel: isPlaced })),
      map((state) => createMeetingTimeline(state, { locale, zone: clock.getTimeZone() })),
    ),
    FollowedPrices: home
      .observeFollowedPrices()
      .pipe(map((tasks) => createPricesTimeline(tasks, locale))),
  };
  const subscription = new Subscription();
  for (const name of SYSTEM_WIDGET_NAMES) {
    subscription.add(
      timelines[name]
        .pipe(
          distinctUntilChanged((first, second) => JSON.stringify(first) === JSON.stringify(second)),
        )
        .subscribe({
          next: (timeline) => void updateWidget(name, timeline).catch(console.error),
          error: console.error,
        }),
    );
  }

  return {
    stopUpdates: () => subscription.unsubscribe(),
  };
}
