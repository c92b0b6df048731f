import { defineCollection } from '../database/defineCollection';
import { storedFileSchema } from './StoredFile';

export const fileCollection = defineCollection({
  schema: storedFileSchema,
  version: 0,
  indexes: [['updatedAt']],
});
