import { z } from 'zod';
import { calendarDateSchema, idSchema, instantSchema, languageSchema } from '../../http/schemas.ts';

const changeSchema = z.object({
  label: z.string(),
  before: z.string().nullable(),
  after: z.string().nullable(),
});

export const auditEventSchema = z
  .object({
    id: z.string(),
    createdAt: instantSchema,
    action: z.enum(['created', 'updated', 'deleted']),
    sentence: z.string(),
    changes: z.array(changeSchema),
    recordType: z.string(),
    recordId: idSchema.nullable(),
  })
  .meta({ id: 'AuditEvent' });

export const recordTypeSchema = z
  .object({ value: z.string(), label: z.string() })
  .meta({ id: 'AuditRecordType' });

export const languageQuerySchema = z.object({ language: languageSchema.optional() });

export const auditQuerySchema = languageQuerySchema.extend({
  memberId: idSchema.optional().describe('Changes made by this member, or to their records'),
  recordType: z
    .string()
    .max(63)
    .regex(/^[a-z_]+$/)
    .optional(),
  recordId: idSchema.optional(),
  from: calendarDateSchema.optional(),
  to: calendarDateSchema.optional(),
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export type AuditEvent = z.infer<typeof auditEventSchema>;
export type AuditAction = AuditEvent['action'];
export type AuditRecordType = z.infer<typeof recordTypeSchema>;
export type AuditQuery = z.infer<typeof auditQuerySchema>;
