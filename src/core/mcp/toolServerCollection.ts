import { defineCollection } from '../database/defineCollection';
import { toolServerSchema } from './ToolServer';

export const toolServerCollection = defineCollection({
  schema: toolServerSchema,
  version: 0,
  indexes: [['createdAt']],
});
