import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../../components/common/StatusBadge';

export function ArchivedBadge({ label }: { label?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusBadge
      tone="neutral"
      icon="archive-outline"
      label={label ?? t('administration.archived')}
    />
  );
}
