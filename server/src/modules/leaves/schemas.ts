import { z } from 'zod';
import { pageQuerySchema } from '../../db/pagination.ts';
import {
  booleanQuerySchema,
  calendarDateSchema,
  idSchema,
  instantSchema,
  notesSchema,
} from '../../http/schemas.ts';
import { isDateRangeWithin } from '../../time/calendarDate.ts';
import { dutySchema } from '../duties/schemas.ts';
import { replacementSchema } from '../replacements/schemas.ts';

const MAX_LEAVE_DAYS = 366;

const leaveActionSchema = z.enum(['approve', 'refuse', 'cancel']).meta({ id: 'LeaveAction' });

export const leaveSchema = z
  .object({
    id: idSchema,
    memberId: idSchema,
    memberName: z.string(),
    startsOn: calendarDateSchema,
    endsOn: calendarDateSchema.describe('Included'),
    reason: z.string(),
    status: z.enum(['pending', 'approved', 'refused', 'cancelled']).meta({ id: 'LeaveStatus' }),
    decidedByName: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Leave' });

export const leaveDetailSchema = z
  .object({
    ...leaveSchema.shape,
    actions: z.array(leaveActionSchema).describe('What the member may do, the main action last'),
    duties: z.array(dutySchema).describe("The member's upcoming published duties during the leave"),
    replacements: z.array(replacementSchema).describe('The requests that the approval opened'),
  })
  .meta({ id: 'LeaveDetail' });

export const newLeaveSchema = z
  .object({
    memberId: idSchema.optional().describe('Defaults to the signed-in member'),
    startsOn: calendarDateSchema,
    endsOn: calendarDateSchema,
    reason: notesSchema.optional(),
  })
  .refine(
    ({ startsOn, endsOn }) => isDateRangeWithin(startsOn, endsOn, MAX_LEAVE_DAYS),
    `expected startsOn and endsOn to span 1 to ${MAX_LEAVE_DAYS} days`,
  )
  .meta({ id: 'NewLeave' });

export const leaveListQuerySchema = pageQuerySchema.extend({
  active: booleanQuerySchema.optional().describe('Whether it is pending or approved, and not over'),
  own: booleanQuerySchema.optional().describe("Whether it is the signed-in member's"),
  stationId: idSchema.optional().describe("The member's own leaves always match"),
});

export type Leave = z.infer<typeof leaveSchema>;
export type LeaveDetail = z.infer<typeof leaveDetailSchema>;
export type LeaveAction = z.infer<typeof leaveActionSchema>;
export type NewLeave = z.infer<typeof newLeaveSchema>;
export type LeaveListQuery = z.infer<typeof leaveListQuerySchema>;
