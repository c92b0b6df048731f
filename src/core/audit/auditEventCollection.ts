import { defineCollection } from '../database/defineCollection';
import { auditEventSchema } from './AuditLog';

export const auditEventCollection = defineCollection({
  schema: auditEventSchema,
  version: 0,
  indexes: [['createdAt']],
});
