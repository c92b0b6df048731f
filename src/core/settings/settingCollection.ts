import { z } from 'zod';
import { defineCollection } from '../database/defineCollection';

/** `id` is the setting's key. Each `Setting` validates its own `value`. */
export const settingCollection = defineCollection({
  schema: z.object({ id: z.string().max(100), value: z.unknown() }),
  version: 0,
  indexes: [],
});
