import { z } from 'zod';
import { createSummarySchema, pageQuerySchema } from '../../db/pagination.ts';
import {
  booleanQuerySchema,
  calendarDateSchema,
  idSchema,
  nameSchema,
} from '../../http/schemas.ts';

export const certificationSchema = z
  .object({
    id: idSchema,
    memberId: idSchema,
    memberName: z.string(),
    name: z.string(),
    issuedOn: calendarDateSchema,
    expiresOn: calendarDateSchema.nullable(),
    documentKey: idSchema.nullable(),
    courseId: idSchema.nullable(),
    trainingRecordId: idSchema.nullable().describe('Set when an attendance sheet issued it'),
    linkedSkill: z.string().nullable().describe('The skill that its expiry suspends'),
    status: z.enum(['valid', 'expiring', 'expired', 'renewed']),
    daysRemaining: z.int().nullable(),
    alertThresholdDays: z.int().nullable().describe('60 or 30 while the status is expiring'),
  })
  .meta({ id: 'Certification' });

export const certificationDetailSchema = certificationSchema
  .extend({
    history: z.array(certificationSchema).describe('The whole series of renewals, latest first'),
    canEdit: z.boolean(),
  })
  .meta({ id: 'CertificationDetail' });

export const expiringCertificationsSchema = createSummarySchema(certificationSchema).meta({
  id: 'ExpiringCertifications',
});

export const newCertificationSchema = z
  .object({
    memberId: idSchema,
    name: nameSchema.describe('The name of a course links the certification to that course'),
    issuedOn: calendarDateSchema,
    expiresOn: calendarDateSchema.nullish().describe("Defaults to the course's validity"),
    documentKey: idSchema.nullish(),
  })
  .meta({ id: 'NewCertification' });

export const certificationChangesSchema = newCertificationSchema
  .omit({ memberId: true })
  .partial()
  .meta({ id: 'CertificationChanges' });

export const certificationListQuerySchema = pageQuerySchema.extend({
  memberId: idSchema.optional(),
  stationId: idSchema.optional(),
  needsRenewal: booleanQuerySchema.optional(),
});

export type Certification = z.infer<typeof certificationSchema>;
export type CertificationDetail = z.infer<typeof certificationDetailSchema>;
export type ExpiringCertifications = z.infer<typeof expiringCertificationsSchema>;
export type NewCertification = z.infer<typeof newCertificationSchema>;
export type CertificationChanges = z.infer<typeof certificationChangesSchema>;
export type CertificationListQuery = z.infer<typeof certificationListQuerySchema>;
