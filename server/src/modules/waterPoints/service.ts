import type { Actor, DepartmentContext, MemberContext } from '../../context.ts';
import type { Page } from '../../db/pagination.ts';
import type { MemberRole } from '../../db/schema.generated.ts';
import { assertPermitted, requireFound } from '../../http/errors.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import { getDueStatus } from '../../time/dueStatus.ts';
import { getToday } from '../../time/today.ts';
import { canManageStation, PREVENTION_ROLES } from '../auth/permissions.ts';
import { getFlowClass } from './flowClass.ts';
import {
  lockWaterPointRow,
  selectWaterPoint,
  selectWaterPointPage,
  type WaterPointRow,
} from './queries.ts';
import type { WaterPoint, WaterPointListQuery } from './schemas.ts';

export const INSPECTOR_ROLES: MemberRole[] = ['admin', 'officer', 'prevention'];

export function toWaterPoint(row: WaterPointRow, today: CalendarDate): WaterPoint {
  return {
    flowClass: getFlowClass(row.flowLpm),
    flowTestDue: row.kind === 'dry_hydrant' && getDueStatus(row.nextFlowTest, today) !== 'current',
    dueStatus: getDueStatus(row.nextInspection, today),
    ...row,
  };
}

export async function listWaterPoints(
  context: DepartmentContext,
  query: WaterPointListQuery,
): Promise<Page<WaterPoint>> {
  const today = getToday(context);
  const page = await selectWaterPointPage(context.db, query);
  return { ...page, items: page.items.map(row => toWaterPoint(row, today)) };
}

export async function getWaterPoint(context: DepartmentContext, id: string): Promise<WaterPoint> {
  const row = requireFound(await selectWaterPoint(context.db, id), 'water point', id);
  return toWaterPoint(row, getToday(context));
}

/** A point without a station belongs to every officer. */
export function canInspectWaterPoint(actor: Actor, stationId: string | null): boolean {
  if (PREVENTION_ROLES.includes(actor.role)) return true;
  return stationId === null ? actor.role === 'officer' : canManageStation(actor, stationId);
}

/** Locks the point. Throws unless the actor may inspect it. */
export async function lockInspectableWaterPoint(
  { db, actor }: MemberContext,
  id: string,
): Promise<WaterPointRow> {
  const row = requireFound(await lockWaterPointRow(db, id), 'water point', id);
  assertPermitted(
    canInspectWaterPoint(actor, row.stationId),
    `Member ${actor.id} cannot inspect water point ${id}`,
  );
  return row;
}
