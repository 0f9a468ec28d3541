import { createStationAssetsQuery } from '../assets';
import { checklistsQuery } from '../checklists';
import { createTargetDeficienciesQuery } from '../deficiencies';
import { prefetchQuery, type WorkingSetScope } from './prefetch';

const MAX_DEFICIENCY_QUERY_COUNT = 15;

export async function prefetchAssets({ member }: WorkingSetScope): Promise<void> {
  await prefetchQuery(checklistsQuery);
  const assets = await prefetchQuery(createStationAssetsQuery(member.stationIds));
  const deficientAssets = assets.filter(asset => asset.openDeficiencyCount > 0);
  for (const { id } of deficientAssets.slice(0, MAX_DEFICIENCY_QUERY_COUNT)) {
    await prefetchQuery(createTargetDeficienciesQuery({ targetType: 'asset', targetId: id }));
  }
}
