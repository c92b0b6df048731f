import { DateTime, Info } from 'luxon';
import { match } from 'ts-pattern';
import { formatMoney } from '../money/formatMoney';
import { getLimitMinor } from './evaluatePriceSample';
import { parseTime, type Schedule } from './Schedule';
import type { Condition } from './Task';

/** "9 AM" or "9:30 AM" on a 12-hour clock, and "09:00" on a 24-hour clock. */
export function formatShortTime(dateTime: DateTime): string {
  const hasDayPeriod = /[ap]\.?\s?m/i.test(dateTime.toLocaleString(DateTime.TIME_SIMPLE));
  return dateTime.toLocaleString(
    hasDayPeriod && dateTime.minute === 0 ? { hour: 'numeric' } : DateTime.TIME_SIMPLE,
  );
}

export function describeSchedule(
  { frequency, weekday, dayOfMonth, time }: Schedule,
  locale: string,
): string {
  const timeText = formatShortTime(DateTime.fromObject(parseTime(time), { locale, zone: 'utc' }));
  const dayText = match(frequency)
    .with('daily', () => 'Every day')
    .with('weekly', () => `${Info.weekdays('long', { locale: 'en-US' })[weekday - 1]}s`)
    .with('monthly', () =>
      dayOfMonth === 31 ? 'Last day of each month' : `Day ${dayOfMonth} of each month`,
    )
    .exhaustive();
  return `${dayText} at ${timeText}`;
}

/** `currency` is undefined before the first price is read. */
export function describeConditions(
  conditions: readonly Condition[],
  currency: string | undefined,
  locale: string,
): string {
  const formatLimit = (limit: string): string =>
    currency
      ? formatMoney({ amountMinor: getLimitMinor(conditions, currency) ?? 0, currency }, locale)
      : Number(limit).toLocaleString(locale);
  const text = conditions
    .map((condition) =>
      match(condition)
        .with({ kind: 'price_drop' }, () => 'the price drops')
        .with(
          { kind: 'price_below' },
          ({ limit }) => `${currency ? '' : 'the price is '}below ${formatLimit(limit)}`,
        )
        .with({ kind: 'back_in_stock' }, () => 'back in stock')
        .with({ kind: 'description' }, ({ description }) => description)
        .exhaustive(),
    )
    .join(', or ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}
