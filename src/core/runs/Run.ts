import { z } from 'zod';
import { approvalSchema } from '../approvals/Approval';
import { consentRequestSchema, manualControlRequestSchema } from '../approvals/Authorization';
import { draftSchema } from '../chats/Chat';
import { modelFailureSchema } from '../models/ModelFailure';

export const questionSchema = z.object({ text: z.string(), choices: z.array(z.string()) });

/** What a waiting run asks of the user. */
export const runPromptSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('approval'), approvalId: z.string() }),
  z.object({ kind: z.literal('consent'), consent: consentRequestSchema }),
  z.object({ kind: z.literal('question'), question: questionSchema }),
  z.object({ kind: z.literal('manual_control'), manualControl: manualControlRequestSchema }),
]);

/** Why a run failed or was cancelled. */
export const endReasonSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('model_failure'), failure: modelFailureSchema }),
  z.object({ kind: z.literal('internal_error'), errorMessage: z.string() }),
  /** A scheduled check reached a prompt, which it may not show. */
  z.object({ kind: z.literal('user_required'), prompt: z.enum(['sign_in', 'other']) }),
  z.object({
    kind: z.enum([
      'step_limit',
      'no_progress',
      'reply_cut_off',
      'reply_refused',
      'stopped',
      'declined',
      'approval_expired',
      'wait_timeout',
      'interrupted',
      'outcome_unknown',
    ]),
  }),
]);

export const runStateSchema = z.enum([
  'queued',
  'running',
  'paused',
  'awaiting_signin',
  'awaiting_approval',
  'awaiting_consent',
  'awaiting_user_input',
  'awaiting_manual_control',
  'succeeded',
  'failed',
  'cancelled',
]);

/** One turn of the agent: from a user message or a due task to the final reply. */
export const runSchema = z.object({
  id: z.string().max(100),
  /** The empty string for a scheduled check, because indexed fields cannot be null. */
  chatId: z.string().max(100),
  taskId: z.string().optional(),
  modelId: z.string(),
  goal: z.string(),
  state: runStateSchema,
  prompt: runPromptSchema.nullable(),
  approvals: z.array(approvalSchema),
  /** What the user asked for while a step was under way. It applies at the next step boundary. */
  pendingInterruption: z.enum(['pause', 'manual_control']).nullable(),
  /** Messages sent during the run. They join the history before the next model request. */
  pendingInstructions: z.array(draftSchema),
  isForeground: z.boolean(),
  /** The page that the run has open or last had open. `sessionId` is null once it is closed. */
  page: z.object({ sessionId: z.string().nullable(), url: z.string() }).nullable(),
  stepCount: z.number().int(),
  /** Time spent working, without waits for the user or the queue. */
  activeMs: z.number().int(),
  tokenCount: z.number().int(),
  /** Millionths of a US dollar. Null when the model's price is unknown. */
  costMicros: z.number().int().nullable(),
  endReason: endReasonSchema.optional(),
  startedAt: z.number().int().min(0).max(1e14),
  endedAt: z.number().int().optional(),
});

export type Run = z.infer<typeof runSchema>;
export type RunState = Run['state'];
export type RunPrompt = z.infer<typeof runPromptSchema>;
export type EndReason = z.infer<typeof endReasonSchema>;
export type Question = z.infer<typeof questionSchema>;

const FINAL_STATES: readonly RunState[] = ['succeeded', 'failed', 'cancelled'];

export const ACTIVE_RUN_STATES = runStateSchema.options.filter(
  (state) => !FINAL_STATES.includes(state),
);

export function isRunActive(run: Pick<Run, 'state'>): boolean {
  return !FINAL_STATES.includes(run.state);
}
