import { randomUUID } from 'node:crypto';
import type { MemberContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { isLatestEdit, resolveEditedAt, type WriteResult } from '../../http/queuedWrite.ts';
import { addDays, type CalendarDate } from '../../time/calendarDate.ts';
import { getToday } from '../../time/today.ts';
import { resolveInstant } from '../../time/zonedTime.ts';
import { attachMedia } from '../media/attachmentService.ts';
import { resolveDeficiencies } from './deficiencyService.ts';
import { trackDeficiencies } from './deficiencyTrackingService.ts';
import { selectInspection, upsertInspection } from './queries.ts';
import type { Inspection, InspectionInput } from './schemas.ts';
import { getInspection } from './service.ts';
import { INSPECTION_TARGETS } from './targetRegistry.ts';

/** Tomorrow is accepted, because a device's clock can be ahead around midnight. */
function assertDateNotInFuture(context: MemberContext, date: CalendarDate): void {
  if (date > addDays(getToday(context), 1)) {
    throw new ApiError(400, 'inspection_date_in_future', `date ${date} is in the future`);
  }
}

/** The time of saving, or the end of `date` for an inspection entered on a later day. */
function resolveInspectedAt(context: MemberContext, date: CalendarDate, editedAt: Date): Date {
  const endOfDate = resolveInstant(`${date}T23:59:59`, context.department.timeZone);
  return editedAt < endOfDate ? editedAt : endOfDate;
}

function resolveOutcome(input: InspectionInput): Pick<Inspection, 'result' | 'checklist'> {
  const { targetType, result, checklist = [], details = {} } = input;
  if (INSPECTION_TARGETS[targetType].skipsChecklist?.(details)) {
    return { result: null, checklist: [] };
  }
  if (result === null) {
    throw new ApiError(400, 'invalid_request', 'result is null for a completed inspection');
  }
  return { result, checklist };
}

async function assertCanReplace(
  context: MemberContext,
  { id, targetType, targetId, inspectorId }: Inspection,
  input: InspectionInput,
): Promise<void> {
  if (input.targetId !== targetId) {
    throw new ApiError(409, 'conflict', `Inspection ${id} has targetId ${targetId}`);
  }
  if (inspectorId !== context.actor.id) {
    await INSPECTION_TARGETS[targetType].authorizeDeficiencyChange(context, targetId);
  }
}

function attachPhotos(
  context: MemberContext,
  inspection: Inspection,
  holderId?: string | null,
): Promise<void> {
  const { id, targetType, photoKeys, checklist } = inspection;
  return attachMedia(context, {
    recordType: 'inspection',
    recordId: id,
    keys: [...photoKeys, ...checklist.flatMap(answer => answer.photoKeys ?? [])],
    readers: { roles: INSPECTION_TARGETS[targetType].readerRoles, memberId: holderId },
  });
}

/** Creates or replaces an inspection. The latest edit wins, and a retry changes nothing. */
export async function saveInspection(
  context: MemberContext,
  id: string,
  input: InspectionInput,
): Promise<WriteResult<Inspection>> {
  const { targetType, targetId, date, resolvedDeficiencyIds = [] } = input;
  const target = INSPECTION_TARGETS[targetType];
  const { targetName, holderId } = await target.authorizeInspection(context, input);
  assertDateNotInFuture(context, date);
  const { result, checklist } = resolveOutcome(input);
  const editedAt = resolveEditedAt(context, input.editedAt);

  const stored = await selectInspection(context.db, id);
  if (stored) {
    await assertCanReplace(context, stored, input);
    if (editedAt <= stored.editedAt) {
      return { entity: stored, applied: isLatestEdit(editedAt, stored) };
    }
  }

  // Correcting the notes of an old failure must not move it past a return to service.
  const isSameEvent = stored?.date === date && stored.result === result;
  await upsertInspection(context.db, {
    id,
    targetType,
    targetId,
    targetName,
    inspectorId: stored?.inspectorId ?? context.actor.id,
    date,
    inspectedAt: isSameEvent ? stored.inspectedAt : resolveInspectedAt(context, date, editedAt),
    result,
    checklistName: input.checklistName ?? '',
    checklist: JSON.stringify(checklist),
    notes: input.notes ?? '',
    photoKeys: input.photoKeys ?? [],
    details: JSON.stringify(input.details ?? {}),
    editedAt,
  });
  const inspection = await getInspection(context, id);
  await attachPhotos(context, inspection, holderId);
  await resolveDeficiencies(context, {
    targetType,
    targetId,
    ids: resolvedDeficiencyIds,
    resolvedOn: date,
  });
  await trackDeficiencies(context, inspection);
  await target.applyInspection(context, inspection);
  return { entity: inspection, applied: true };
}

export async function createInspection(
  context: MemberContext,
  input: InspectionInput,
): Promise<Inspection> {
  return (await saveInspection(context, randomUUID(), input)).entity;
}
