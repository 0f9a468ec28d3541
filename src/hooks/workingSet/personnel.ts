import { createDashboardQuery } from '../dashboard';
import { activeMembersQuery, createMemberListQuery } from '../members';
import { ranksQuery } from '../ranks';
import { skillsQuery } from '../skills';
import { stationsQuery } from '../stations';
import { prefetchPagedQuery, prefetchQuery, type WorkingSetScope } from './prefetch';

export async function prefetchPersonnel({ stationId }: WorkingSetScope): Promise<void> {
  await prefetchQuery(stationsQuery);
  await prefetchQuery(skillsQuery);
  await prefetchQuery(ranksQuery);
  await prefetchQuery(activeMembersQuery);
  await prefetchPagedQuery(createMemberListQuery({ active: 'true', search: '' }));
  await prefetchQuery(createDashboardQuery(stationId));
}
