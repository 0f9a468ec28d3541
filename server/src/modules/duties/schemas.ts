import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/schemas.ts';

export const dutySchema = z
  .object({
    id: idSchema.describe('The first assignment'),
    shiftId: idSchema,
    stationId: idSchema,
    memberId: idSchema,
    memberName: z.string(),
    type: z.enum(['shift', 'on_call']),
    skill: z.string().nullable(),
    start: instantSchema,
    end: instantSchema,
  })
  .meta({ id: 'Duty' });

export type DutySummary = z.infer<typeof dutySchema>;
