import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { DUE_APPEARANCES } from '../../../constants/assets';
import type { Building } from '../../../services/buildings';

export function InspectionDueBadge({ dueStatus }: Pick<Building, 'dueStatus'>): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusBadge {...DUE_APPEARANCES[dueStatus]} label={t(`prevention.dueStatuses.${dueStatus}`)} />
  );
}
