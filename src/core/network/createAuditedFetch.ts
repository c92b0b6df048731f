import type { AuditEvent, AuditEventInput, AuditLog } from '../audit/AuditLog';
import { NetworkError } from './NetworkError';

export interface RequestAudit extends Omit<AuditEventInput, 'recipient'> {
  /** Receives each request's event, so that the caller can add usage to it later. */
  onEventRecorded?(event: AuditEvent): void;
}

/** Returns a `fetch` that logs each of its requests as `audit`. */
export type AuditedFetch = (audit: RequestAudit) => typeof fetch;

interface Dependencies {
  fetch: typeof fetch;
  auditLog: AuditLog;
}

/**
 * The only path for the app's own requests. The event is stored first, so nothing is sent unlogged.
 * Redirects fail, because they would take the headers to a host that the event does not name.
 */
export function createAuditedFetch({ fetch, auditLog }: Dependencies): AuditedFetch {
  return ({ onEventRecorded, ...audit }) =>
    async (input, init) => {
      const { host } = new URL(typeof input === 'object' && 'url' in input ? input.url : input);
      const event = await auditLog.recordEvent({ ...audit, recipient: host });
      onEventRecorded?.(event);
      try {
        return await fetch(input, { ...init, credentials: 'omit', redirect: 'error' });
      } catch {
        // The platform's error is dropped because it can quote the URL or a header.
        throw new NetworkError(host);
      }
    };
}
