import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../../components/common/StatusBadge';
import type { Building } from '../../../services/buildings';

const APPEARANCES = {
  unscheduled: { tone: 'neutral', icon: 'calendar-blank-outline' },
  current: { tone: 'success', icon: 'check' },
  due_soon: { tone: 'warning', icon: 'clock-outline' },
  overdue: { tone: 'error', icon: 'clock-alert-outline' },
} as const;

export function InspectionDueBadge({ dueStatus }: Pick<Building, 'dueStatus'>): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusBadge {...APPEARANCES[dueStatus]} label={t(`prevention.dueStatuses.${dueStatus}`)} />
  );
}
