import { activeMembersQuery } from '../members';
import { ranksQuery } from '../ranks';
import { skillsQuery } from '../skills';
import { stationsQuery } from '../stations';
import { prefetchQuery } from './prefetch';

export async function prefetchPersonnel(): Promise<void> {
  await prefetchQuery(stationsQuery);
  await prefetchQuery(skillsQuery);
  await prefetchQuery(ranksQuery);
  await prefetchQuery(activeMembersQuery);
}
