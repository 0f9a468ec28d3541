import { z } from 'zod';
import { EMPLOYMENTS, ROLES } from '../../constants/members';
import { getLanguage } from '../../i18n';
import type { Member } from '../../services/members';
import { allowEmptyField, dateField, emailField, nameField } from '../../utils/validation';

export const memberFormSchema = z.object({
  displayName: nameField,
  email: allowEmptyField(emailField),
  phone: allowEmptyField(z.string().max(40)),
  language: z.enum(['fr', 'en']),
  role: z.enum(ROLES),
  rank: allowEmptyField(nameField),
  employment: z.enum(EMPLOYMENTS),
  stationIds: z.array(z.string()).min(1),
  skills: z.array(z.string()),
  employeeNumber: allowEmptyField(z.string().max(40)),
  hireDate: allowEmptyField(dateField),
  rankDate: allowEmptyField(dateField),
});

export type MemberFormValues = z.input<typeof memberFormSchema>;

export function toMemberFormValues(member: Partial<Member>): MemberFormValues {
  return {
    displayName: member.displayName ?? '',
    email: member.email ?? '',
    phone: member.phone ?? '',
    language: member.language ?? getLanguage(),
    role: member.role ?? 'firefighter',
    rank: member.rank ?? '',
    employment: member.employment ?? 'part_time',
    stationIds: member.stationIds ?? [],
    skills: member.skills ?? [],
    employeeNumber: member.employeeNumber ?? '',
    hireDate: member.hireDate ?? '',
    rankDate: member.rankDate ?? '',
  };
}
