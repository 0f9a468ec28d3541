import { z } from 'zod';
import { pageQuerySchema } from '../../db/pagination.ts';
import { sortOrderSchema } from '../../db/sorting.ts';
import {
  booleanQuerySchema,
  calendarDateSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  instantSchema,
  languageSchema,
  nameSchema,
  searchSchema,
  versionSchema,
} from '../../http/schemas.ts';
import { ALL_ROLES } from '../auth/permissions.ts';
import { skillCodeSchema } from '../skills/schemas.ts';

const roleSchema = z.enum(ALL_ROLES).meta({ id: 'Role' });
const employmentSchema = z.enum(['full_time', 'part_time']).meta({ id: 'Employment' });

export const memberSchema = z
  .object({
    id: idSchema,
    departmentId: idSchema,
    authSubject: idSchema.nullable().describe('The account id, once the member has signed in'),
    displayName: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    employeeNumber: z.string().nullable(),
    role: roleSchema,
    rank: z.string().nullable(),
    employment: employmentSchema,
    stationIds: z.array(idSchema),
    skills: z.array(z.string()),
    hireDate: calendarDateSchema.nullable(),
    rankDate: calendarDateSchema.nullable(),
    language: languageSchema,
    photoKey: idSchema.nullable(),
    active: z.boolean(),
    anonymized: z.boolean(),
    invitedAt: instantSchema.nullable().describe('Set while an invitation is pending'),
    version: versionSchema,
  })
  .meta({ id: 'Member' });

export const newMemberSchema = z
  .object({
    displayName: nameSchema,
    email: emailSchema.nullish(),
    phone: createTextSchema(40).min(1).nullish(),
    employeeNumber: createTextSchema(40).min(1).nullish(),
    role: roleSchema,
    rank: nameSchema.nullish().describe("The name of one of the department's ranks"),
    employment: employmentSchema,
    stationIds: z.array(idSchema).max(200),
    skills: z.array(skillCodeSchema).max(200),
    hireDate: calendarDateSchema.nullish(),
    rankDate: calendarDateSchema.nullish(),
    language: languageSchema.optional(),
  })
  .meta({ id: 'NewMember' });

export const memberChangesSchema = newMemberSchema
  .extend({ version: versionSchema })
  .partial()
  .meta({ id: 'MemberChanges' });

export const ownProfileChangesSchema = newMemberSchema
  .pick({ phone: true, language: true })
  .meta({ id: 'OwnProfileChanges' });

export const memberIdsSchema = z.array(idSchema).max(1000);

export const invitationsSchema = z.object({ memberIds: memberIdsSchema.min(1) });

export const memberListQuerySchema = pageQuerySchema.extend({
  sort: z
    .enum(['displayName', 'rank', 'role', 'station', 'employment'])
    .meta({ id: 'MemberSortKey' })
    .optional(),
  order: sortOrderSchema.optional(),
  search: searchSchema.optional(),
  stationId: idSchema.optional(),
  rank: nameSchema.optional(),
  skill: skillCodeSchema.optional(),
  employment: employmentSchema.optional(),
  active: booleanQuerySchema.optional(),
  isInvitable: booleanQuerySchema
    .optional()
    .describe('Has an email, but no account or pending invitation'),
});

export type Member = z.infer<typeof memberSchema>;
export type NewMember = z.infer<typeof newMemberSchema>;
export type MemberChanges = z.infer<typeof memberChangesSchema>;
export type OwnProfileChanges = z.infer<typeof ownProfileChangesSchema>;
export type MemberListQuery = z.infer<typeof memberListQuerySchema>;
export type MemberFilter = Omit<MemberListQuery, 'cursor' | 'limit'> & {
  ids?: string[];
  roles?: Member['role'][];
  accountId?: string;
};
