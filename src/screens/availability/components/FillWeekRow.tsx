import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/common/ActionMenu';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { useMembership } from '../../../hooks/useMembership';
import { getCoverage, type AvailabilityEntry } from '../../../utils/availabilityRanges';
import { resolveEntries } from '../../../utils/availabilityResolution';
import { moveRange } from '../../../utils/localRange';
import { useAvailabilityEditor } from '../useAvailabilityEditor';
import { buildCellChanges, type Cell } from '../weekCells';

interface FillWeekRowProps {
  entries: AvailabilityEntry[];
  /** The cells that have not ended. */
  cells: Cell[];
}

export function FillWeekRow({ entries, cells }: FillWeekRowProps): ReactNode {
  const { t } = useTranslation();
  const { employment } = useMembership().member;
  const { saveUndoableChanges } = useAvailabilityEditor();
  const [isOpen, setIsOpen] = useState(false);

  function fillCells(getValue: (cell: Cell) => boolean | undefined): void {
    saveUndoableChanges(buildCellChanges(cells, getValue));
  }

  function getPreviousWeekValue(cell: Cell): boolean | undefined {
    const range = moveRange(cell.range, -7);
    const coverage = getCoverage(range, resolveEntries(entries, range), employment);
    if (coverage === cell.coverage) return cell.entry?.available;
    return coverage === 'partial' || coverage === 'unset' ? undefined : coverage === 'available';
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="calendar-week" />}
        title={t('availability.week.fill')}
        subtitle={t('availability.week.hint')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={t('availability.week.fill')}
          onClose={() => setIsOpen(false)}
          actions={[
            {
              icon: 'check-all',
              label: t('availability.week.available'),
              onPress: () => fillCells(() => true),
            },
            {
              icon: 'close',
              label: t('availability.week.unavailable'),
              onPress: () => fillCells(() => false),
            },
            {
              icon: 'content-copy',
              label: t('availability.week.copy'),
              onPress: () => fillCells(getPreviousWeekValue),
            },
            {
              icon: 'eraser',
              label: t('availability.week.clear'),
              description: t('availability.week.clearHint'),
              isDestructive: true,
              onPress: () => fillCells(() => undefined),
            },
          ]}
        />
      )}
    </>
  );
}
