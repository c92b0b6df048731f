import { DateTime } from 'luxon';
import type { NeedsYouItem, NextMeetingState, PriceTask } from '../home/HomeService';
import { createTargetUrl } from '../launch/appLinks';
import { formatMoney } from '../money/formatMoney';
import { formatPriceChange } from '../tasks/describePriceEvaluation';
import type { SystemWidgetName, WidgetContent, WidgetRow, WidgetTimeline } from './SystemWidgets';

const HOME_URL = createTargetUrl({ kind: 'home' });

export const EMPTY_CONTENT: Record<SystemWidgetName, WidgetContent> = {
  NeedsYou: { heading: 'Needs you', rows: [], emptyText: 'Nothing needs you', url: HOME_URL },
  NextMeeting: { heading: 'Next meeting', rows: [], emptyText: 'No meetings today', url: HOME_URL },
  FollowedPrices: {
    heading: 'Followed prices',
    rows: [],
    emptyText: 'No followed prices',
    url: createTargetUrl({ kind: 'tasks' }),
  },
};

/** An approval shows no amount or recipient, because a widget can be seen on a locked phone. */
function createNeedsYouRow({ title, actionLabel, target }: NeedsYouItem): WidgetRow {
  return {
    title: target.kind === 'approval' ? 'Your approval is needed' : title,
    detail: actionLabel,
    tone: 'warning',
    url: createTargetUrl(target),
  };
}

export function createNeedsYouTimeline(items: NeedsYouItem[]): WidgetTimeline {
  const expiryTimes = items.flatMap(({ expiresAt }) => expiresAt ?? []);
  return [0, ...expiryTimes.sort((first, second) => first - second)].map((startsAt) => {
    const rows = items
      .filter(({ expiresAt = Infinity }) => expiresAt > startsAt)
      .map(createNeedsYouRow);
    return {
      startsAt,
      content: { ...EMPTY_CONTENT.NeedsYou, rows, url: rows[0]?.url ?? HOME_URL },
    };
  });
}

export function createMeetingTimeline(
  state: NextMeetingState,
  dateOptions: { locale: string; zone: string },
): WidgetTimeline {
  const emptyContent = EMPTY_CONTENT.NextMeeting;
  if (state.kind !== 'ready') {
    const emptyText = {
      disabled: 'Allow calendar access',
      failed: 'Couldn’t read your calendar',
      empty: emptyContent.emptyText,
    }[state.kind];
    return [{ startsAt: 0, content: { ...emptyContent, emptyText } }];
  }
  const { meeting, departure } = state;
  // A weekday stays true after midnight, unlike "Today".
  const startText = DateTime.fromMillis(meeting.startsAt, dateOptions).toLocaleString({
    weekday: 'short',
    ...DateTime.TIME_SIMPLE,
  });
  const rows: WidgetRow[] = [
    { title: meeting.title, detail: startText, tone: 'neutral', url: HOME_URL },
  ];
  if (departure.kind === 'known') {
    const detail = DateTime.fromMillis(departure.leaveAt, dateOptions).toLocaleString(
      DateTime.TIME_SIMPLE,
    );
    rows.push({ title: 'Leave by', detail, tone: 'accent', url: HOME_URL });
  }
  return [
    { startsAt: 0, content: { ...emptyContent, rows } },
    { startsAt: meeting.endsAt, content: { ...emptyContent, emptyText: 'Tap to see what’s next' } },
  ];
}

export function createPricesTimeline(tasks: PriceTask[], languageTag: string): WidgetTimeline {
  const rows = tasks.map(({ id, title, followedPrice }): WidgetRow => {
    const { amountMinor, previousAmountMinor } = followedPrice;
    const row = { title, url: createTargetUrl({ kind: 'task', taskId: id }) };
    const price = formatMoney(followedPrice, languageTag);
    if (previousAmountMinor === null || amountMinor >= previousAmountMinor) {
      return { ...row, detail: price, tone: 'neutral' };
    }
    const change = formatPriceChange(previousAmountMinor, amountMinor, languageTag);
    return { ...row, detail: `${price} ↓ ${change}`, tone: 'accent' };
  });
  return [{ startsAt: 0, content: { ...EMPTY_CONTENT.FollowedPrices, rows } }];
}
