import { z } from 'zod';
import { booleanQuerySchema, idSchema } from '../../http/schemas.ts';

export const exclusionReasonSchema = z
  .enum([
    'inactive',
    'other_station',
    'missing_skill',
    'expired_certification',
    'on_leave',
    'unavailable',
    'overlap',
    'weekly_limit',
  ])
  .meta({ id: 'ExclusionReason' });

const evaluatedMemberSchema = z.object({
  memberId: idSchema,
  displayName: z.string(),
  rank: z.string().nullable(),
  stationIds: z.array(idSchema),
});

export const candidateSchema = evaluatedMemberSchema
  .extend({
    position: z.int().describe('1 is the first in the ranking'),
    recentHours: z.number().nullable().describe('Worked in the last 30 days; null when private'),
    weeklyHours: z.number().nullable().describe('Already scheduled that week; null when private'),
  })
  .meta({ id: 'Candidate' });

const exclusionSchema = evaluatedMemberSchema
  .extend({ reasons: z.array(exclusionReasonSchema) })
  .meta({ id: 'Exclusion' });

export const evaluationSchema = z
  .object({ eligible: z.array(candidateSchema), excluded: z.array(exclusionSchema) })
  .meta({ id: 'CandidateEvaluation' });

export const weekProjectionSchema = z
  .object({
    scheduledHours: z.number(),
    addedHours: z.number().describe('0 when the shift type does not count toward the limit'),
  })
  .meta({ id: 'WeekProjection' });

export const candidateQuerySchema = z.object({ allStations: booleanQuerySchema.optional() });

export type ExclusionReason = z.infer<typeof exclusionReasonSchema>;
export type Candidate = z.infer<typeof candidateSchema>;
export type Evaluation = z.infer<typeof evaluationSchema>;
export type WeekProjection = z.infer<typeof weekProjectionSchema>;
export type CandidateQuery = z.infer<typeof candidateQuerySchema>;
