import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { createNodeSqliteDriver } from '../../../dev/fakes/createNodeSqliteDriver';
import { openDatabase } from '../database/openDatabase';
import { createSettingsService } from './createSettingsService';

const counterSetting = { key: 'counter', schema: z.number(), defaultValue: 0 };

async function createSettings() {
  const database = await openDatabase({ ...createFakeDevice(), sqlite: createNodeSqliteDriver() });
  onTestFinished(async () => void (await database.close()));
  return createSettingsService({ database });
}

test('applies every concurrent update', async () => {
  const settings = await createSettings();

  await Promise.all(
    [1, 2, 3].map((step) => settings.updateSetting(counterSetting, (value) => value + step)),
  );

  expect(await settings.getSetting(counterSetting)).toBe(6);
});

test('returns the default when the stored value does not match the schema', async () => {
  const settings = await createSettings();

  await settings.setSetting({ key: 'counter', schema: z.string(), defaultValue: '' }, 'text');

  expect(await settings.getSetting(counterSetting)).toBe(0);
});
