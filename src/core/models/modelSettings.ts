import { z } from 'zod';
import type { Setting } from '../settings/SettingsService';

export const defaultModelSetting: Setting<string | null> = {
  key: 'defaultModelId',
  schema: z.string().nullable(),
  defaultValue: null,
};

export const starredModelsSetting: Setting<string[]> = {
  key: 'starredModelIds',
  schema: z.array(z.string()),
  defaultValue: [],
};
