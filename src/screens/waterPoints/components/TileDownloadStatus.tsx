import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createTileDownloadQuery } from '../../../hooks/offlineDownloads';
import { useStreetMap } from '../../../hooks/streetMaps';
import { useMembership } from '../../../hooks/useMembership';
import { useWaterPoints } from '../../../hooks/waterPoints';
import { useOfflineDownloadStore } from '../../../store/offlineDownloadStore';
import { DownloadStatus } from '../../prevention/components/DownloadStatus';

export function TileDownloadStatus(): ReactNode {
  const { t } = useTranslation();
  const { member } = useMembership();
  const { data: streetMap } = useStreetMap();
  const { data: points } = useWaterPoints();
  const fraction = useOfflineDownloadStore(state => state.tiles);
  if (!streetMap || !points?.length) return null;
  return (
    <DownloadStatus
      label={t('waterPoints.streetMap.downloadLabel')}
      query={createTileDownloadQuery(streetMap.id, points, member)}
      fraction={fraction}
    />
  );
}
