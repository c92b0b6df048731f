import { expect, test } from 'vitest';
import type { NeedsYouItem, NextMeetingState, PriceTask } from '../home/HomeService';
import { selectCurrentContent } from './SystemWidgets';
import {
  createMeetingTimeline,
  createNeedsYouTimeline,
  createPricesTimeline,
} from './widgetTimelines';

const DATE_OPTIONS = { locale: 'en-GB', zone: 'Europe/Berlin' };
const STARTS_AT = Date.parse('2027-01-11T13:00Z');
const ENDS_AT = STARTS_AT + 3_600_000;
const MEETING_STATE: NextMeetingState = {
  kind: 'ready',
  meeting: {
    id: '1',
    title: 'Review',
    location: null,
    startsAt: STARTS_AT,
    endsAt: ENDS_AT,
    isAllDay: false,
    isDeclined: false,
  },
  departure: { kind: 'known', leaveAt: STARTS_AT - 1_800_000 },
};
const APPROVAL_ITEM: NeedsYouItem = {
  id: '1',
  title: 'Pay $40.00',
  description: 'luna.example',
  actionLabel: 'Review',
  expiresAt: 600_000,
  target: { kind: 'approval', runId: '1' },
};

test('shows no amount or recipient for an approval', () => {
  expect(JSON.stringify(createNeedsYouTimeline([APPROVAL_ITEM]))).not.toMatch(/\$40|luna/);
});

test('drops an approval when it expires', () => {
  const timeline = createNeedsYouTimeline([APPROVAL_ITEM]);

  expect([599_999, 600_000].map((now) => selectCurrentContent(timeline, now)?.rows.length)).toEqual(
    [1, 0],
  );
});

test('shows a meeting and when to leave in local time', () => {
  expect(
    selectCurrentContent(createMeetingTimeline(MEETING_STATE, DATE_OPTIONS), STARTS_AT)?.rows,
  ).toMatchObject([
    { title: 'Review', detail: 'Mon 14:00' },
    { title: 'Leave by', detail: '13:30' },
  ]);
});

test('drops a meeting when it ends', () => {
  expect(
    selectCurrentContent(createMeetingTimeline(MEETING_STATE, DATE_OPTIONS), ENDS_AT)?.rows,
  ).toEqual([]);
});

test('marks a price drop', () => {
  const task = {
    id: '1',
    title: 'Shoes',
    followedPrice: { currency: 'USD', amountMinor: 3900, previousAmountMinor: 4500 },
  } as PriceTask;

  expect(createPricesTimeline([task], 'en-US')[0]?.content.rows).toMatchObject([
    { detail: '$39.00 ↓ 13.3%', tone: 'accent' },
  ]);
});
