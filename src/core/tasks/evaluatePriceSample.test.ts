import { expect, test } from 'vitest';
import { evaluatePriceSample, type PriceSample, type PriceState } from './evaluatePriceSample';
import type { Condition } from './Task';

const SAMPLE: PriceSample = {
  amountMinor: 4500,
  currency: 'USD',
  isInStock: true,
  productName: 'Trail runners',
  selectedVariant: '',
  locator: null,
};

/** Returns the indexes of the samples that alert. */
function listAlerts(condition: Condition, samples: Partial<PriceSample>[]) {
  let state: PriceState = {
    conditions: [condition],
    followedPrice: null,
    lowestAlertedMinor: null,
  };
  return samples.flatMap((sample, index) => {
    const evaluation = evaluatePriceSample(state, { ...SAMPLE, ...sample }, index);
    state = { ...state, ...evaluation };
    return evaluation.metKinds.length > 0 ? [index] : [];
  });
}

const toSamples = (...amounts: number[]) => amounts.map((amountMinor) => ({ amountMinor }));
const LIMIT_290: Condition = { kind: 'price_below', limit: '290' };

test('alerts on each drop from the previous reading', () => {
  expect(listAlerts({ kind: 'price_drop' }, toSamples(4500, 3900, 4500, 3900))).toEqual([1, 3]);
});

test('alerts when a price passes the limit and on each new low', () => {
  expect(listAlerts(LIMIT_290, toSamples(31000, 28300, 28300, 27989))).toEqual([1, 3]);
});

test('stays silent for a drop below the limit that is not a new low', () => {
  expect(listAlerts(LIMIT_290, toSamples(28000, 28500, 28200))).toEqual([0]);
});

test('alerts again after the price was above the limit', () => {
  expect(listAlerts(LIMIT_290, toSamples(28000, 29000, 28500))).toEqual([0, 2]);
});

test('alerts only when stock returns', () => {
  const samples = [true, false, false, true, true].map((isInStock) => ({ isInStock }));
  expect(listAlerts({ kind: 'back_in_stock' }, samples)).toEqual([3]);
});

test.each([
  [{ currency: 'EUR' }, 'currency_changed'],
  [{ selectedVariant: 'Kids' }, 'product_changed'],
  [{ productName: 'Camp shoes' }, 'product_changed'],
])('refuses to compare a cheaper sample with %o', (changes, expectedKind) => {
  expect(() => listAlerts({ kind: 'price_drop' }, [{}, { ...changes, amountMinor: 100 }])).toThrow(
    expectedKind,
  );
});
