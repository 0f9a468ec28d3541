import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';

export function ArchivedNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="neutral"
      icon="archive-outline"
      message={t('prevention.archive.archived')}
      detail={t('prevention.archive.consequence')}
    />
  );
}
