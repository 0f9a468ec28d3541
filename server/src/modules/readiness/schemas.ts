import { z } from 'zod';
import { createSummarySchema } from '../../db/pagination.ts';
import { idSchema, instantSchema } from '../../http/schemas.ts';
import { ppeTypeSchema } from '../ppe/schemas.ts';

const vehicleIssueSchema = z.object({
  kind: z.literal('vehicle'),
  id: idSchema.describe('The asset'),
  stationId: idSchema,
  name: z.string(),
});

const skillIssueSchema = z.object({
  kind: z.literal('skill'),
  id: idSchema.describe('The shift'),
  stationId: idSchema,
  start: instantSchema,
  end: instantSchema,
  skills: z.array(z.string()),
});

const memberIssueSchema = z.object({
  kind: z.enum(['certification', 'ppe', 'leave']),
  id: z.string(),
  stationId: idSchema,
  recordId: idSchema.describe('The certification, the wearer of the PPE, or the leave'),
  memberName: z.string(),
  shiftId: idSchema.describe('The first affected shift'),
  start: instantSchema,
  certificationName: z.string().nullable(),
  ppeTypes: z.array(ppeTypeSchema),
});

const issueSchema = z
  .union([vehicleIssueSchema, skillIssueSchema, memberIssueSchema])
  .meta({ id: 'ReadinessIssue' });

export const stationReadinessSchema = z
  .object({ id: idSchema.describe('The station'), issues: z.array(issueSchema) })
  .meta({ id: 'StationReadiness' });

export const readinessSummarySchema = createSummarySchema(issueSchema);

export type VehicleIssue = z.infer<typeof vehicleIssueSchema>;
export type SkillIssue = z.infer<typeof skillIssueSchema>;
export type MemberIssue = z.infer<typeof memberIssueSchema>;
export type ReadinessIssue = z.infer<typeof issueSchema>;
export type StationReadiness = z.infer<typeof stationReadinessSchema>;
export type ReadinessSummary = z.infer<typeof readinessSummarySchema>;
