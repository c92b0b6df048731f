import { z } from 'zod';

export const APPROVAL_TIMEOUT_MS = 10 * 60_000;

export const detailRowSchema = z.object({
  label: z.string(),
  value: z.string(),
  /** True when the model wrote `value`, and the app did not read it. */
  isModelWritten: z.boolean().optional(),
});

export const approvalRequestSchema = z.object({
  kind: z.enum(['pay', 'book', 'send', 'submit', 'share', 'delete', 'device', 'tool']),
  /** The question on the sheet, such as "Confirm this booking?". Never model text. */
  title: z.string(),
  /** The host from the web engine, or the name of the tool server or device. */
  recipient: z.string(),
  /** The label of the control that will be pressed, or the name of the action. */
  actionLabel: z.string(),
  /** True when the control was already operated, and the request that it started waits. */
  isHeldRequest: z.boolean().optional(),
  /** Null when no amount could be read. */
  amount: z.object({ amountMinor: z.number().int(), currency: z.string() }).nullable(),
  details: z.array(detailRowSchema),
  /** The values that the action sends. */
  fields: z.array(detailRowSchema),
  screenshotPath: z.string().optional(),
  /** The centre of the marked control, from 0 (top of the screenshot) to 1 (bottom). */
  targetCenterY: z.number().optional(),
});

export const confirmationSchema = z.object({
  text: z.string(),
  screenshotPath: z.string().optional(),
});

export const approvalSchema = approvalRequestSchema.extend({
  id: z.string(),
  state: z.enum([
    'pending',
    'approved',
    'executing',
    'executed',
    'outcome_unknown',
    'invalidated',
    'declined',
    'expired',
    'withdrawn',
  ]),
  createdAt: z.number().int(),
  expiresAt: z.number().int(),
  decidedAt: z.number().int().optional(),
  /** What the page showed after the action. */
  confirmation: confirmationSchema.optional(),
});

export type DetailRow = z.infer<typeof detailRowSchema>;
export type ApprovalRequest = z.infer<typeof approvalRequestSchema>;
export type ApprovalScreenshot = Pick<ApprovalRequest, 'screenshotPath' | 'targetCenterY'>;
export type Confirmation = z.infer<typeof confirmationSchema>;
export type Approval = z.infer<typeof approvalSchema>;
export type ApprovalState = Approval['state'];
