import { defineCollection } from '../database/defineCollection';
import { runSchema } from './Run';

export const runCollection = defineCollection({
  schema: runSchema,
  version: 0,
  indexes: [['chatId', 'startedAt'], ['state']],
});
