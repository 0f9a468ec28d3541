import type { Actor, MemberContext } from '../../context.ts';
import type { Page } from '../../db/pagination.ts';
import { ApiError, assertPermitted, requireFound } from '../../http/errors.ts';
import type { TimeRange } from '../../time/duration.ts';
import { getWallClockMinutes, resolveDateRange, resolveInstant } from '../../time/zonedTime.ts';
import { assertCanManageStation } from '../auth/permissions.ts';
import { selectSheetRecords } from './recordQueries.ts';
import {
  deleteSessionRow,
  insertSession,
  selectSession,
  selectSessionPage,
  updateSessionRow,
} from './sessionQueries.ts';
import type {
  NewTrainingSession,
  SessionListQuery,
  TrainingSession,
  TrainingSessionChanges,
  TrainingSessionDetail,
} from './sessionSchemas.ts';

const MAX_SESSION_MINUTES = 24 * 60;

function assertCanManageSession(actor: Actor, stationId: string | null | undefined): void {
  if (stationId) assertCanManageStation(actor, stationId);
  else assertPermitted(actor.role === 'admin', 'A session without stationId needs the admin role');
}

function assertNoAttendance({ id, attendeeCount }: TrainingSession): void {
  if (attendeeCount > 0) {
    throw new ApiError(409, 'session_has_attendance', `Session ${id} has ${attendeeCount} records`);
  }
}

function assertValidPeriod(period: TimeRange, timeZone: string): void {
  if (period.end <= period.start || getWallClockMinutes(period, timeZone) > MAX_SESSION_MINUTES) {
    throw new ApiError(400, 'invalid_session_time', 'end must be after start, by at most 24 hours');
  }
}

export function listSessions(
  { db, department }: MemberContext,
  query: SessionListQuery,
): Promise<Page<TrainingSession>> {
  const { from = '1900-01-01', to = '2099-12-31' } = query;
  return selectSessionPage(db, resolveDateRange(from, to, department.timeZone), query);
}

export async function getSession(
  { db, actor }: MemberContext,
  id: string,
): Promise<TrainingSessionDetail> {
  const session = requireFound(await selectSession(db, id), 'training session', id);
  return { ...session, records: await selectSheetRecords(db, { actor }, id) };
}

export async function createSession(
  context: MemberContext,
  input: NewTrainingSession,
): Promise<TrainingSessionDetail> {
  assertCanManageSession(context.actor, input.stationId);
  const { timeZone } = context.department;
  const period = {
    start: resolveInstant(input.start, timeZone),
    end: resolveInstant(input.end, timeZone),
  };
  assertValidPeriod(period, timeZone);
  const { id } = await insertSession(context.db, { ...input, ...period });
  return getSession(context, id);
}

export async function updateSession(
  context: MemberContext,
  id: string,
  changes: TrainingSessionChanges,
): Promise<TrainingSessionDetail> {
  const session = await getSession(context, id);
  assertCanManageSession(context.actor, session.stationId);
  if (changes.stationId !== undefined) assertCanManageSession(context.actor, changes.stationId);
  if (changes.courseId && changes.courseId !== session.courseId) assertNoAttendance(session);

  const { timeZone } = context.department;
  const period = {
    start: changes.start ? resolveInstant(changes.start, timeZone) : session.start,
    end: changes.end ? resolveInstant(changes.end, timeZone) : session.end,
  };
  assertValidPeriod(period, timeZone);
  await updateSessionRow(context.db, id, { ...changes, ...period });
  return getSession(context, id);
}

export async function deleteSession(context: MemberContext, id: string): Promise<void> {
  const session = await getSession(context, id);
  assertCanManageSession(context.actor, session.stationId);
  assertNoAttendance(session);
  await deleteSessionRow(context.db, id);
}
