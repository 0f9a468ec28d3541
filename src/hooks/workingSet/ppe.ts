import { OFFICER_ROLES } from '../../utils/permissions';
import { createPpeSetQuery, createPpeSetsQuery } from '../ppe';
import { prefetchPagedQuery, prefetchQuery, type WorkingSetScope } from './prefetch';

export async function prefetchPpe({ member, stationId }: WorkingSetScope): Promise<void> {
  await prefetchQuery(createPpeSetQuery(member.id));
  if (OFFICER_ROLES.includes(member.role))
    await prefetchPagedQuery(createPpeSetsQuery({ stationId }));
}
