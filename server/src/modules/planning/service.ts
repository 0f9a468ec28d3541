import type { MemberContext } from '../../context.ts';
import { ApiError, requireFound } from '../../http/errors.ts';
import { cancelAssignments } from '../assignments/crewService.ts';
import { enqueueRematch } from '../replacements/jobTypes.ts';
import { scheduleCompletion } from '../shifts/completionService.ts';
import type { ShiftRecord } from '../shifts/service.ts';
import { ROSTER_CHANGED, ROSTER_PUBLISHED } from './alertKinds.ts';
import { listMissingDuties } from './occurrenceService.ts';
import {
  alertRoster,
  countDuties,
  filterPublished,
  listPeriodShifts,
  lockPeriodShifts,
} from './periodService.ts';
import { selectCrews, updateShiftsAsConfirmed } from './queries.ts';
import {
  deleteUneditedDrafts,
  selectLastRun,
  selectRun,
  selectRunAssignments,
  updatePeriodRunsAsFinal,
  updateRunAsFinal,
} from './runQueries.ts';
import type { PlanningRun, PlanningStatus, Publication, StationPeriod } from './schemas.ts';
import { listVacancies } from './vacancyService.ts';

function isDraft({ status }: ShiftRecord): boolean {
  return status === 'planned';
}

export async function getPlanningStatus(
  context: MemberContext,
  period: StationPeriod,
): Promise<PlanningStatus> {
  const shifts = await listPeriodShifts(context, period);
  return {
    missingShiftCount: (await listMissingDuties(context, period)).length,
    shiftCount: countDuties(shifts),
    draftCount: countDuties(shifts.filter(isDraft)),
    vacancyCount: (await listVacancies(context, shifts)).length,
    lastRun: await selectLastRun(context.db, period),
  };
}

export async function publishPeriod(
  context: MemberContext,
  period: StationPeriod,
): Promise<Publication> {
  const { db } = context;
  const drafts = (await lockPeriodShifts(context, period)).filter(isDraft);
  const ids = drafts.map(({ id }) => id);
  await updateShiftsAsConfirmed(db, ids);
  await updatePeriodRunsAsFinal(db, period);
  for (const { end } of drafts) await scheduleCompletion(context, end);
  return {
    shiftCount: countDuties(drafts),
    notifiedCount: await alertRoster(context, ROSTER_PUBLISHED, period, await selectCrews(db, ids)),
  };
}

/** Keeps the assignments that have started, been replaced, or moved out of the period. */
async function cancelRunAssignments(
  context: MemberContext,
  run: PlanningRun & StationPeriod,
  shifts: ShiftRecord[],
): Promise<void> {
  const shiftIds = new Set(shifts.map(({ id }) => id));
  const assignments = (await selectRunAssignments(context.db, run.id)).filter(
    ({ status, start, shiftId }) =>
      status === 'assigned' && start > context.now && shiftIds.has(shiftId),
  );
  await cancelAssignments(context, assignments);
  await alertRoster(context, ROSTER_CHANGED, run, filterPublished(assignments, shifts));
}

export async function undoRun(context: MemberContext, id: string): Promise<void> {
  const { db } = context;
  const run = requireFound(await selectRun(db, id), 'planning run', id);
  const shifts = await lockPeriodShifts(context, run);
  if (!(await updateRunAsFinal(db, id))) {
    throw new ApiError(
      409,
      'run_not_undoable',
      `Planning run ${id} is published or already undone`,
    );
  }
  if (run.kind === 'assignments') return cancelRunAssignments(context, run, shifts);
  await deleteUneditedDrafts(db, id);
  await enqueueRematch(context);
}
