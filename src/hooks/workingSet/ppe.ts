import { createStoredDeficienciesQuery } from '../deficiencies';
import { createStoredPpeItemsQuery, createStoredPpeSetsQuery } from '../ppe';
import { prefetchQuery, type WorkingSetScope } from './prefetch';

export async function prefetchPpe({ member }: WorkingSetScope): Promise<void> {
  await prefetchQuery(createStoredPpeSetsQuery(member));
  await prefetchQuery(createStoredPpeItemsQuery(member));
  await prefetchQuery(createStoredDeficienciesQuery('ppe'));
}
