import type { AvailabilityChanges } from '../../services/availability';
import type { ShiftSummary } from '../../services/shifts';
import {
  buildRange,
  getCoverage,
  getDaysRange,
  isSameRange,
  listOccurrences,
  rangesOverlap,
  resolveOccurrences,
  toLocalRange,
  type AvailabilityEntry,
  type Coverage,
  type LocalRange,
} from '../../utils/availabilityRanges';
import { listDates, type CalendarDate } from '../../utils/calendarDate';
import type { Block } from './blocks';

export type CellStatus = Coverage | 'assigned';

export interface Cell {
  date: CalendarDate;
  block: Block;
  range: LocalRange;
  coverage: Coverage;
  /** The occurrences that overlap `range`. */
  occurrences: AvailabilityEntry[];
  /** The one-off entry with exactly this range, which a tap edits. */
  entry: AvailabilityEntry | undefined;
}

export function listWeekCells(
  weekStart: CalendarDate,
  blocks: Block[],
  entries: AvailabilityEntry[],
): Cell[] {
  const weekOccurrences = listOccurrences(entries, getDaysRange(weekStart, 8));
  const resolvedRanges = resolveOccurrences(weekOccurrences);
  return listDates(weekStart, 7).flatMap(date =>
    blocks.map(block => {
      const range = buildRange(date, block);
      const occurrences = weekOccurrences.filter(occurrence => rangesOverlap(occurrence, range));
      const entry = occurrences.find(other => !other.weeklyRepeat && isSameRange(other, range));
      return {
        date,
        block,
        range,
        coverage: getCoverage(range, resolvedRanges),
        occurrences,
        entry,
      };
    }),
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

/** Cycles through available, unavailable and no entry, skipping what a weekly repeat already says. */
export function getNextValue({ range, occurrences, entry }: Cell): boolean | undefined {
  const inherited = getCoverage(
    range,
    resolveOccurrences(occurrences.filter(other => other !== entry)),
  );
  if (!entry) return inherited !== 'available';
  return entry.available && inherited !== 'unavailable' ? false : undefined;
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
