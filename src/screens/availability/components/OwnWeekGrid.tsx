import type { ReactNode } from 'react';
import { getWeekShiftDates } from '../../../hooks/availability';
import { useOwnLeaves } from '../../../hooks/leaves';
import { useShifts } from '../../../hooks/shifts';
import { useDepartmentNow } from '../../../hooks/useDepartmentTime';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/hooks';
import { showErrorToast } from '../../../services/toast';
import type { AvailabilityEntry } from '../../../utils/availabilityRanges';
import { hasEnded } from '../../../utils/localRange';
import type { Block } from '../blocks';
import { useAvailabilityEditor } from '../useAvailabilityEditor';
import { useSelectedWeek } from '../useSelectedWeek';
import {
  buildCellChanges,
  findBlockingEntry,
  findLeaveOverlapping,
  findShiftCovering,
  getNextValue,
  type Cell,
  type CellStatus,
} from '../weekCells';
import { CellButton } from './CellButton';
import { WeekGrid } from './WeekGrid';

interface OwnWeekGridProps {
  blocks: Block[];
  cells: Cell[];
  onEditEntry(entry: AvailabilityEntry): void;
}

export function OwnWeekGrid({ blocks, cells, onEditEntry }: OwnWeekGridProps): ReactNode {
  const navigation = useAppNavigation();
  const { member } = useMembership();
  const isCompact = useLayoutSize() === 'compact';
  const now = useDepartmentNow();
  const { weekStart } = useSelectedWeek();
  const { data: shifts = [] } = useShifts({ ...getWeekShiftDates(weekStart), memberId: member.id });
  const { data: leaves = [] } = useOwnLeaves();
  const { saveChanges } = useAvailabilityEditor();

  function editCell(cell: Cell): void {
    const blockingEntry = findBlockingEntry(cell);
    if (blockingEntry) onEditEntry(blockingEntry);
    else saveChanges(buildCellChanges([cell], getNextValue)).catch(showErrorToast);
  }

  function getStatusAndAction(cell: Cell): { status: CellStatus; onPress(): void } {
    const shiftId = findShiftCovering(cell.range, shifts)?.id;
    const leaveId = findLeaveOverlapping(cell.range, leaves)?.id;
    if (shiftId) {
      return { status: 'assigned', onPress: () => navigation.navigate('Shift', { shiftId }) };
    }
    if (leaveId) {
      return { status: 'on_leave', onPress: () => navigation.navigate('Leave', { leaveId }) };
    }
    return { status: cell.coverage, onPress: () => editCell(cell) };
  }

  function renderCell(cell: Cell): ReactNode {
    return (
      <CellButton
        key={cell.block.key}
        cell={cell}
        showsLabel={!isCompact || blocks.length <= 2}
        disabled={hasEnded(cell.range, now)}
        {...getStatusAndAction(cell)}
      />
    );
  }

  return <WeekGrid blocks={blocks} cells={cells} renderCell={renderCell} />;
}
