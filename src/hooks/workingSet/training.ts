import { addDays } from '../../utils/calendarDate';
import { OFFICER_ROLES } from '../../utils/permissions';
import { buildCertificationsQuery } from '../certifications';
import { buildMatrixQuery } from '../compliance';
import { coursesQuery } from '../courses';
import { buildTrainingRecordsQuery } from '../trainingRecords';
import {
  buildPagedSessionsQuery,
  buildTrainingSessionQuery,
  buildTrainingSessionsQuery,
} from '../trainingSessions';
import { prefetchPagedQuery, prefetchQuery, type WorkingSetScope } from './prefetch';

const SESSION_WINDOW_DAYS = 7;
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
  const nearbySessions = await prefetchQuery(
    buildTrainingSessionsQuery({
      stationId,
      from: addDays(today, -1),
      to: addDays(today, SESSION_WINDOW_DAYS),
    }),
  );
  for (const { id } of nearbySessions.slice(0, MAX_SESSION_COUNT)) {
    await prefetchQuery(buildTrainingSessionQuery(id));
  }
}
