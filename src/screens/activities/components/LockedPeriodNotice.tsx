import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';

export function LockedPeriodNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="info"
      icon="lock-outline"
      message={t('activities.locked')}
      detail={t('activities.lockedHint')}
    />
  );
}
