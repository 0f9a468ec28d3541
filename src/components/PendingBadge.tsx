import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from './common/StatusBadge';

export function PendingBadge(): ReactNode {
  const { t } = useTranslation();
  return <StatusBadge tone="neutral" icon="cloud-upload-outline" label={t('sync.pendingBadge')} />;
}
