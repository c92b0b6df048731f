import { map } from 'rxjs';
import { createSerialQueue } from '../database/createSerialQueue';
import type { Database } from '../database/Database';
import { toRecord } from '../database/toRecord';
import type { Setting, SettingsService } from './SettingsService';

/** A value that is missing, or that no longer matches its schema, reads as the default. */
function parseValue<Value>(setting: Setting<Value>, record: { value: unknown } | null): Value {
  if (!record) return setting.defaultValue;
  const result = setting.schema.safeParse(record.value);
  return result.success ? result.data : setting.defaultValue;
}

export function createSettingsService({ database }: { database: Database }): SettingsService {
  const enqueue = createSerialQueue();

  async function getSetting<Value>(setting: Setting<Value>): Promise<Value> {
    const document = await database.settings.findOne(setting.key).exec();
    return parseValue(setting, document && toRecord(document));
  }

  function updateSetting<Value>(
    setting: Setting<Value>,
    update: (value: Value) => Value,
  ): Promise<void> {
    return enqueue(async () => {
      const value = setting.schema.parse(update(await getSetting(setting)));
      await database.settings.upsert({ id: setting.key, value });
    });
  }

  return {
    getSetting,
    updateSetting,
    setSetting: (setting, value) => updateSetting(setting, () => value),
    observeSetting: (setting) =>
      database.settings
        .findOne(setting.key)
        .$.pipe(map((document) => parseValue(setting, document && toRecord(document)))),
  };
}
