import type { MemberContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { assertCanManageStation } from '../auth/permissions.ts';
import { getShiftDetail } from './readService.ts';
import type { Shift } from './schemas.ts';
import { lockShift, type ShiftRecord } from './service.ts';

/** Locks a shift that the actor manages and that is not cancelled. */
export async function lockShiftForEdit(
  context: MemberContext,
  id: string,
): Promise<Shift & ShiftRecord> {
  const shift = await lockShift(context, id);
  assertCanManageStation(context.actor, shift.stationId);
  if (shift.status === 'cancelled')
    throw new ApiError(409, 'shift_cancelled', `Shift ${id} is cancelled`);
  return { ...shift, ...(await getShiftDetail(context, id)) };
}
