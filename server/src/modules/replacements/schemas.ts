import { z } from 'zod';
import { createSummarySchema, pageQuerySchema } from '../../db/pagination.ts';
import {
  booleanQuerySchema,
  dateTimeInputSchema,
  idSchema,
  instantSchema,
  notesSchema,
} from '../../http/schemas.ts';
import {
  candidateSchema,
  evaluationSchema,
  exclusionReasonSchema,
  weekProjectionSchema,
} from '../eligibility/schemas.ts';

const statusSchema = z
  .enum(['open', 'offered', 'filled', 'expired', 'cancelled'])
  .meta({ id: 'ReplacementStatus' });

export const replacementSchema = z
  .object({
    id: idSchema,
    shiftId: idSchema,
    slotId: idSchema,
    assignmentId: idSchema.nullable().describe('Null for a vacant slot'),
    stationId: idSchema,
    shiftType: z.enum(['shift', 'on_call']),
    skill: z.string().nullable(),
    start: instantSchema,
    end: instantSchema,
    isPartial: z.boolean(),
    requesterId: idSchema,
    requesterName: z.string(),
    reason: z.string().optional().describe('Only for the requester and their officers'),
    status: statusSchema,
    awaitingApproval: z.boolean(),
    allStations: z.boolean(),
    offeredTo: z.array(idSchema).optional().describe("Only for the station's officers"),
    offerCount: z.int(),
    ownOffer: z.enum(['pending', 'accepted', 'declined']).nullable(),
    filledBy: idSchema.nullable(),
    filledByName: z.string().nullable(),
    deadline: instantSchema,
    createdAt: instantSchema,
  })
  .meta({ id: 'Replacement' });

const offerSchema = z
  .object({
    ...candidateSchema.shape,
    batchNumber: z.int(),
    sentAt: instantSchema,
    receivedAt: instantSchema.nullable(),
    answer: z.enum(['accepted', 'declined']).nullable(),
    answeredAt: instantSchema.nullable(),
    withdrawn: z.boolean(),
  })
  .meta({ id: 'ReplacementOffer' });

const eventSchema = z
  .object({
    id: z.int(),
    kind: z.enum([
      'created',
      'approved',
      'offered',
      'no_candidate',
      'widened',
      'restarted',
      'accepted',
      'claimed',
      'assigned',
      'expired',
      'withdrawn',
      'cancelled',
      'reversed',
    ]),
    createdAt: instantSchema,
    actorName: z.string().nullable(),
    offerCount: z.int(),
    offers: z.array(offerSchema).optional().describe("Only for the station's officers"),
    evaluation: evaluationSchema.optional(),
  })
  .meta({ id: 'ReplacementEvent' });

export const replacementDetailSchema = z
  .object({
    ...replacementSchema.shape,
    teamName: z.string().nullable(),
    crewNames: z.array(z.string()),
    nextBatchAt: instantSchema
      .nullable()
      .describe('Null when no eligible member is left to notify'),
    ownRanking: candidateSchema.optional(),
    ownExclusionReasons: z.array(exclusionReasonSchema),
    ownWeek: weekProjectionSchema.optional(),
    timeline: z.array(eventSchema),
  })
  .meta({ id: 'ReplacementDetail' });

export const newReplacementSchema = z
  .object({
    assignmentId: idSchema.optional(),
    slotId: idSchema.optional().describe('Offers a vacant slot'),
    reason: notesSchema.optional(),
    deadline: dateTimeInputSchema.optional(),
    start: dateTimeInputSchema.optional().describe('For a partial replacement'),
    end: dateTimeInputSchema.optional().describe('For a partial replacement'),
    preferredMemberId: idSchema.optional().describe('The only member of the first batch'),
  })
  .refine(
    ({ assignmentId, slotId }) => assignmentId === undefined || slotId === undefined,
    'expected assignmentId or slotId, not both',
  )
  .meta({ id: 'NewReplacement' });

export const assigneeSchema = z.object({ memberId: idSchema });

export const replacementListQuerySchema = pageQuerySchema.extend({
  status: statusSchema.optional(),
  active: booleanQuerySchema.optional().describe('Whether the status is open or offered'),
  stationId: idSchema.optional().describe("The member's own requests and offers always match"),
});

export const shiftReplacementsSchema = z
  .object({
    requests: z.array(replacementSchema),
    vacancies: z.array(
      z
        .object({
          slotId: idSchema,
          skill: z.string().nullable(),
          start: instantSchema,
          end: instantSchema,
          isClaimable: z.boolean(),
          ownExclusionReasons: z.array(exclusionReasonSchema),
        })
        .meta({ id: 'Vacancy' }),
    ),
  })
  .meta({ id: 'ShiftReplacements' });

export const replacementSummarySchema = createSummarySchema(replacementSchema).meta({
  id: 'ReplacementSummary',
});

export type Replacement = z.infer<typeof replacementSchema>;
export type ReplacementOffer = z.infer<typeof offerSchema>;
export type ReplacementEvent = z.infer<typeof eventSchema>;
export type ReplacementDetail = z.infer<typeof replacementDetailSchema>;
export type NewReplacement = z.infer<typeof newReplacementSchema>;
export type ReplacementListQuery = z.infer<typeof replacementListQuerySchema>;
export type ShiftReplacements = z.infer<typeof shiftReplacementsSchema>;
export type ReplacementSummary = z.infer<typeof replacementSummarySchema>;
