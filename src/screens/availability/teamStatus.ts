import type { AvailabilityGridRow } from '../../services/availability';
import { getCoverage } from '../../utils/availabilityRanges';
import { rangesOverlap, toLocalRange, type LocalRange } from '../../utils/localRange';
import type { CellStatus } from './weekCells';

export function getTeamCellStatus(row: AvailabilityGridRow, range: LocalRange): CellStatus {
  const overlapsRange = (other: LocalRange): boolean => rangesOverlap(toLocalRange(other), range);
  if (row.assigned.some(overlapsRange)) return 'assigned';
  if (row.leaves.some(overlapsRange)) return 'on_leave';

  const ranges = [
    ...row.available.map(other => ({ ...toLocalRange(other), available: true })),
    ...row.unavailable.map(other => ({ ...toLocalRange(other), available: false })),
  ];
  return getCoverage(range, ranges, row.member.employment);
}
