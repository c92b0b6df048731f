import { defineCollection } from '../database/defineCollection';
import { messageSchema } from './Message';

export const messageCollection = defineCollection({
  schema: messageSchema,
  version: 0,
  indexes: [['chatId', 'index']],
});
