import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { RISK_APPEARANCES } from '../../../constants/prevention';
import type { Building } from '../../../services/buildings';

export function RiskBadge({ riskLevel }: Pick<Building, 'riskLevel'>): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusBadge {...RISK_APPEARANCES[riskLevel]} label={t(`prevention.riskLevels.${riskLevel}`)} />
  );
}
