import { z } from 'zod';
import type { DepartmentContext, Dependencies, MemberContext, Session } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { defineJobType, enqueueJob } from '../../jobs/job.ts';
import { composeInvitationMail } from './messages.ts';
import { linkInvitedMembers, selectMembers, updateMemberRow } from './queries.ts';
import type { Member } from './schemas.ts';
import { getMember, getMembers } from './service.ts';

/** Lets the largest departments invite a whole import in one request. */
const DEPARTMENT_LIMIT: RateLimit = {
  name: 'invitation_department',
  maxRequestCount: 5000,
  windowSeconds: 86_400,
};
const RECIPIENT_LIMIT: RateLimit = {
  name: 'invitation_recipient',
  maxRequestCount: 5,
  windowSeconds: 86_400,
};

const invitationJobSchema = z.object({ memberId: z.uuid(), inviterName: z.string() });

export const SEND_INVITATION_JOB = defineJobType('send_invitation', invitationJobSchema);

async function queueInvitation(context: MemberContext, { id, email }: Member): Promise<void> {
  const { db, department } = context;
  await consumeRateLimit(db, DEPARTMENT_LIMIT, department.id);
  await consumeRateLimit(db, RECIPIENT_LIMIT, `${department.id}:${email}`);
  await updateMemberRow(db, id, { invitedAt: context.now });
  await enqueueJob(
    context,
    SEND_INVITATION_JOB,
    { memberId: id, inviterName: context.actor.displayName },
    { key: id },
  );
}

export async function inviteMember(context: MemberContext, id: string): Promise<Member> {
  const member = await getMember(context, id);
  if (!member.email || !member.active || member.authSubject) {
    throw new ApiError(
      409,
      'member_not_invitable',
      `Member ${id} has no email, is inactive or already has an account`,
    );
  }
  await queueInvitation(context, member);
  return getMember(context, id);
}

/** Skips the members who cannot be invited or already are, so that a retry sends nothing twice. */
export async function inviteMembers(context: MemberContext, ids: string[]): Promise<void> {
  // Throws 404 for an unknown id, which the filter below would skip.
  await getMembers(context, ids);
  for (const member of await selectMembers(context.db, { ids, active: true, isInvitable: true })) {
    await queueInvitation(context, member);
  }
}

export async function revokeInvitation(context: DepartmentContext, id: string): Promise<Member> {
  await updateMemberRow(context.db, id, { invitedAt: null });
  return getMember(context, id);
}

export async function sendInvitation(
  context: DepartmentContext,
  { memberId, inviterName }: z.infer<typeof invitationJobSchema>,
): Promise<void> {
  const { email, invitedAt, language } = await getMember(context, memberId);
  if (!email || !invitedAt) return;
  const { mailer, publicUrl } = context.services;
  const departmentName = context.department.name;
  await mailer.send({
    to: email,
    ...composeInvitationMail(language, { inviterName, departmentName, publicUrl }),
  });
}

/** Accepts the invitations sent to the account's address, then lists its active members. */
export async function claimMemberships(
  { database, clock }: Dependencies,
  { email, accountId }: Omit<Session, 'id'>,
): Promise<Member[]> {
  await linkInvitedMembers(database.db, email, accountId, clock.getNow());
  return selectMembers(database.db, { accountId, active: true });
}
