import type { ReactNode } from 'react';
import { getWeekShiftDates } from '../../../hooks/availability';
import { useShifts } from '../../../hooks/shifts';
import { useDepartmentNow } from '../../../hooks/useDepartmentTime';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/hooks';
import { showErrorToast } from '../../../services/toast';
import type { AvailabilityEntry } from '../../../utils/availabilityRanges';
import type { Block } from '../blocks';
import { useAvailabilityEditor } from '../useAvailabilityEditor';
import { useSelectedWeek } from '../useSelectedWeek';
import {
  buildCellChanges,
  findBlockingEntry,
  findShiftCovering,
  getNextValue,
  type Cell,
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
  const { saveChanges } = useAvailabilityEditor();

  function editCell(cell: Cell): void {
    const blockingEntry = findBlockingEntry(cell);
    if (blockingEntry) onEditEntry(blockingEntry);
    else saveChanges(buildCellChanges([cell], getNextValue)).catch(showErrorToast);
  }

  function renderCell(cell: Cell): ReactNode {
    const shift = findShiftCovering(cell.range, shifts);
    return (
      <CellButton
        key={cell.block.key}
        cell={cell}
        status={shift ? 'assigned' : cell.coverage}
        showsLabel={!isCompact || blocks.length <= 2}
        disabled={cell.range.end <= now}
        onPress={() =>
          shift ? navigation.navigate('Shift', { shiftId: shift.id }) : editCell(cell)
        }
      />
    );
  }

  return <WeekGrid blocks={blocks} cells={cells} renderCell={renderCell} />;
}
