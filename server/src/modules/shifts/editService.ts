import type { MemberContext } from '../../context.ts';
import { ApiError, assertCurrentVersion } from '../../http/errors.ts';
import { getEnclosingRange } from '../../time/timeRanges.ts';
import {
  cancelCrew,
  markCrewAsAssigned,
  markCrewAsWorked,
  moveCrew,
} from '../assignments/crewService.ts';
import { assertCanManageStation } from '../auth/permissions.ts';
import { handleShiftCancelled, handleShiftMoved } from '../replacements/lifecycleService.ts';
import { SHIFT_ASSIGNED, SHIFT_CANCELLED, SHIFT_MOVED } from './alertKinds.ts';
import { alertCrew } from './alertService.ts';
import { getPublishedStatus, scheduleCompletion } from './completionService.ts';
import { updateShiftRow } from './editQueries.ts';
import { lockShiftForEdit } from './permissions.ts';
import { getShiftDetail } from './readService.ts';
import type { Shift, ShiftChanges } from './schemas.ts';
import { lockShifts, type ShiftRecord } from './service.ts';
import { resolveChangedRange } from './shiftTimes.ts';
import { saveSlots } from './slotService.ts';

/** A change of station or type also changes where the crew reports. */
function hasMoved(previous: Shift, updated: ShiftRecord): boolean {
  return (
    previous.stationId !== updated.stationId ||
    previous.type !== updated.type ||
    previous.start.getTime() !== updated.start.getTime() ||
    previous.end.getTime() !== updated.end.getTime()
  );
}

async function applyMove(
  context: MemberContext,
  previous: Shift,
  updated: ShiftRecord,
): Promise<void> {
  if (updated.blockId) {
    const detail = `The times, station and type of block ${updated.blockId} cannot change`;
    throw new ApiError(409, 'block_not_movable', detail);
  }
  await moveCrew(context, previous, updated);
  await handleShiftMoved(context, updated.id);
  if (previous.status !== 'planned') await alertCrew(context, SHIFT_MOVED, updated, previous.crew);
}

async function applyStatusChange(
  context: MemberContext,
  previous: Shift,
  updated: ShiftRecord,
): Promise<void> {
  if (updated.status === 'completed') await markCrewAsWorked(context, [updated.id]);
  if (previous.status === 'completed') await markCrewAsAssigned(context, updated.id);
}

async function editShift(
  context: MemberContext,
  shift: Shift,
  changes: ShiftChanges,
): Promise<void> {
  const { db, actor, department, now } = context;
  const { stationId, name, type, requiredSkills } = changes;
  if (stationId) assertCanManageStation(actor, stationId);

  const range = resolveChangedRange(shift, changes, department.timeZone);
  const isDraft = (changes.status ?? shift.status) === 'planned';
  const status = isDraft ? 'planned' : getPublishedStatus(range.end, now);
  const updated = await updateShiftRow(db, shift.id, { ...range, stationId, name, type, status });

  if (requiredSkills) await saveSlots(context, shift, requiredSkills);
  if (hasMoved(shift, updated)) await applyMove(context, shift, updated);
  if (status !== shift.status) await applyStatusChange(context, shift, updated);
  if (status === 'confirmed') await scheduleCompletion(context, updated.end);
}

async function cancelShift(context: MemberContext, shift: Shift): Promise<void> {
  await updateShiftRow(context.db, shift.id, { status: 'cancelled' });
  await cancelCrew(context, shift.id);
  await handleShiftCancelled(context, shift.id);
}

/** `shift`, and the other segments of its block that have the same status. */
async function listLinkedShifts(context: MemberContext, shift: Shift): Promise<Shift[]> {
  if (!shift.block) return [shift];
  const segments = [];
  for (const { id, status } of await lockShifts(context, [shift.id])) {
    if (status === shift.status) segments.push(await getShiftDetail(context, id));
  }
  return segments;
}

export async function updateShift(
  context: MemberContext,
  id: string,
  changes: ShiftChanges,
): Promise<Shift> {
  const shift = await lockShiftForEdit(context, id);
  assertCurrentVersion(shift.version, changes.version);
  const segments = await listLinkedShifts(context, shift);
  for (const segment of segments) {
    if (changes.status === 'cancelled') await cancelShift(context, segment);
    else await editShift(context, segment, changes);
  }

  const updated = await getShiftDetail(context, id);
  const crew = segments.flatMap(segment => segment.crew);
  if (updated.status === 'cancelled') {
    await alertCrew(context, SHIFT_CANCELLED, { ...shift, ...getEnclosingRange(segments) }, crew);
  } else if (shift.status === 'planned') {
    await alertCrew(context, SHIFT_ASSIGNED, { ...updated, ...updated.block }, crew);
  }
  return updated;
}
