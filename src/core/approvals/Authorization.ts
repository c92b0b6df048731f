import type { Observable } from 'rxjs';
import { z } from 'zod';
import { protectionSchema } from '../sites/SiteSession';
import { detailRowSchema, type ApprovalRequest, type ApprovalScreenshot } from './Approval';

export const consentRequestSchema = z.object({
  title: z.string(),
  description: z.string(),
  details: z.array(detailRowSchema),
  confirmLabel: z.string(),
});

export const manualControlRequestSchema = z.object({
  reason: z.enum(['sign_in', 'payment_details', 'one_time_code', 'captcha', 'user_request']),
  host: z.string(),
  protection: protectionSchema.optional(),
  /** True when the page offers Google sign-in or a passkey, which fail in a web view. */
  hasUnsupportedSignIn: z.boolean().optional(),
});

export type ConsentRequest = z.infer<typeof consentRequestSchema>;
export type ManualControlRequest = z.infer<typeof manualControlRequestSchema>;

export interface ApprovalAuthorization {
  decision: 'require_approval';
  approval: ApprovalRequest;
  /** Subscribed while the approval is pending, for a screenshot that could not be taken before. */
  lateScreenshot$?: Observable<ApprovalScreenshot>;
}

/** What the user must do before an action may execute. */
export type Authorization =
  | { decision: 'allow' }
  | { decision: 'require_consent'; consent: ConsentRequest; onGranted?: () => Promise<void> }
  | ApprovalAuthorization
  | { decision: 'require_manual_control'; manualControl: ManualControlRequest };
