import { map } from 'rxjs';
import type { Database } from '../database/Database';
import { toRecord } from '../database/toRecord';
import type { Clock } from '../device/Clock';
import type { Cryptography } from '../device/DevicePlatform';
import type { AuditLog } from './AuditLog';

interface Dependencies {
  database: Database;
  clock: Clock;
  cryptography: Cryptography;
}

export function createAuditLog({ database, clock, cryptography }: Dependencies): AuditLog {
  const events = database.audit_events;
  return {
    async recordEvent(input) {
      const id = cryptography.createUuid();
      return toRecord(await events.insert({ ...input, id, createdAt: clock.getNow() }));
    },
    async recordUsage(eventId, usage) {
      const event = await events.findOne(eventId).exec();
      await event?.incrementalPatch(usage);
    },
    observeEvents: (limit, recipientKind) =>
      events
        .find({
          selector: recipientKind ? { recipientKind } : {},
          sort: [{ createdAt: 'desc' }],
          limit,
        })
        .$.pipe(map((documents) => documents.map(toRecord))),
  };
}
