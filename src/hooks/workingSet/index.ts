import { reportUnexpectedError } from '../../services/crashReporting';
import { deleteExpiredQueries } from '../../services/offline/readCache';
import { selectIsOnline, useConnectionStore } from '../../store/connectionStore';
import { getMembership } from '../../store/sessionStore';
import type { CalendarDate } from '../../utils/calendarDate';
import { prefetchAlerts } from './alerts';
import { prefetchAssets } from './assets';
import { prefetchAvailability } from './availability';
import { prefetchPersonnel } from './personnel';
import { prefetchPpe } from './ppe';
import type { WorkingSetScope } from './prefetch';
import { prefetchPrevention } from './prevention';
import { prefetchReplacements } from './replacements';
import { prefetchShifts } from './shifts';
import { prefetchTraining } from './training';

/** Most needed first, in case the connection drops. */
const AREA_PREFETCHERS: ((scope: WorkingSetScope) => Promise<void>)[] = [
  prefetchPersonnel,
  prefetchShifts,
  prefetchAvailability,
  prefetchReplacements,
  prefetchAlerts,
  prefetchAssets,
  prefetchPpe,
  prefetchTraining,
  prefetchPrevention,
];

export async function prefetchWorkingSet(
  today: CalendarDate,
  stationId: string | undefined,
): Promise<void> {
  const membership = getMembership();
  if (!membership) return;
  for (const prefetchArea of AREA_PREFETCHERS) {
    const isSameMember = getMembership()?.member.id === membership.member.id;
    if (!isSameMember || !selectIsOnline(useConnectionStore.getState())) return;
    // The area's screens show a failed request when they are opened.
    await prefetchArea({ ...membership, today, stationId }).catch(reportUnexpectedError);
  }
  await deleteExpiredQueries();
}
