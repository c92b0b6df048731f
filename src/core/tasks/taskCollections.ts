import { defineCollection } from '../database/defineCollection';
import { taskSchema } from './Task';
import { taskCheckSchema } from './TaskCheck';

export const taskCollections = {
  tasks: defineCollection({ schema: taskSchema, version: 0, indexes: [['createdAt']] }),
  task_checks: defineCollection({
    schema: taskCheckSchema,
    version: 0,
    indexes: [['taskId', 'ranAt']],
  }),
};
