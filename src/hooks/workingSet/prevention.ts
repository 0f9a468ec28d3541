import { queryClient } from '../../services/queryClient';
import { canEditPrevention } from '../../utils/preventionPermissions';
import { storedBuildingsQuery } from '../buildings';
import { createStoredDeficienciesQuery } from '../deficiencies';
import {
  createPlanDownloadQuery,
  createTileDownloadQuery,
  listOfflinePlanFiles,
} from '../offlineDownloads';
import { createResponsePlansQuery } from '../responsePlans';
import { streetMapQuery } from '../streetMaps';
import { createWaterPointsQuery } from '../waterPoints';
import { prefetchQuery, type WorkingSetScope } from './prefetch';

export async function prefetchPrevention({ member }: WorkingSetScope): Promise<void> {
  const plans = await prefetchQuery(createResponsePlansQuery());
  const waterPoints = await prefetchQuery(createWaterPointsQuery());
  const streetMap = await prefetchQuery(streetMapQuery);
  // Downloads can take minutes, so the rest of the working set does not wait for them.
  void queryClient.prefetchQuery(createPlanDownloadQuery(listOfflinePlanFiles(plans, member)));
  if (streetMap)
    void queryClient.prefetchQuery(createTileDownloadQuery(streetMap.id, waterPoints, member));

  await prefetchQuery(storedBuildingsQuery);
  await prefetchQuery(createStoredDeficienciesQuery('water_point'));
  if (canEditPrevention(member)) await prefetchQuery(createStoredDeficienciesQuery('building'));
}
