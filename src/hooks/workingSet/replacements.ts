import { buildLeaveQuery, buildLeavesQuery } from '../leaves';
import {
  buildReplacementQuery,
  buildReplacementsQuery,
  buildShiftReplacementsQuery,
} from '../replacements';
import { buildPendingSwapsQuery, buildSwapQuery } from '../swaps';
import { prefetchPagedQuery, prefetchQuery, type WorkingSetScope } from './prefetch';

const MAX_DETAIL_COUNT = 10;

async function prefetchRequests({ member, stationId }: WorkingSetScope): Promise<void> {
  const requests = await prefetchPagedQuery(buildReplacementsQuery({ active: 'true', stationId }));
  const ownRequests = requests.filter(
    ({ ownOffer, requesterId }) => ownOffer !== null || requesterId === member.id,
  );
  for (const { id, shiftId, requesterId } of ownRequests.slice(0, MAX_DETAIL_COUNT)) {
    await prefetchQuery(buildReplacementQuery(id));
    if (requesterId === member.id) await prefetchQuery(buildShiftReplacementsQuery(shiftId));
  }
}

async function prefetchSwaps({ stationId }: WorkingSetScope): Promise<void> {
  const swaps = await prefetchQuery(buildPendingSwapsQuery(stationId));
  const actionableSwaps = swaps.filter(({ actions }) => actions.length > 0);
  for (const { id } of actionableSwaps.slice(0, MAX_DETAIL_COUNT)) {
    await prefetchQuery(buildSwapQuery(id));
  }
}

async function prefetchLeaves({ member, stationId }: WorkingSetScope): Promise<void> {
  const leaves = await prefetchPagedQuery(buildLeavesQuery({ active: 'true', stationId }));
  const ownLeaves = leaves.filter(({ memberId }) => memberId === member.id);
  for (const { id } of ownLeaves.slice(0, MAX_DETAIL_COUNT)) {
    await prefetchQuery(buildLeaveQuery(id));
  }
}

export async function prefetchReplacements(scope: WorkingSetScope): Promise<void> {
  await prefetchRequests(scope);
  await prefetchSwaps(scope);
  await prefetchLeaves(scope);
}
