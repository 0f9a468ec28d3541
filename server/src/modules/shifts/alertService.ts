import type { MemberContext } from '../../context.ts';
import { toLocalDateTime } from '../../time/zonedTime.ts';
import { createAlerts } from '../alerts/service.ts';
import { getStation } from '../stations/service.ts';
import type { ShiftAlertKind } from './alertKinds.ts';
import type { ShiftRecord } from './service.ts';

/** Alerts `crew`, except the actor. Drafts and completed shifts raise no alert. */
export async function alertCrew(
  context: MemberContext,
  kind: ShiftAlertKind,
  shift: Pick<ShiftRecord, 'id' | 'stationId' | 'status' | 'start' | 'end'>,
  crew: { memberId: string }[],
): Promise<void> {
  if (shift.status !== 'confirmed') return;
  const { timeZone } = context.department;
  await createAlerts(context, kind, {
    memberIds: crew.map(({ memberId }) => memberId).filter(id => id !== context.actor.id),
    refId: shift.id,
    parameters: {
      stationName: (await getStation(context, shift.stationId)).name,
      start: toLocalDateTime(shift.start, timeZone),
      end: toLocalDateTime(shift.end, timeZone),
    },
  });
}
