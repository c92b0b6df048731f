import { z } from 'zod';

export const stepDescriptionSchema = z.object({
  action: z.enum(['open', 'click', 'type', 'select', 'read', 'scroll', 'wait', 'tool']),
  /** The action and its target in the user's words, such as `Tapped “8:00 PM”`. */
  title: z.string(),
  /** The title while the step is unfinished or when it failed, such as `Tapping “8:00 PM”`. */
  activeTitle: z.string(),
});

export const runStepSchema = stepDescriptionSchema.extend({
  id: z.string().max(100),
  runId: z.string().max(100),
  index: z.number().int().min(0).max(1e9),
  status: z.enum(['running', 'succeeded', 'failed', 'declined']),
  /** The result in the user's words. */
  result: z.string().optional(),
  createdAt: z.number().int(),
});

export type StepDescription = z.infer<typeof stepDescriptionSchema>;
export type RunStep = z.infer<typeof runStepSchema>;
