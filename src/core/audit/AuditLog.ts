import type { Observable } from 'rxjs';
import { z } from 'zod';

/** One thing that left the phone, or one approval decision. It holds no copy of the content. */
export const auditEventSchema = z.object({
  id: z.string().max(100),
  recipientKind: z.enum(['provider', 'site', 'tool_server', 'service', 'approval']),
  /** A host, or the name of the tool server or device. */
  recipient: z.string(),
  /** In the user's words, such as "Answer a message". */
  purpose: z.string(),
  /** The kinds of data sent, in the user's words, such as "Messages". */
  dataKinds: z.array(z.string()),
  providerId: z.string().optional(),
  runId: z.string().optional(),
  tokenCount: z.number().int().optional(),
  /** Millionths of a US dollar. Absent when the request is free or its price is unknown. */
  costMicros: z.number().int().optional(),
  createdAt: z.number().int().min(0).max(1e14),
});

export type AuditEvent = z.infer<typeof auditEventSchema>;
export type RecipientKind = AuditEvent['recipientKind'];
export type AuditEventInput = Omit<AuditEvent, 'id' | 'createdAt'>;
export type AuditUsage = Pick<AuditEvent, 'tokenCount' | 'costMicros'>;

export interface AuditLog {
  recordEvent(input: AuditEventInput): Promise<AuditEvent>;
  /** Adds usage, which is known only after the response, to the event of its request. */
  recordUsage(eventId: string, usage: AuditUsage): Promise<void>;
  /** Emits the latest `limit` events, newest first. */
  observeEvents(limit: number, recipientKind?: RecipientKind): Observable<AuditEvent[]>;
}
