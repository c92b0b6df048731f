import { createLazyHealthStore } from './createLazyHealthStore';

const RANGE = { startsAt: 0, endsAt: 1 };

function createLoader() {
  return jest.fn().mockResolvedValue({ getStepCount: async () => 42 });
}

test('loads nothing before the first call', () => {
  const loadStore = createLoader();
  createLazyHealthStore(loadStore);

  expect(loadStore).not.toHaveBeenCalled();
});

test('answers concurrent calls from one loaded store', async () => {
  const loadStore = createLoader();
  const store = createLazyHealthStore(loadStore);

  expect(await Promise.all([store.getStepCount(RANGE), store.getStepCount(RANGE)])).toEqual([
    42, 42,
  ]);
  expect(loadStore).toHaveBeenCalledTimes(1);
});
