import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge, type StatusAppearance } from '../../../components/common/StatusBadge';
import type { ShiftSummary } from '../../../services/shifts';
import { countVacancies, formatStaffing, getVacancyTone } from '../shiftAppearance';

const STATUS_APPEARANCES: Record<ShiftSummary['status'], StatusAppearance> = {
  planned: { tone: 'neutral', icon: 'pencil-outline' },
  confirmed: { tone: 'success', icon: 'check' },
  completed: { tone: 'neutral', icon: 'check-all' },
  cancelled: { tone: 'error', icon: 'cancel' },
};

export function ShiftStatusBadge({ status }: Pick<ShiftSummary, 'status'>): ReactNode {
  const { t } = useTranslation();
  return <StatusBadge {...STATUS_APPEARANCES[status]} label={t(`shifts.statuses.${status}`)} />;
}

function getStaffingAppearance(shift: ShiftSummary): StatusAppearance {
  if (shift.status === 'completed') return STATUS_APPEARANCES.completed;
  const vacancyCount = countVacancies(shift);
  return vacancyCount === 0
    ? STATUS_APPEARANCES.confirmed
    : { tone: getVacancyTone(vacancyCount), icon: 'alert-outline' };
}

export function StaffingBadge({ shift }: { shift: ShiftSummary }): ReactNode {
  if (shift.status === 'cancelled') return <ShiftStatusBadge status="cancelled" />;
  return <StatusBadge {...getStaffingAppearance(shift)} label={formatStaffing(shift)} />;
}
