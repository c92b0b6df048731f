import { defineCollection } from '../database/defineCollection';
import { runStepSchema } from './RunStep';

export const runStepCollection = defineCollection({
  schema: runStepSchema,
  version: 0,
  indexes: [['runId', 'index']],
});
