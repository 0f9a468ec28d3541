import type { DepartmentContext } from '../../context.ts';
import type { Page } from '../../db/pagination.ts';
import { requireFound } from '../../http/errors.ts';
import { lockMemberRows, selectManagers, selectMemberPage, selectMembers } from './queries.ts';
import type { Member, MemberFilter, MemberListQuery } from './schemas.ts';

export function listMembers(
  { db }: DepartmentContext,
  query: MemberListQuery,
): Promise<Page<Member>> {
  return selectMemberPage(db, query);
}

/** Every member that matches `filter`, ordered by name. */
export function findMembers({ db }: DepartmentContext, filter: MemberFilter): Promise<Member[]> {
  return selectMembers(db, filter);
}

export async function getMember({ db }: DepartmentContext, id: string): Promise<Member> {
  const [member] = await selectMembers(db, { ids: [id] });
  return requireFound(member, 'member', id);
}

/** Throws 404 if any of `ids` is unknown. */
export async function getMembers({ db }: DepartmentContext, ids: string[]): Promise<Member[]> {
  const membersById = new Map(
    (await selectMembers(db, { ids })).map(member => [member.id, member]),
  );
  return [...new Set(ids)].map(id => requireFound(membersById.get(id), 'member', id));
}

/** Serializes concurrent changes to these members. Lock order: shift, request, member. */
export function lockMembers({ db }: DepartmentContext, ids: string[]): Promise<void> {
  return lockMemberRows(db, ids);
}

/** The administrators, and the officers of any of `stationIds`. */
export async function listManagerIds(
  { db }: DepartmentContext,
  stationIds: string[],
): Promise<string[]> {
  return (await selectManagers(db, stationIds)).map(({ id }) => id);
}
