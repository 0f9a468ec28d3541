import { z } from 'zod';
import { idSchema, instantSchema, languageSchema, nameSchema } from '../../http/schemas.ts';
import { memberSchema } from '../members/schemas.ts';
import { CANADIAN_TIME_ZONES } from './timeZones.ts';

const provinceSchema = z
  .enum(['AB', 'BC', 'MB', 'NB', 'NL', 'NS', 'NT', 'NU', 'ON', 'PE', 'QC', 'SK', 'YT'])
  .meta({ id: 'Province' });

const timeZoneSchema = z.enum(CANADIAN_TIME_ZONES).meta({ id: 'TimeZone' });

const editableFieldsSchema = z.object({
  name: nameSchema,
  province: provinceSchema,
  timeZone: timeZoneSchema,
  weekStartDay: z.int().min(0).max(6).describe('0 is Sunday'),
  maxWeeklyHours: z.int().min(1).max(168),
  onCallCountsTowardLimit: z.boolean(),
  replacementApprovalRequired: z.boolean(),
  firefightersCanInspect: z.boolean(),
});

export const departmentSchema = editableFieldsSchema
  .extend({
    id: idSchema,
    timeZone: z.string(),
    createdAt: instantSchema,
    offsetTransitions: z.array(z.object({ start: instantSchema, offsetMinutes: z.int() })),
  })
  .meta({ id: 'Department' });

export const newDepartmentSchema = z
  .object({
    name: nameSchema,
    province: provinceSchema,
    stationName: nameSchema,
    displayName: nameSchema.describe("The administrator's name"),
    timeZone: timeZoneSchema.optional(),
    language: languageSchema.default('fr'),
  })
  .meta({ id: 'NewDepartment' });

export const departmentChangesSchema = editableFieldsSchema
  .partial()
  .meta({ id: 'DepartmentChanges' });

export const accountSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    canCreateDepartment: z.boolean(),
    memberships: z.array(
      z.object({ member: memberSchema, department: departmentSchema }).meta({ id: 'Membership' }),
    ),
  })
  .meta({ id: 'Account' });

export type DepartmentProfile = z.infer<typeof departmentSchema>;
export type NewDepartment = z.infer<typeof newDepartmentSchema>;
export type DepartmentChanges = z.infer<typeof departmentChangesSchema>;
export type Account = z.infer<typeof accountSchema>;
