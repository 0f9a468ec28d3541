import { buildLeavesQuery } from '../leaves';
import { buildReplacementQuery, buildReplacementsQuery } from '../replacements';
import { buildPendingSwapsQuery } from '../swaps';
import { prefetchPagedQuery, prefetchQuery, type WorkingSetScope } from './prefetch';

const MAX_DETAIL_COUNT = 10;

export async function prefetchReplacements({ member, stationId }: WorkingSetScope): Promise<void> {
  const requests = await prefetchPagedQuery(buildReplacementsQuery({ active: 'true', stationId }));
  const ownRequests = requests.filter(
    ({ ownOffer, requesterId }) => ownOffer !== null || requesterId === member.id,
  );
  for (const { id } of ownRequests.slice(0, MAX_DETAIL_COUNT)) {
    await prefetchQuery(buildReplacementQuery(id));
  }
  await prefetchQuery(buildPendingSwapsQuery(stationId));
  await prefetchPagedQuery(buildLeavesQuery({ active: 'true', stationId }));
}
