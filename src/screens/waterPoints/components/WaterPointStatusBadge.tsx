import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { WATER_POINT_STATUS_APPEARANCES } from '../../../constants/prevention';
import type { WaterPoint } from '../../../services/waterPoints';

export function WaterPointStatusBadge({ status }: Pick<WaterPoint, 'status'>): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusBadge
      {...WATER_POINT_STATUS_APPEARANCES[status]}
      label={t(`waterPoints.statuses.${status}`)}
    />
  );
}
