import { z } from 'zod';
import { calendarDateSchema, idSchema } from '../../http/schemas.ts';
import { isDateRangeWithin } from '../../time/calendarDate.ts';

const MAX_PERIOD_DAYS = 366;

/** `entered`: the member edited their availability for the period, but has not confirmed it. */
const answerSchema = z.enum(['none', 'entered', 'confirmed']).meta({ id: 'AvailabilityAnswer' });

const respondentSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    phone: z.string().nullable(),
    photoKey: idSchema.nullable(),
    answer: answerSchema,
  })
  .meta({ id: 'AvailabilityRespondent' });

const deadlineFields = {
  stationId: idSchema,
  startsOn: calendarDateSchema,
  endsOn: calendarDateSchema.describe('Included'),
  dueOn: calendarDateSchema.describe('The last day to answer'),
};

export const deadlineSchema = z
  .object({
    ...deadlineFields,
    id: idSchema,
    ownAnswer: answerSchema.optional(),
    respondents: z.array(respondentSchema).optional().describe("Only for the station's officers"),
  })
  .meta({ id: 'AvailabilityDeadline' });

export const newDeadlineSchema = z
  .object(deadlineFields)
  .refine(
    ({ startsOn, endsOn }) => isDateRangeWithin(startsOn, endsOn, MAX_PERIOD_DAYS),
    `expected startsOn and endsOn to span 1 to ${MAX_PERIOD_DAYS} days`,
  )
  .meta({ id: 'NewAvailabilityDeadline' });

export const deadlineChangesSchema = z.object({ dueOn: deadlineFields.dueOn });

export type Deadline = z.infer<typeof deadlineSchema>;
export type NewDeadline = z.infer<typeof newDeadlineSchema>;
export type DeadlineChanges = z.infer<typeof deadlineChangesSchema>;
export type Respondent = z.infer<typeof respondentSchema>;
