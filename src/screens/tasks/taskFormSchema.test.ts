import { expect, test } from '@jest/globals';
import { taskFormSchema, toTaskFormValues, type TaskFormValues } from './taskFormSchema';

function parseForm(values: Partial<TaskFormValues>) {
  return taskFormSchema.safeParse({
    ...toTaskFormValues(null),
    instruction: 'Watch https://shop.example/tent.',
    ...values,
  });
}

test('takes the link from the instruction', () => {
  expect(parseForm({}).data?.url).toBe('https://shop.example/tent');
});

test('accepts a decimal comma in the limit', () => {
  expect(parseForm({ hasPriceLimit: true, limit: '39,50 €' }).data?.conditions).toContainEqual({
    kind: 'price_below',
    limit: '39.50',
  });
});

test.each([
  [{ hasPriceLimit: true, limit: '1,299' }, 'limit'],
  [{ hasPriceLimit: true, limit: '-5' }, 'limit'],
  [{ frequency: 'monthly' as const, dayOfMonth: '32' }, 'dayOfMonth'],
  [{ url: 'file:///tent.html' }, 'url'],
  [{ hasPriceDrop: false }, 'hasDescription'],
])('rejects %o', (values, expectedField) => {
  expect(parseForm(values).error?.issues.map(({ path }) => path)).toEqual([[expectedField]]);
});
