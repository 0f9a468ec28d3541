import type { DepartmentContext, MemberContext } from '../../context.ts';
import { ApiError, requireFound } from '../../http/errors.ts';
import { assertCanManageStation } from '../auth/permissions.ts';
import {
  insertTeam,
  isTeamInRotation,
  replaceTeamMembers,
  selectTeams,
  updateTeamRow,
} from './queries.ts';
import type { NewTeam, Team, TeamChanges } from './schemas.ts';

export function listTeams({ db }: DepartmentContext): Promise<Team[]> {
  return selectTeams(db, {});
}

async function getManagedTeam({ db, actor }: MemberContext, id: string): Promise<Team> {
  const team = requireFound((await selectTeams(db, { id }))[0], 'team', id);
  assertCanManageStation(actor, team.stationId);
  return team;
}

export async function createTeam(
  context: MemberContext,
  { memberIds, ...fields }: NewTeam,
): Promise<Team> {
  assertCanManageStation(context.actor, fields.stationId);
  const { id } = await insertTeam(context.db, fields);
  await replaceTeamMembers(context.db, id, memberIds);
  return getManagedTeam(context, id);
}

/** The crews of shifts already generated do not change. */
export async function updateTeam(
  context: MemberContext,
  id: string,
  { name, memberIds }: TeamChanges,
): Promise<Team> {
  const team = await getManagedTeam(context, id);
  await updateTeamRow(context.db, id, { name: name ?? team.name });
  if (memberIds) await replaceTeamMembers(context.db, id, memberIds);
  return getManagedTeam(context, id);
}

export async function deleteTeam(context: MemberContext, id: string): Promise<void> {
  await getManagedTeam(context, id);
  if (await isTeamInRotation(context.db, id)) {
    throw new ApiError(409, 'team_in_use', `Team ${id} belongs to a rotation`);
  }
  await updateTeamRow(context.db, id, { archived: true });
}
