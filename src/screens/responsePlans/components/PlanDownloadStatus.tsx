import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createPlanDownloadQuery, listOfflinePlanFiles } from '../../../hooks/offlineDownloads';
import { createResponsePlansQuery } from '../../../hooks/responsePlans';
import { useMembership } from '../../../hooks/useMembership';
import { useOfflineDownloadStore } from '../../../store/offlineDownloadStore';
import { formatFileSize } from '../../../utils/fileSize';
import { DownloadStatus } from '../../prevention/components/DownloadStatus';

export function PlanDownloadStatus(): ReactNode {
  const { t } = useTranslation();
  const { member } = useMembership();
  const { data: plans = [] } = useQuery(createResponsePlansQuery());
  const fraction = useOfflineDownloadStore(state => state.planFiles);
  const files = listOfflinePlanFiles(plans, member);
  if (files.length === 0) return null;

  const size = formatFileSize(files.reduce((total, file) => total + file.byteCount, 0));
  return (
    <DownloadStatus
      label={t('prevention.plans.downloadLabel', { count: files.length, size })}
      query={createPlanDownloadQuery(files)}
      fraction={fraction}
    />
  );
}
