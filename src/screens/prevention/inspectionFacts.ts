import type { Fact } from '../../components/common/FactRow';
import { i18n } from '../../i18n';
import type { Building } from '../../services/buildings';
import { formatShortDate } from '../../utils/dateFormat';

export function listInspectionFacts({
  lastInspection,
  nextInspection,
}: Pick<Building, 'lastInspection' | 'nextInspection'>): Fact[] {
  return [
    {
      label: i18n.t('prevention.fields.lastInspection'),
      value: lastInspection ? formatShortDate(lastInspection) : i18n.t('prevention.neverInspected'),
    },
    { label: i18n.t('prevention.fields.nextInspection'), value: formatDueDate(nextInspection) },
  ];
}

export function formatDueDate(date: string | null): string {
  return date ? formatShortDate(date) : i18n.t('prevention.dueNow');
}
