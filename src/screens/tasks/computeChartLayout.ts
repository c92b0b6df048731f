import type { FollowedPrice } from '../../core/tasks/Task';

export interface ChartLayout {
  /** An SVG path that holds each price until the next reading. */
  linePath: string;
  endX: number;
  endY: number;
  limitY: number | null;
}

interface ChartOptions {
  width: number;
  height: number;
  inset: number;
  limitMinor?: number | null;
}

/** The latest price is drawn for this share of the width, so that a fresh change is visible. */
const TAIL_FRACTION = 0.08;

export function computeChartLayout(
  history: FollowedPrice['history'],
  { width, height, inset, limitMinor = null }: ChartOptions,
): ChartLayout {
  const amounts = [
    ...history.map(({ amountMinor }) => amountMinor),
    ...(limitMinor === null ? [] : [limitMinor]),
  ];
  const minAmount = Math.min(...amounts);
  const amountRange = Math.max(...amounts) - minAmount;
  const startAt = history[0]?.at ?? 0;
  const durationMs = (history.at(-1)?.at ?? 0) - startAt || 1;
  const endX = width - inset;
  const getX = (at: number): number => ((at - startAt) / durationMs) * endX * (1 - TAIL_FRACTION);
  const getY = (amountMinor: number): number =>
    amountRange === 0
      ? height / 2
      : height - inset - ((amountMinor - minAmount) / amountRange) * (height - 2 * inset);
  const commands = history.map(({ at, amountMinor }, index) =>
    index === 0 ? `M0 ${getY(amountMinor)}` : `H${getX(at)}V${getY(amountMinor)}`,
  );
  return {
    linePath: `${commands.join('')}H${endX}`,
    endX,
    endY: getY(history.at(-1)?.amountMinor ?? minAmount),
    limitY: limitMinor === null ? null : getY(limitMinor),
  };
}
