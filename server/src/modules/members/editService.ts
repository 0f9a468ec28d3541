import type { DepartmentContext, MemberContext } from '../../context.ts';
import { ApiError, assertCurrentVersion } from '../../http/errors.ts';
import { publishLiveEvent } from '../live/events.ts';
import { getRankByName } from '../ranks/service.ts';
import { enqueueRematch } from '../replacements/jobTypes.ts';
import { inviteMember } from './invitationService.ts';
import {
  insertMember,
  replaceMemberSkills,
  replaceMemberStations,
  updateMemberRow,
} from './queries.ts';
import type { Member, MemberChanges, NewMember, OwnProfileChanges } from './schemas.ts';
import { findMembers, getMember, lockMembers } from './service.ts';

async function resolveRankId(
  context: DepartmentContext,
  name: string | null | undefined,
): Promise<string | null | undefined> {
  return typeof name === 'string' ? (await getRankByName(context, name)).id : name;
}

/** Locks the administrators too, so that two of them cannot remove each other concurrently. */
async function lockMemberForEdit(context: DepartmentContext, id: string): Promise<Member> {
  const administrators = await findMembers(context, { roles: ['admin'], active: true });
  await lockMembers(context, [id, ...administrators.map(member => member.id)]);
  const member = await getMember(context, id);
  if (member.anonymized) throw new ApiError(409, 'member_anonymized', `Member ${id} is anonymized`);
  return member;
}

/** An administrator who has never signed in does not count: their address may be wrong. */
async function assertAdministratorRemains(context: DepartmentContext): Promise<void> {
  const administrators = await findMembers(context, { roles: ['admin'], active: true });
  if (administrators.every(member => member.authSubject === null)) {
    throw new ApiError(409, 'last_administrator', 'The department needs an active administrator');
  }
}

/** Stores a member without sending an invitation. */
export async function createMember(
  context: DepartmentContext,
  { rank, stationIds, skills, ...fields }: NewMember & { id?: string; accountId?: string },
): Promise<Member> {
  const { id } = await insertMember(context.db, {
    ...fields,
    rankId: await resolveRankId(context, rank),
  });
  await replaceMemberStations(context.db, id, stationIds);
  await replaceMemberSkills(context.db, id, skills);
  return getMember(context, id);
}

export async function createAndInviteMember(
  context: MemberContext,
  input: NewMember,
): Promise<Member> {
  const member = await createMember(context, input);
  await enqueueRematch(context);
  return member.email ? inviteMember(context, member.id) : member;
}

export async function updateMember(
  context: MemberContext,
  id: string,
  { rank, stationIds, skills, version, ...fields }: MemberChanges,
): Promise<Member> {
  const member = await lockMemberForEdit(context, id);
  assertCurrentVersion(member.version, version);

  await updateMemberRow(context.db, id, { ...fields, rankId: await resolveRankId(context, rank) });
  if (stationIds) await replaceMemberStations(context.db, id, stationIds);
  if (skills) await replaceMemberSkills(context.db, id, skills);

  const hasNewEmail = fields.email !== undefined && fields.email !== member.email;
  if (hasNewEmail) {
    await unlinkAccount(context, id);
    if (fields.email && member.active) await inviteMember(context, id);
  }
  await assertAdministratorRemains(context);
  await enqueueRematch(context);
  return getMember(context, id);
}

export async function updateOwnProfile(
  context: MemberContext,
  changes: OwnProfileChanges,
): Promise<Member> {
  await updateMemberRow(context.db, context.actor.id, changes);
  return getMember(context, context.actor.id);
}

/** Ends the linked account's access, and cancels a pending invitation. */
export async function unlinkAccount(context: DepartmentContext, id: string): Promise<void> {
  await updateMemberRow(context.db, id, { accountId: null, invitedAt: null });
  await publishLiveEvent(context.db, id, { type: 'revoked' });
}

export async function setMemberActive(
  context: DepartmentContext,
  id: string,
  active: boolean,
): Promise<Member> {
  await lockMemberForEdit(context, id);
  await updateMemberRow(context.db, id, { active });
  await assertAdministratorRemains(context);
  await enqueueRematch(context);
  if (!active) await publishLiveEvent(context.db, id, { type: 'revoked' });
  return getMember(context, id);
}

export async function setMemberPhoto(
  context: DepartmentContext,
  id: string,
  photoKey: string | null,
): Promise<Member> {
  await updateMemberRow(context.db, id, { photoKey });
  return getMember(context, id);
}
