import type { MemberContext } from '../../context.ts';
import { ApiError, assertPermitted, requireFound } from '../../http/errors.ts';
import { isLatestEdit, resolveEditedAt, type WriteResult } from '../../http/queuedWrite.ts';
import { getWallClockMinutes, resolveInstant, toCalendarDate } from '../../time/zonedTime.ts';
import { canManageMember } from '../auth/permissions.ts';
import { getMember, lockMembers } from '../members/service.ts';
import { enqueueRematch } from '../replacements/jobTypes.ts';
import { selectEntry, selectEntryByRange, upsertEntry } from './queries.ts';
import type { Availability, AvailabilityInput } from './schemas.ts';

const MAX_ONE_OFF_DAYS = 366;
const MAX_WEEKLY_DAYS = 7;

function assertValidRange(entry: Availability, timeZone: string): void {
  if (entry.end <= entry.start) {
    throw new ApiError(400, 'availability_range_invalid', 'end must be after start');
  }
  if (entry.repeatUntil && entry.repeatUntil < toCalendarDate(entry.start, timeZone)) {
    throw new ApiError(400, 'availability_range_invalid', 'repeatUntil must not be before start');
  }
  const maxDays = entry.weeklyRepeat ? MAX_WEEKLY_DAYS : MAX_ONE_OFF_DAYS;
  if (getWallClockMinutes(entry, timeZone) > maxDays * 24 * 60) {
    const detail = `end must be at most ${maxDays} days after start`;
    throw new ApiError(400, 'availability_too_long', detail, { maxDays });
  }
}

/** Checks the actor's right to edit the availability of `memberId`, and serializes such edits. */
async function lockAvailability(context: MemberContext, memberId: string): Promise<void> {
  const { actor } = context;
  assertPermitted(
    memberId === actor.id || canManageMember(actor, await getMember(context, memberId)),
    `Member ${actor.id} cannot edit the availability of member ${memberId}`,
  );
  await lockMembers(context, [memberId]);
}

/** Stores `entry`, unless its id or its range has a later edit. */
async function applyEdit(
  context: MemberContext,
  entry: Availability,
): Promise<WriteResult<Availability>> {
  const { db } = context;
  const [sameId, sameRange] = await Promise.all([
    selectEntry(db, entry.id),
    selectEntryByRange(db, entry),
  ]);
  const laterEdit = [sameRange, sameId].find(stored => !isLatestEdit(entry.editedAt, stored));
  if (laterEdit) {
    // The tombstone maps the id to its range, for the device's next write with that id.
    if (!sameId) await upsertEntry(db, { ...entry, deleted: true });
    return { entity: laterEdit, applied: false };
  }

  if (sameRange && sameRange.id !== entry.id) {
    await upsertEntry(db, { ...sameRange, editedAt: entry.editedAt, deleted: true });
  }
  await upsertEntry(db, entry);
  await enqueueRematch(context);
  return { entity: entry, applied: true };
}

export async function saveAvailability(
  context: MemberContext,
  id: string,
  input: AvailabilityInput,
): Promise<WriteResult<Availability>> {
  const { timeZone } = context.department;
  const stored = await selectEntry(context.db, id);
  const entry: Availability = {
    id,
    memberId: stored?.memberId ?? input.memberId ?? context.actor.id,
    start: resolveInstant(input.start, timeZone),
    end: resolveInstant(input.end, timeZone),
    available: input.available,
    weeklyRepeat: input.weeklyRepeat,
    repeatUntil: input.weeklyRepeat ? (input.repeatUntil ?? null) : null,
    editedAt: resolveEditedAt(context, input.editedAt),
    deleted: false,
  };
  assertValidRange(entry, timeZone);
  await lockAvailability(context, entry.memberId);
  return applyEdit(context, entry);
}

export async function deleteAvailability(
  context: MemberContext,
  id: string,
  editedAt: string | undefined,
): Promise<WriteResult<Availability>> {
  const stored = requireFound(await selectEntry(context.db, id), 'availability', id);
  await lockAvailability(context, stored.memberId);
  const tombstone = { ...stored, editedAt: resolveEditedAt(context, editedAt), deleted: true };
  return applyEdit(context, tombstone);
}
