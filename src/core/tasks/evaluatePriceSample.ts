import { getCurrencyExponent } from '../money/getCurrencyExponent';
import { toMinorUnits } from '../money/parsePrice';
import { CheckError } from './CheckError';
import { findCondition, type Condition, type FollowedPrice, type Task } from './Task';

const MAX_HISTORY_LENGTH = 730;
const MIN_NAME_OVERLAP = 0.75;

export type PriceSample = Omit<FollowedPrice, 'history' | 'previousAmountMinor'>;
export type PriceState = Pick<Task, 'conditions' | 'followedPrice' | 'lowestAlertedMinor'>;

export interface PriceEvaluation {
  followedPrice: FollowedPrice;
  lowestAlertedMinor: number | null;
  /** The conditions for which this sample alerts. */
  metKinds: Condition['kind'][];
}

export function getLimitMinor(conditions: readonly Condition[], currency: string): number | null {
  const condition = findCondition(conditions, 'price_below');
  return condition ? toMinorUnits(condition.limit, getCurrencyExponent(currency)) : null;
}

/** Tolerates an added word, such as "Sale". */
function isSameProductName(first: string, second: string): boolean {
  const splitWords = (name: string): Set<string> =>
    new Set(name.toLowerCase().match(/[\p{L}\p{N}]+/gu));
  const [firstWords, secondWords] = [splitWords(first), splitWords(second)];
  const sharedCount = [...firstWords].filter((word) => secondWords.has(word)).length;
  return sharedCount >= MIN_NAME_OVERLAP * Math.min(firstWords.size, secondWords.size);
}

function assertComparable(baseline: FollowedPrice, sample: PriceSample): void {
  if (baseline.currency !== sample.currency) throw new CheckError('currency_changed');
  if (
    baseline.selectedVariant !== sample.selectedVariant ||
    !isSameProductName(baseline.productName, sample.productName)
  ) {
    throw new CheckError('product_changed');
  }
}

/** Throws `CheckError` when `sample` cannot be compared with the baseline. */
export function evaluatePriceSample(
  { conditions, followedPrice: baseline, lowestAlertedMinor }: PriceState,
  sample: PriceSample,
  now: number,
): PriceEvaluation {
  if (baseline) assertComparable(baseline, sample);
  if (sample.isInStock === null && conditions.every(({ kind }) => kind === 'back_in_stock')) {
    throw new CheckError('stock_unknown');
  }
  const { amountMinor } = sample;
  const limitMinor = getLimitMinor(conditions, sample.currency);
  const isBelowLimit = limitMinor !== null && amountMinor < limitMinor;
  const lowestMinor = lowestAlertedMinor ?? Infinity;
  const isMetByKind: Record<Condition['kind'], boolean> = {
    price_drop: baseline !== null && amountMinor < baseline.amountMinor,
    price_below: isBelowLimit && amountMinor < lowestMinor,
    back_in_stock: baseline?.isInStock === false && sample.isInStock === true,
    description: false,
  };
  const previousAmountMinor =
    baseline?.amountMinor === amountMinor ? baseline.previousAmountMinor : baseline?.amountMinor;

  return {
    metKinds: conditions.map(({ kind }) => kind).filter((kind) => isMetByKind[kind]),
    lowestAlertedMinor: isBelowLimit ? Math.min(amountMinor, lowestMinor) : null,
    followedPrice: {
      ...sample,
      isInStock: sample.isInStock ?? baseline?.isInStock ?? null,
      previousAmountMinor: previousAmountMinor ?? null,
      history: [...(baseline?.history ?? []), { at: now, amountMinor }].slice(-MAX_HISTORY_LENGTH),
    },
  };
}
