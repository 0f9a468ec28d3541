import type { AvailabilityGridRow } from '../../services/availability';
import type { ShiftSummary } from '../../services/shifts';
import {
  getCoverage,
  rangesOverlap,
  toLocalRange,
  type LocalRange,
} from '../../utils/availabilityRanges';
import type { CellStatus } from './weekCells';

export interface TeamRow {
  member: AvailabilityGridRow['member'];
  getStatus(range: LocalRange): CellStatus;
}

export function buildTeamRow(
  { member, available, unavailable }: AvailabilityGridRow,
  shifts: ShiftSummary[],
): TeamRow {
  const isFullTime = member.employment === 'full_time';
  const shiftRanges = shifts
    .filter(
      ({ status, crew }) =>
        status !== 'cancelled' && crew.some(({ memberId }) => memberId === member.id),
    )
    .map(toLocalRange);
  // A full-time member is available whenever they are neither on duty nor unavailable.
  const ranges = [
    ...(isFullTime ? [] : available).map(range => ({ ...toLocalRange(range), available: true })),
    ...unavailable.map(range => ({ ...toLocalRange(range), available: false })),
  ];

  return {
    member,
    getStatus: range => {
      if (shiftRanges.some(shiftRange => rangesOverlap(shiftRange, range))) return 'assigned';
      const coverage = getCoverage(range, ranges);
      return isFullTime && coverage === 'unset' ? 'available' : coverage;
    },
  };
}
