import type { Building } from '../../services/buildings';
import { queryClient } from '../../services/queryClient';
import { canEditPrevention } from '../../utils/preventionPermissions';
import { offlineBuildingsQuery } from '../buildings';
import { createTargetDeficienciesQuery } from '../deficiencies';
import {
  createPlanDownloadQuery,
  createTileDownloadQuery,
  listOfflinePlanFiles,
} from '../offlineDownloads';
import { createResponsePlansQuery } from '../responsePlans';
import { streetMapQuery } from '../streetMaps';
import { createWaterPointsQuery } from '../waterPoints';
import { prefetchQuery, type WorkingSetScope } from './prefetch';

const MAX_DEFICIENCY_QUERY_COUNT = 30;

/** What a re-inspection needs in order to close deficiencies offline. */
async function prefetchDeficiencies(buildings: Building[]): Promise<void> {
  const deficientBuildings = buildings.filter(building => building.openDeficiencyCount > 0);
  for (const { id } of deficientBuildings.slice(0, MAX_DEFICIENCY_QUERY_COUNT)) {
    await prefetchQuery(createTargetDeficienciesQuery({ targetType: 'building', targetId: id }));
  }
}

export async function prefetchPrevention({ member }: WorkingSetScope): Promise<void> {
  const plans = await prefetchQuery(createResponsePlansQuery());
  const waterPoints = await prefetchQuery(createWaterPointsQuery());
  const streetMap = await prefetchQuery(streetMapQuery);
  // Downloads can take minutes, so the rest of the working set does not wait for them.
  void queryClient.prefetchQuery(createPlanDownloadQuery(listOfflinePlanFiles(plans, member)));
  if (streetMap)
    void queryClient.prefetchQuery(createTileDownloadQuery(streetMap.id, waterPoints, member));

  const buildings = await prefetchQuery(offlineBuildingsQuery);
  if (canEditPrevention(member)) await prefetchDeficiencies(buildings);
}
