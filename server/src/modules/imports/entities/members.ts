import { randomUUID } from 'node:crypto';
import { newMemberSchema, type NewMember } from '../../members/schemas.ts';
import { CellError } from '../cellError.ts';
import { buildLooseKey } from '../values/text.ts';
import type { EntityDefinition } from './definition.ts';
import { MEMBER_FIELDS } from './memberFields.ts';

const IDENTIFIERS = ['email', 'employeeNumber'] as const;

/** The two share a name or an identifier. Namesakes are distinct when an identifier differs. */
function isSameRecord(member: NewMember, other: NewMember): boolean {
  const comparable = IDENTIFIERS.filter(key => member[key] && other[key]);
  const sharedIdentifier = comparable.find(key => member[key] === other[key]);
  if (!sharedIdentifier) return comparable.length === 0;
  if (buildLooseKey(member.displayName) === buildLooseKey(other.displayName)) return true;
  throw new CellError(sharedIdentifier, 'identifier_taken', other.displayName);
}

export const memberDefinition: EntityDefinition<NewMember> = {
  fields: MEMBER_FIELDS,
  schema: newMemberSchema,
  listIdentityKeys: member => [
    ...IDENTIFIERS.filter(key => member[key]).map(key => `${key}:${member[key]}`),
    buildLooseKey(member.displayName),
  ],
  isSameRecord,
  buildRows: ({ rank, stationIds, skills, ...fields }, { ranks }) => {
    const memberId = randomUUID();
    return {
      members: [{ ...fields, id: memberId, rankId: ranks.find(({ name }) => name === rank)?.id }],
      memberStations: stationIds.map(stationId => ({ memberId, stationId })),
      memberSkills: skills.map(skill => ({ memberId, skill })),
    };
  },
};
