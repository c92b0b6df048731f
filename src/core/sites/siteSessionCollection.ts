import { defineCollection } from '../database/defineCollection';
import { siteSessionSchema } from './SiteSession';

export const siteSessionCollection = defineCollection({
  schema: siteSessionSchema,
  version: 0,
  indexes: [['lastUsedAt']],
});
