import type { DepartmentContext, MemberContext } from '../../context.ts';
import { addMilliseconds, type TimeRange } from '../../time/duration.ts';
import { getEnclosingRange } from '../../time/timeRanges.ts';
import { resolveDateRange } from '../../time/zonedTime.ts';
import { createAlerts } from '../alerts/service.ts';
import { assertCanManageStation } from '../auth/permissions.ts';
import { loadEligibilitySnapshot, type EligibilitySnapshot } from '../eligibility/snapshot.ts';
import { lockShifts, type ShiftRecord } from '../shifts/service.ts';
import { MAX_ELAPSED_SHIFT_MS } from '../shifts/shiftTimes.ts';
import { getStation } from '../stations/service.ts';
import type { RosterAlertKind } from './alertKinds.ts';
import { lockStationRow, selectPeriodShifts } from './queries.ts';
import type { StationPeriod } from './schemas.ts';

/** Refuses a station that the actor does not manage. */
export async function listPeriodShifts(
  context: MemberContext,
  { stationId, from, to }: StationPeriod,
): Promise<ShiftRecord[]> {
  const { db, actor, department } = context;
  assertCanManageStation(actor, (await getStation(context, stationId)).id);
  return selectPeriodShifts(db, stationId, resolveDateRange(from, to, department.timeZone));
}

/** The station's lock serializes its planning, including shifts that do not exist yet. */
export async function lockPeriodShifts(
  context: MemberContext,
  period: StationPeriod,
): Promise<ShiftRecord[]> {
  await lockStationRow(context.db, period.stationId);
  const ids = (await listPeriodShifts(context, period)).map(({ id }) => id);
  return (await lockShifts(context, ids)).filter(({ status }) => status !== 'cancelled');
}

/** An on-call block counts once. */
export function countDuties(shifts: Pick<ShiftRecord, 'id' | 'blockId'>[]): number {
  return new Set(shifts.map(({ id, blockId }) => blockId ?? id)).size;
}

/** The station's active members. The margin of one shift is for the limit on consecutive hours. */
export function loadStationSnapshot(
  context: DepartmentContext,
  { stationId, from, to }: StationPeriod,
  shifts: TimeRange[],
): Promise<EligibilitySnapshot> {
  const dateRange = resolveDateRange(from, to, context.department.timeZone);
  const { start, end } = getEnclosingRange([dateRange, ...shifts]);
  const range = {
    start: addMilliseconds(start, -MAX_ELAPSED_SHIFT_MS),
    end: addMilliseconds(end, MAX_ELAPSED_SHIFT_MS),
  };
  return loadEligibilitySnapshot(context, range, { active: true, stationId });
}

/** Sends one alert to each member of `crew` except the actor, and returns their count. */
export async function alertRoster(
  context: MemberContext,
  kind: RosterAlertKind,
  { stationId, from, to }: StationPeriod,
  crew: { memberId: string }[],
): Promise<number> {
  const memberIds = new Set(crew.map(({ memberId }) => memberId));
  memberIds.delete(context.actor.id);
  await createAlerts(context, kind, {
    memberIds: [...memberIds],
    refId: stationId,
    parameters: { stationName: (await getStation(context, stationId)).name, from, to },
  });
  return memberIds.size;
}

export function filterPublished<Item extends { shiftId: string }>(
  items: Item[],
  shifts: ShiftRecord[],
): Item[] {
  const ids = new Set(shifts.filter(({ status }) => status === 'confirmed').map(({ id }) => id));
  return items.filter(({ shiftId }) => ids.has(shiftId));
}
