/** Also the widgets' names in app.json. */
export const SYSTEM_WIDGET_NAMES = ['NeedsYou', 'NextMeeting', 'FollowedPrices'] as const;

export type SystemWidgetName = (typeof SYSTEM_WIDGET_NAMES)[number];

export interface WidgetRow {
  title: string;
  detail: string;
  tone: 'neutral' | 'accent' | 'warning';
  url: string;
}

/** Holds no null, because iOS stores it as a property list. */
export interface WidgetContent {
  heading: string;
  rows: WidgetRow[];
  /** Shown when `rows` is empty. */
  emptyText: string;
  url: string;
}

/** Oldest first. Later entries replace content that expires while the app is closed. */
export type WidgetTimeline = { startsAt: number; content: WidgetContent }[];

/** The widgets on the phone's own home screen. */
export interface SystemWidgets {
  isWidgetPlaced(name: SystemWidgetName): Promise<boolean>;
  updateWidget(name: SystemWidgetName, timeline: WidgetTimeline): Promise<void>;
}

export function selectCurrentContent(
  timeline: WidgetTimeline,
  now: number,
): WidgetContent | undefined {
  return timeline.filter(({ startsAt }) => startsAt <= now).at(-1)?.content;
}
