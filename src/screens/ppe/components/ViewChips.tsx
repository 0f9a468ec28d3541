import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/common/Chip';
import { ChipScroller } from '../../../components/common/ChipScroller';
import type { PpeSummary } from '../../../services/ppe';
import { formatNumber } from '../../../utils/numberFormat';
import { joinDetails } from '../../../utils/text';

const VIEWS = [
  'issued',
  'inspection_due',
  'reserve',
  'cleaning_due',
  'repair',
  'incomplete',
  'retired',
] as const;

export type InventoryView = (typeof VIEWS)[number];

interface ViewChipsProps {
  value: InventoryView;
  summary: PpeSummary | undefined;
  onChange(view: InventoryView): void;
}

export function ViewChips({ value, summary, onChange }: ViewChipsProps): ReactNode {
  const { t } = useTranslation();
  const counts: Partial<Record<InventoryView, number>> = {
    inspection_due: summary?.inspectionDueCount,
    cleaning_due: summary?.cleaningDueCount,
    repair: summary?.repairCount,
  };
  return (
    <ChipScroller>
      {VIEWS.map(view => {
        const count = counts[view] ?? 0;
        return (
          <Chip
            key={view}
            label={joinDetails(t(`ppe.views.${view}`), count > 0 && formatNumber(count))}
            isSelected={view === value}
            onPress={() => onChange(view)}
          />
        );
      })}
    </ChipScroller>
  );
}
