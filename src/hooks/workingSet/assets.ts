import { createStoredAssetsQuery } from '../assets';
import { checklistsQuery } from '../checklists';
import { createStoredDeficienciesQuery } from '../deficiencies';
import { prefetchQuery, type WorkingSetScope } from './prefetch';

export async function prefetchAssets({ member }: WorkingSetScope): Promise<void> {
  await prefetchQuery(checklistsQuery);
  await prefetchQuery(createStoredAssetsQuery(member));
  await prefetchQuery(createStoredDeficienciesQuery('asset'));
}
