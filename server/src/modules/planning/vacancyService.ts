import type { DepartmentContext } from '../../context.ts';
import { groupBy } from '../../tables/aggregates.ts';
import { mergeRanges, rangesOverlap } from '../../time/timeRanges.ts';
import type { SlotPart } from '../assignments/blockService.ts';
import type { AssignmentRecord } from '../assignments/service.ts';
import type { Opening } from '../eligibility/evaluation.ts';
import { listVacantRanges } from '../eligibility/service.ts';
import type { ShiftRecord } from '../shifts/service.ts';
import { insertAssignments, selectCrews, selectSlots } from './queries.ts';

/** A continuous vacant range. In an on-call block it has one part per segment. */
export interface Vacancy extends Opening, SlotPart {
  teamId: string | null;
  parts: SlotPart[];
}

/** The vacancies of `shifts` that have not started, in start order. */
export async function listVacancies(
  { db, now }: DepartmentContext,
  shifts: ShiftRecord[],
): Promise<Vacancy[]> {
  const shiftIds = shifts.map(({ id }) => id);
  const slotsByShift = groupBy(await selectSlots(db, shiftIds), slot => slot.shiftId);
  const crewBySlot = groupBy(await selectCrews(db, shiftIds), assignment => assignment.slotId);

  const vacantParts = shifts
    .flatMap(shift => {
      const { id: shiftId, blockId, stationId, teamId, type } = shift;
      return (slotsByShift.get(shiftId) ?? []).flatMap(({ id: slotId, skill, position }) => {
        const linkKey = `${blockId ?? shiftId}:${position}`;
        const fields = { shiftId, slotId, stationId, teamId, type, skill, linkKey };
        const ranges = listVacantRanges(shift, slotId, crewBySlot.get(slotId) ?? []);
        return ranges.map(range => ({ ...fields, ...range }));
      });
    })
    .filter(({ start }) => start > now);

  const vacancies: Vacancy[] = [];
  for (const linkedParts of groupBy(vacantParts, part => part.linkKey).values()) {
    for (const range of mergeRanges(linkedParts)) {
      const parts = linkedParts.filter(part => rangesOverlap(part, range));
      const firstPart = parts.reduce((first, part) => (part.start < first.start ? part : first));
      vacancies.push({ ...firstPart, ...range, parts });
    }
  }
  return vacancies.sort((first, second) => first.start.getTime() - second.start.getTime());
}

export function fillVacancies(
  { db }: DepartmentContext,
  planningRunId: string,
  roster: Map<Vacancy, { id: string }>,
): Promise<AssignmentRecord[]> {
  const rows = [...roster].flatMap(([{ parts }, { id: memberId }]) =>
    parts.map(({ shiftId, slotId, start, end }) => ({
      shiftId,
      slotId,
      start,
      end,
      memberId,
      planningRunId,
    })),
  );
  return insertAssignments(db, rows);
}
