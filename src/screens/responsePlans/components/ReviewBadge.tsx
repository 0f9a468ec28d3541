import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../../components/common/StatusBadge';

export function ReviewBadge(): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusBadge tone="warning" icon="clock-outline" label={t('prevention.plans.reviewOverdue')} />
  );
}
