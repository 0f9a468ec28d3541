import type { FetchQueryOptions } from '@tanstack/react-query';
import type { MediaFile } from '../services/media/mediaFiles';
import { downloadMediaForOffline } from '../services/media/offlineFiles';
import type { Member } from '../services/members';
import { downloadTilesAround } from '../services/offlineTiles';
import type { ResponsePlan } from '../services/responsePlans';
import type { WaterPoint } from '../services/waterPoints';
import { useOfflineDownloadStore } from '../store/offlineDownloadStore';
import { isInTerritory } from '../utils/preventionPermissions';

/** A query that succeeds once its files are on the device. Screens and the prefetch share one run. */
export type DownloadQuery = FetchQueryOptions<null>;

const DOWNLOAD_OPTIONS = { staleTime: 'static', meta: { isTransient: true } } as const;

export function listOfflinePlanFiles(plans: ResponsePlan[], member: Member): MediaFile[] {
  return plans.filter(plan => isInTerritory(member, plan.building)).flatMap(plan => plan.files);
}

export function createPlanDownloadQuery(files: MediaFile[]): DownloadQuery {
  const keys = files.map(file => file.key);
  return {
    ...DOWNLOAD_OPTIONS,
    queryKey: ['planDownload', keys],
    queryFn: async () => {
      const { failedCount } = await downloadMediaForOffline(keys, ({ completedCount, fileCount }) =>
        useOfflineDownloadStore.setState({ planFiles: completedCount / Math.max(1, fileCount) }),
      );
      if (failedCount > 0) throw new Error(`${failedCount} plan files failed to download`);
      return null;
    },
  };
}

export function createTileDownloadQuery(
  streetMapId: string,
  waterPoints: WaterPoint[],
  member: Member,
): DownloadQuery {
  const points = waterPoints.filter(point => isInTerritory(member, point));
  return {
    ...DOWNLOAD_OPTIONS,
    queryKey: ['tileDownload', streetMapId, points.length],
    queryFn: async () => {
      await downloadTilesAround(streetMapId, points, tiles =>
        useOfflineDownloadStore.setState({ tiles }),
      );
      return null;
    },
  };
}
