import type { MemberContext } from '../../context.ts';
import { SUMMARY_ROW_COUNT } from '../../db/pagination.ts';
import { groupBy } from '../../tables/aggregates.ts';
import { addDays } from '../../time/calendarDate.ts';
import { getToday } from '../../time/today.ts';
import { resolveDateRange, resolveInstant } from '../../time/zonedTime.ts';
import { canManageStation } from '../auth/permissions.ts';
import { listManagedStationIds } from '../stations/service.ts';
import {
  selectMemberIssues,
  selectSkillIssues,
  selectVehicleIssues,
  type ReadinessScope,
} from './queries.ts';
import type { ReadinessIssue, ReadinessSummary, StationReadiness } from './schemas.ts';

const DAY_COUNT = 14;

function buildScope(context: MemberContext, stationIds: string[]): ReadinessScope {
  const { actor, now, department } = context;
  const firstDate = getToday(context);
  const lastDate = addDays(firstDate, DAY_COUNT - 1);
  const { end } = resolveDateRange(firstDate, lastDate, department.timeZone);
  const dayStarts = Array.from({ length: DAY_COUNT }, (_, index) =>
    resolveInstant(`${addDays(firstDate, index)}T00:00`, department.timeZone),
  );
  const coversDepartment = actor.role === 'admin' && stationIds.length > 1;
  const period = { start: now, end };
  return { actor, stationIds, coversDepartment, period, firstDate, lastDate, dayStarts };
}

/** Vehicles first, then the other issues in order of their first shift. */
async function listIssues(context: MemberContext, stationIds: string[]): Promise<ReadinessIssue[]> {
  const scope = buildScope(context, stationIds);
  const [memberIssues, skillIssues, vehicleIssues] = await Promise.all([
    context.readInParallel(db => selectMemberIssues(db, scope)),
    context.readInParallel(db => selectSkillIssues(db, scope)),
    selectVehicleIssues(context.db, scope),
  ]);
  const crewIssues = [...skillIssues, ...memberIssues];
  crewIssues.sort((first, second) => first.start.getTime() - second.start.getTime());
  return [...vehicleIssues, ...crewIssues];
}

export async function listStationReadiness(context: MemberContext): Promise<StationReadiness[]> {
  const stationIds = await listManagedStationIds(context);
  const issuesByStation = groupBy(await listIssues(context, stationIds), issue => issue.stationId);
  return stationIds.map(id => ({ id, issues: issuesByStation.get(id) ?? [] }));
}

/** Covers all of the actor's stations, unless `stationId` is one of them. */
export async function summarizeReadiness(
  context: MemberContext,
  { stationId }: { stationId?: string },
): Promise<ReadinessSummary> {
  const stationIds =
    stationId && canManageStation(context.actor, stationId)
      ? [stationId]
      : await listManagedStationIds(context);
  const issues = await listIssues(context, stationIds);
  return { totalCount: issues.length, items: issues.slice(0, SUMMARY_ROW_COUNT) };
}
