import type { DepartmentContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { isActiveAssignment } from '../assignments/service.ts';
import { handleSlotsRemoved } from '../replacements/lifecycleService.ts';
import { updateSlotsAsArchived, upsertSlots } from './editQueries.ts';
import type { RequiredSkill, Shift } from './schemas.ts';

/** One skill per slot, in position order. */
export function listSlotSkills(requiredSkills: RequiredSkill[]): (string | null)[] {
  return requiredSkills.flatMap(({ skill, count }) => Array.from({ length: count }, () => skill));
}

/** Expands `requiredSkills` into slots. Existing slots are reused, and only empty ones are removed. */
export async function saveSlots(
  context: DepartmentContext,
  { id: shiftId, slots, assignments }: Pick<Shift, 'id' | 'slots' | 'assignments'>,
  requiredSkills: RequiredSkill[],
): Promise<void> {
  const staffedIds = new Set(assignments.filter(isActiveAssignment).map(({ slotId }) => slotId));
  const unusedSlots = new Set([
    ...slots.filter(({ id }) => staffedIds.has(id)),
    ...slots.filter(({ id }) => !staffedIds.has(id)),
  ]);

  const rows = [];
  for (const [position, skill] of listSlotSkills(requiredSkills).entries()) {
    const existing = [...unusedSlots].find(slot => slot.skill === skill);
    if (existing) unusedSlots.delete(existing);
    rows.push({ id: existing?.id, shiftId, position, skill });
  }
  await upsertSlots(context.db, rows);

  const removedIds = [...unusedSlots].map(({ id }) => id);
  if (removedIds.length === 0) return;
  if (removedIds.some(id => staffedIds.has(id))) {
    throw new ApiError(409, 'slot_in_use', 'requiredSkills omits a slot that has an assignment');
  }
  await handleSlotsRemoved(context, removedIds);
  await updateSlotsAsArchived(context.db, removedIds);
}
