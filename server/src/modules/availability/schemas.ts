import { z } from 'zod';
import { pageQuerySchema } from '../../db/pagination.ts';
import { editedAtSchema } from '../../http/queuedWrite.ts';
import {
  calendarDateSchema,
  dateTimeInputSchema,
  idSchema,
  instantSchema,
} from '../../http/schemas.ts';
import { isDateRangeWithin } from '../../time/calendarDate.ts';
import { memberSchema } from '../members/schemas.ts';

const MAX_GRID_DAYS = 42;

export const availabilitySchema = z
  .object({
    id: idSchema,
    memberId: idSchema,
    start: instantSchema,
    end: instantSchema,
    available: z.boolean(),
    weeklyRepeat: z.boolean(),
    repeatUntil: calendarDateSchema.nullable(),
    editedAt: instantSchema,
    deleted: z.boolean().describe('True only in the result of a write'),
  })
  .meta({ id: 'Availability' });

export const availabilityInputSchema = z
  .object({
    memberId: idSchema.optional().describe('Defaults to the signed-in member'),
    start: dateTimeInputSchema,
    end: dateTimeInputSchema,
    available: z.boolean(),
    weeklyRepeat: z.boolean().default(false),
    repeatUntil: calendarDateSchema
      .nullish()
      .describe('The last date on which a weekly occurrence may start'),
    editedAt: editedAtSchema,
  })
  .meta({ id: 'AvailabilityInput' });

export const availabilityListQuerySchema = pageQuerySchema.extend({
  memberId: idSchema.optional().describe('Defaults to the signed-in member'),
  from: calendarDateSchema.default('1900-01-01'),
  to: calendarDateSchema.default('2099-12-31'),
});

export const availabilityGridQuerySchema = z
  .object({ stationId: idSchema, from: calendarDateSchema, to: calendarDateSchema })
  .refine(
    ({ from, to }) => isDateRangeWithin(from, to, MAX_GRID_DAYS),
    `expected from and to to span 1 to ${MAX_GRID_DAYS} days`,
  );

const rangesSchema = z.array(z.object({ start: instantSchema, end: instantSchema }));

export const availabilityGridRowSchema = z
  .object({
    member: memberSchema.pick({ id: true, displayName: true, rank: true, employment: true }),
    available: rangesSchema,
    unavailable: rangesSchema,
    leaves: rangesSchema.describe('Approved leave, which unavailable also includes'),
    assigned: rangesSchema.describe('Assignments at any station, drafts included'),
  })
  .meta({ id: 'AvailabilityGridRow' });

export type Availability = z.infer<typeof availabilitySchema>;
export type AvailabilityInput = z.infer<typeof availabilityInputSchema>;
export type AvailabilityListQuery = z.infer<typeof availabilityListQuerySchema>;
export type AvailabilityGridQuery = z.infer<typeof availabilityGridQuerySchema>;
export type AvailabilityGridRow = z.infer<typeof availabilityGridRowSchema>;
