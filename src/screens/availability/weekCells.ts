import type { AvailabilityChanges } from '../../services/availability';
import type { Leave } from '../../services/leaves';
import type { Member } from '../../services/members';
import type { ShiftSummary } from '../../services/shifts';
import { getCoverage, type AvailabilityEntry, type Coverage } from '../../utils/availabilityRanges';
import { listOccurrences, resolveEntries } from '../../utils/availabilityResolution';
import { countDaysBetween, listDates, type CalendarDate } from '../../utils/calendarDate';
import {
  buildRange,
  getDaysRange,
  isSameRange,
  rangesOverlap,
  toLocalRange,
  type LocalRange,
} from '../../utils/localRange';
import type { Block } from './blocks';

export type CellStatus = Coverage | 'assigned' | 'on_leave';

export interface Cell {
  date: CalendarDate;
  block: Block;
  range: LocalRange;
  coverage: Coverage;
  /** What `coverage` would be without `entry`. */
  inheritedCoverage: Coverage;
  /** The occurrences that overlap `range`. */
  occurrences: AvailabilityEntry[];
  /** The one-off entry with exactly this range, which a tap edits. */
  entry: AvailabilityEntry | undefined;
}

export function listWeekCells(
  weekStart: CalendarDate,
  blocks: Block[],
  entries: AvailabilityEntry[],
  employment: Member['employment'],
): Cell[] {
  return listDates(weekStart, 7).flatMap(date =>
    blocks.map(block => {
      const range = buildRange(date, block);
      const occurrences = listOccurrences(entries, range);
      const entry = occurrences.find(other => !other.weeklyRepeat && isSameRange(other, range));
      const otherOccurrences = occurrences.filter(other => other !== entry);
      return {
        date,
        block,
        range,
        coverage: getCoverage(range, resolveEntries(occurrences, range), employment),
        inheritedCoverage: getCoverage(range, resolveEntries(otherOccurrences, range), employment),
        occurrences,
        entry,
      };
    }),
  );
}

/** Any overlap makes the member ineligible for the whole block. */
export function findLeaveOverlapping(range: LocalRange, leaves: Leave[]): Leave | undefined {
  return leaves.find(({ startsOn, endsOn }) =>
    rangesOverlap(range, getDaysRange(startsOn, countDaysBetween(startsOn, endsOn) + 1)),
  );
}

export function findShiftCovering(
  range: LocalRange,
  shifts: ShiftSummary[],
): ShiftSummary | undefined {
  return shifts.find(shift => {
    const { start, end } = toLocalRange(shift);
    return shift.status !== 'cancelled' && start <= range.start && range.end <= end;
  });
}

/** A custom unavailable range wins over any entry for the cell, so a tap could not change it. */
export function findBlockingEntry({ occurrences, entry }: Cell): AvailabilityEntry | undefined {
  return occurrences.find(other => other !== entry && !other.weeklyRepeat && !other.available);
}

/** Cycles through available, unavailable and no entry, skipping the value that the cell inherits. */
export function getNextValue({ entry, inheritedCoverage }: Cell): boolean | undefined {
  if (!entry) return inheritedCoverage !== 'available';
  return entry.available && inheritedCoverage !== 'unavailable' ? false : undefined;
}

/** Gives each cell's entry the value from `getValue`. Undefined deletes the entry. */
export function buildCellChanges(
  cells: Cell[],
  getValue: (cell: Cell) => boolean | undefined,
): AvailabilityChanges {
  const changes: Required<AvailabilityChanges> = { saved: [], deleted: [] };
  for (const cell of cells) {
    const available = getValue(cell);
    if (available === cell.entry?.available) continue;
    if (available !== undefined)
      changes.saved.push({ ...cell.range, available, weeklyRepeat: false });
    else if (cell.entry) changes.deleted.push(cell.entry);
  }
  return changes;
}
