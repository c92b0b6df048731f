import { defineCollection } from '../database/defineCollection';
import { providerSchema } from './Provider';

export const providerCollection = defineCollection({
  schema: providerSchema,
  version: 0,
  indexes: [['createdAt']],
});
