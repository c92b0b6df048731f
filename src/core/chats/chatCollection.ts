import { defineCollection } from '../database/defineCollection';
import { chatSchema } from './Chat';

export const chatCollection = defineCollection({
  schema: chatSchema,
  version: 0,
  indexes: [['updatedAt']],
});
