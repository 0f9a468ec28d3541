import { groupBy } from '../../tables/aggregates.ts';
import type { TimeRange } from '../../time/duration.ts';
import { evaluateMember } from '../eligibility/evaluation.ts';
import type { ExclusionReason } from '../eligibility/schemas.ts';
import type { EligibilitySnapshot, MemberSnapshot } from '../eligibility/snapshot.ts';
import type { Team } from '../teams/schemas.ts';
import { addPlannedAssignment, removePlannedAssignment } from './rosterRules.ts';
import type { TeamWarning } from './schemas.ts';
import { solveRoster } from './solver.ts';
import type { Vacancy } from './vacancyService.ts';

/** The first pass gives members the slots whose skill they hold; the second places the others. */
const TOLERATED_REASONS_BY_PASS: ExclusionReason[][] = [
  ['unavailable', 'weekly_limit'],
  ['unavailable', 'weekly_limit', 'missing_skill', 'expired_certification'],
];

/** Places each team's members on its shifts. `vacancies` must be in start order. */
export function staffTeams(
  snapshot: EligibilitySnapshot,
  teams: Team[],
  vacancies: Vacancy[],
  period: TimeRange,
): Map<Vacancy, MemberSnapshot> {
  const roster = new Map<Vacancy, MemberSnapshot>();
  for (const team of teams) {
    const members = snapshot.members.filter(({ id }) => team.memberIds.includes(id));
    const teamVacancies = vacancies.filter(({ teamId }) => teamId === team.id);
    for (const shiftVacancies of groupBy(teamVacancies, ({ shiftId }) => shiftId).values()) {
      for (const tolerated of TOLERATED_REASONS_BY_PASS) {
        const crew = solveRoster({
          openings: shiftVacancies.filter(vacancy => !roster.has(vacancy)),
          members,
          period,
          isAllowed: (member, vacancy) =>
            evaluateMember(snapshot, member, vacancy).reasons.every(reason =>
              tolerated.includes(reason),
            ),
        });
        for (const [vacancy, member] of crew) roster.set(vacancy, member);
      }
    }
  }
  return roster;
}

/** The eligibility rules that `roster` breaks, per member. */
export function listTeamWarnings(
  snapshot: EligibilitySnapshot,
  roster: Map<Vacancy, MemberSnapshot>,
): TeamWarning[] {
  const reasonsByMember = new Map<MemberSnapshot, ExclusionReason[]>();
  for (const [vacancy, member] of roster) {
    removePlannedAssignment(member, vacancy);
    const { reasons } = evaluateMember(snapshot, member, vacancy);
    addPlannedAssignment(member, vacancy);
    if (reasons.length === 0) continue;
    reasonsByMember.set(member, [...(reasonsByMember.get(member) ?? []), ...reasons]);
  }
  return [...reasonsByMember].map(([{ id, displayName }, reasons]) => ({
    memberId: id,
    displayName,
    reasons: [...new Set(reasons)],
  }));
}
