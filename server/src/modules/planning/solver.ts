import { DAY_MS, type TimeRange } from '../../time/duration.ts';
import type { Opening } from '../eligibility/evaluation.ts';
import type { MemberSnapshot } from '../eligibility/snapshot.ts';
import {
  addPlannedAssignment,
  removePlannedAssignment,
  sumScheduledMinutes,
} from './rosterRules.ts';

/** No rule relates two assignments that are further apart than a week. */
const MAX_CONFLICT_GAP_MS = 7 * DAY_MS;

interface RosterProblem<Item extends Opening> {
  openings: Item[];
  /** In ranking order, which breaks ties. */
  members: MemberSnapshot[];
  /** The period over which hours are balanced. */
  period: TimeRange;
  isAllowed: (member: MemberSnapshot, opening: Item) => boolean;
}

function canConflict(first: TimeRange, second: TimeRange): boolean {
  return (
    first.start.getTime() - second.end.getTime() < MAX_CONFLICT_GAP_MS &&
    second.start.getTime() - first.end.getTime() < MAX_CONFLICT_GAP_MS
  );
}

/** Fewest hours of the opening's type first, so that on-call duty does not offset station duty. */
function sortByHours(
  members: MemberSnapshot[],
  { type }: Opening,
  period: TimeRange,
): MemberSnapshot[] {
  return members
    .map(member => ({ member, minutes: sumScheduledMinutes(member, type, period) }))
    .sort((first, second) => first.minutes - second.minutes)
    .map(({ member }) => member);
}

/**
 * Fills the openings that have the fewest candidates first, then searches augmenting paths for the
 * others. Each chosen opening is also added to its member's `assignments`.
 */
export function solveRoster<Item extends Opening>({
  openings,
  members,
  period,
  isAllowed,
}: RosterProblem<Item>): Map<Item, MemberSnapshot> {
  const roster = new Map<Item, MemberSnapshot>();
  const openingsByMember = new Map(members.map(member => [member, new Set<Item>()]));
  const candidatesByOpening = new Map(
    openings.map(opening => [opening, members.filter(member => isAllowed(member, opening))]),
  );
  const getCandidates = (opening: Item): MemberSnapshot[] => candidatesByOpening.get(opening) ?? [];
  const scarcestFirst = openings
    .filter(opening => getCandidates(opening).length > 0)
    .sort((first, second) => getCandidates(first).length - getCandidates(second).length);
  const unfilled = new Set(scarcestFirst);

  function assign(opening: Item, member: MemberSnapshot): void {
    roster.set(opening, member);
    unfilled.delete(opening);
    openingsByMember.get(member)?.add(opening);
    addPlannedAssignment(member, opening);
  }

  function unassign(opening: Item, member: MemberSnapshot): void {
    roster.delete(opening);
    unfilled.add(opening);
    openingsByMember.get(member)?.delete(opening);
    removePlannedAssignment(member, opening);
  }

  function fillDirectly(opening: Item): boolean {
    const candidates = sortByHours(getCandidates(opening), opening, period);
    const member = candidates.find(candidate => isAllowed(candidate, opening));
    if (member) assign(opening, member);
    return member !== undefined;
  }

  /** Giving up one opening can free a member for two others. */
  function fillFreedTime(member: MemberSnapshot, released: Item): boolean {
    const opening = [...unfilled].find(
      other =>
        canConflict(other, released) &&
        getCandidates(other).includes(member) &&
        isAllowed(member, other),
    );
    if (opening) assign(opening, member);
    return opening !== undefined;
  }

  /** Fills one more opening in total by moving a member to `opening`, or changes nothing. */
  function fillByMoving(opening: Item, visited: Set<Item>): boolean {
    visited.add(opening);
    for (const member of getCandidates(opening)) {
      for (const released of [...(openingsByMember.get(member) ?? [])]) {
        if (visited.has(released) || !canConflict(released, opening)) continue;
        unassign(released, member);
        if (isAllowed(member, opening)) {
          assign(opening, member);
          if (fillDirectly(released) || fillByMoving(released, visited)) return true;
          if (fillFreedTime(member, released)) return true;
          unassign(opening, member);
        }
        assign(released, member);
      }
    }
    return false;
  }

  for (const opening of scarcestFirst) fillDirectly(opening);

  let previousSize;
  do {
    previousSize = roster.size;
    const visited = new Set<Item>();
    for (const opening of scarcestFirst) {
      if (unfilled.has(opening) && !fillDirectly(opening)) fillByMoving(opening, visited);
    }
  } while (roster.size > previousSize);
  return roster;
}
