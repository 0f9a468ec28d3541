import { addDays, toCalendarDate } from '../../utils/calendarDate';
import { OFFICER_ROLES } from '../../utils/permissions';
import { buildCertificationsQuery } from '../certifications';
import { buildMatrixQuery } from '../compliance';
import { coursesQuery } from '../courses';
import { buildTrainingRecordsQuery } from '../trainingRecords';
import {
  buildNearbySessionsQuery,
  buildPagedSessionsQuery,
  buildTrainingSessionQuery,
} from '../trainingSessions';
import { prefetchPagedQuery, prefetchQuery, type WorkingSetScope } from './prefetch';

const MAX_SESSION_COUNT = 10;

export async function prefetchTraining({
  member,
  today,
  stationId,
}: WorkingSetScope): Promise<void> {
  await prefetchQuery(coursesQuery);
  await prefetchPagedQuery(buildPagedSessionsQuery({ stationId, from: today }));
  await prefetchPagedQuery(buildCertificationsQuery({ memberId: member.id }));
  await prefetchPagedQuery(buildTrainingRecordsQuery(member.id));
  if (!OFFICER_ROLES.includes(member.role)) return;

  await prefetchPagedQuery(buildMatrixQuery({ stationId, search: '' }));
  const nearbySessions = await prefetchQuery(buildNearbySessionsQuery(today, stationId));
  const sessions = nearbySessions.filter(
    ({ start }) => toCalendarDate(start) >= addDays(today, -1),
  );
  for (const { id } of sessions.slice(0, MAX_SESSION_COUNT)) {
    await prefetchQuery(buildTrainingSessionQuery(id));
  }
}
