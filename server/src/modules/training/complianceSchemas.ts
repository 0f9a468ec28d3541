import { z } from 'zod';
import { pageQuerySchema } from '../../db/pagination.ts';
import {
  booleanQuerySchema,
  calendarDateSchema,
  idSchema,
  searchSchema,
} from '../../http/schemas.ts';

const matrixCellSchema = z
  .object({
    courseId: idSchema,
    status: z.enum(['valid', 'expiring', 'expired', 'missing']),
    isRequired: z.boolean().describe('True when the course counts toward compliance'),
    certificationId: idSchema.nullable(),
    expiresOn: calendarDateSchema.nullable(),
  })
  .meta({ id: 'TrainingMatrixCell' });

export const matrixRowSchema = z
  .object({
    id: idSchema.describe("The member's id"),
    displayName: z.string(),
    rank: z.string().nullable(),
    isCompliant: z.boolean(),
    cells: z.array(matrixCellSchema).describe('Omits the courses that do not concern the member'),
  })
  .meta({ id: 'TrainingMatrixRow' });

export const complianceSummarySchema = z
  .object({
    memberCount: z.int(),
    compliantCount: z.int(),
    mandatoryCourseCount: z.int(),
    complianceRate: z.number().nullable().describe('From 0 to 1'),
  })
  .meta({ id: 'ComplianceSummary' });

export const complianceQuerySchema = z.object({ stationId: idSchema.optional() });

export const matrixQuerySchema = pageQuerySchema.extend({
  ...complianceQuerySchema.shape,
  memberId: idSchema.optional(),
  search: searchSchema.optional(),
  isCompliant: booleanQuerySchema.optional(),
});

export type MatrixCell = z.infer<typeof matrixCellSchema>;
export type MatrixRow = z.infer<typeof matrixRowSchema>;
export type MatrixQuery = z.infer<typeof matrixQuerySchema>;
export type ComplianceSummary = z.infer<typeof complianceSummarySchema>;
