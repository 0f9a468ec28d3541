import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge, type StatusAppearance } from '../../../components/common/StatusBadge';
import type { Leave } from '../../../services/leaves';

const STATUS_APPEARANCES: Record<Leave['status'], StatusAppearance> = {
  pending: { tone: 'warning', icon: 'timer-sand' },
  approved: { tone: 'success', icon: 'check' },
  refused: { tone: 'error', icon: 'close' },
  cancelled: { tone: 'neutral', icon: 'undo-variant' },
};

export function LeaveBadge({ status }: Pick<Leave, 'status'>): ReactNode {
  const { t } = useTranslation();
  return <StatusBadge {...STATUS_APPEARANCES[status]} label={t(`leaves.statuses.${status}`)} />;
}
