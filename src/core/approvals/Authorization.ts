import { z } from 'zod';
import { detailRowSchema, type ApprovalRequest } from './Approval';

export const consentRequestSchema = z.object({
  title: z.string(),
  description: z.string(),
  details: z.array(detailRowSchema),
  confirmLabel: z.string(),
});

export const manualControlRequestSchema = z.object({
  reason: z.enum(['sign_in', 'payment_details', 'one_time_code', 'captcha', 'user_request']),
  host: z.string(),
  isProtectedHost: z.boolean(),
});

export type ConsentRequest = z.infer<typeof consentRequestSchema>;
export type ManualControlRequest = z.infer<typeof manualControlRequestSchema>;

/** What the user must do before an action may execute. */
export type Authorization =
  | { decision: 'allow' }
  | { decision: 'require_consent'; consent: ConsentRequest; onGranted?: () => Promise<void> }
  | { decision: 'require_approval'; approval: ApprovalRequest }
  | { decision: 'require_manual_control'; manualControl: ManualControlRequest };
