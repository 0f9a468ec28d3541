import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { usePendingInspections } from '../../../hooks/inspections';
import { hasPendingFailure } from '../../../utils/pendingInspections';

/** Renders nothing unless a failed inspection of the target is waiting to be sent. */
export function PendingFailureNotice({ targetId }: { targetId: string }): ReactNode {
  const { t } = useTranslation();
  if (!hasPendingFailure(targetId, usePendingInspections())) return null;
  return (
    <Notice tone="warning" icon="cloud-upload-outline" message={t('inspections.pendingFailure')} />
  );
}
