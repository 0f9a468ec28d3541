import type { MemberContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { groupBy } from '../../tables/aggregates.ts';
import { convertMinutesToHours } from '../../time/duration.ts';
import { resolveDateRange, resolveInstant } from '../../time/zonedTime.ts';
import type { EligibilitySnapshot, MemberSnapshot } from '../eligibility/snapshot.ts';
import { lockMembers } from '../members/service.ts';
import { handleSlotAssigned } from '../replacements/lifecycleService.ts';
import { ROSTER_CHANGED } from './alertKinds.ts';
import {
  alertRoster,
  filterPublished,
  listPeriodShifts,
  loadStationSnapshot,
  lockPeriodShifts,
} from './periodService.ts';
import { addPlannedAssignment, findRosterReason, sumScheduledMinutes } from './rosterRules.ts';
import { insertRun } from './runQueries.ts';
import {
  MAX_VACANCY_COUNT,
  type PlanningRun,
  type RosterInput,
  type RosterPreview,
  type StationPeriod,
} from './schemas.ts';
import { solveRoster } from './solver.ts';
import { fillVacancies, listVacancies, type Vacancy } from './vacancyService.ts';

function explainVacancy(
  snapshot: EligibilitySnapshot,
  vacancy: Vacancy,
): RosterPreview['vacancies'][number] {
  const memberReasons = snapshot.members
    .flatMap(member => findRosterReason(snapshot, member, vacancy) ?? [])
    .filter(reason => reason !== 'missing_skill');
  const reasons = [...groupBy(memberReasons, reason => reason)]
    .map(([reason, { length }]) => ({ reason, memberCount: length }))
    .sort((first, second) => second.memberCount - first.memberCount);
  return { ...vacancy, reasons };
}

/** Proposes members for the period's vacancies, and saves nothing. */
export async function previewRoster(
  context: MemberContext,
  stationPeriod: StationPeriod,
): Promise<RosterPreview> {
  const shifts = await listPeriodShifts(context, stationPeriod);
  const vacancies = await listVacancies(context, shifts);
  if (vacancies.length > MAX_VACANCY_COUNT) {
    const detail = `The period has ${vacancies.length} vacancies; the limit is ${MAX_VACANCY_COUNT}`;
    throw new ApiError(400, 'too_many_slots', detail);
  }

  const period = resolveDateRange(
    stationPeriod.from,
    stationPeriod.to,
    context.department.timeZone,
  );
  const snapshot = await loadStationSnapshot(context, stationPeriod, shifts);
  const roster = solveRoster({
    openings: vacancies,
    members: snapshot.members,
    period,
    isAllowed: (member, vacancy) => !findRosterReason(snapshot, member, vacancy),
  });
  return {
    assignments: vacancies.flatMap(vacancy => {
      const member = roster.get(vacancy);
      return member ? { memberId: member.id, ...vacancy } : [];
    }),
    members: snapshot.members.map(member => ({
      memberId: member.id,
      displayName: member.displayName,
      stationHours: convertMinutesToHours(sumScheduledMinutes(member, 'shift', period)),
      onCallHours: convertMinutesToHours(sumScheduledMinutes(member, 'on_call', period)),
    })),
    vacancies: vacancies
      .filter(vacancy => !roster.has(vacancy))
      .map(vacancy => explainVacancy(snapshot, vacancy)),
  };
}

function recheckRoster(
  snapshot: EligibilitySnapshot,
  vacancies: Vacancy[],
  assignments: RosterInput['assignments'],
): Map<Vacancy, MemberSnapshot> {
  const isSameInstant = (instant: Date, dateTime: string): boolean =>
    instant.getTime() === resolveInstant(dateTime, snapshot.department.timeZone).getTime();
  const vacanciesBySlot = groupBy(vacancies, vacancy => vacancy.slotId);
  const roster = new Map<Vacancy, MemberSnapshot>();

  for (const { slotId, memberId, start, end } of assignments) {
    const member = snapshot.members.find(({ id }) => id === memberId);
    const vacancy = vacanciesBySlot
      .get(slotId)
      ?.find(other => isSameInstant(other.start, start) && isSameInstant(other.end, end));
    if (!member || !vacancy || roster.has(vacancy) || findRosterReason(snapshot, member, vacancy)) {
      throw new ApiError(409, 'roster_outdated', `Member ${memberId} cannot fill slot ${slotId}`);
    }
    roster.set(vacancy, member);
    addPlannedAssignment(member, vacancy);
  }
  return roster;
}

/** Saves all of a preview's assignments, or none when one of them has become invalid. */
export async function applyRoster(
  context: MemberContext,
  { assignments, ...period }: RosterInput,
): Promise<PlanningRun> {
  const shifts = await lockPeriodShifts(context, period);
  const memberIds = assignments.map(({ memberId }) => memberId);
  await lockMembers(context, memberIds);
  const snapshot = await loadStationSnapshot(context, period, shifts);
  const roster = recheckRoster(snapshot, await listVacancies(context, shifts), assignments);

  const run = await insertRun(context.db, 'assignments', period);
  const published = filterPublished(await fillVacancies(context, run.id, roster), shifts);
  await handleSlotAssigned(context, ...published);
  await alertRoster(context, ROSTER_CHANGED, period, published);
  return run;
}
