import type { DepartmentContext, MemberContext } from '../../context.ts';
import type { Page } from '../../db/pagination.ts';
import { getDistanceMetres } from '../../geo/coordinates.ts';
import { assertCurrentVersion, requireFound } from '../../http/errors.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import { getToday } from '../../time/today.ts';
import { attachMedia } from '../media/attachmentService.ts';
import { getFlowClass } from '../waterPoints/flowClass.ts';
import {
  insertPlan,
  lockPlanRow,
  replaceLinkedBuildings,
  selectPlan,
  selectPlanPage,
  updatePlanRow,
  type PlanRow,
} from './queries.ts';
import type {
  NearbyWaterPoint,
  NewResponsePlan,
  ResponsePlan,
  ResponsePlanChanges,
  ResponsePlanListQuery,
} from './schemas.ts';

function measureWaterPoints({ building, nearestWaterPoints }: PlanRow): NearbyWaterPoint[] {
  const { lat, lng } = building;
  if (lat === null || lng === null) return [];
  return nearestWaterPoints
    .map(point => ({
      flowClass: getFlowClass(point.flowLpm),
      distanceMetres: Math.round(getDistanceMetres({ lat, lng }, point)),
      ...point,
    }))
    .sort((first, second) => first.distanceMetres - second.distanceMetres);
}

function toResponsePlan(row: PlanRow, today: CalendarDate): ResponsePlan {
  const linkedBuildings = row.linkedBuildings.filter(({ id }) => id !== row.buildingId);
  return {
    linkedBuildingIds: linkedBuildings.map(({ id }) => id),
    reviewOverdue: row.reviewDate !== null && row.reviewDate < today,
    ...row,
    linkedBuildings,
    nearestWaterPoints: measureWaterPoints(row),
  };
}

export async function listResponsePlans(
  context: DepartmentContext,
  query: ResponsePlanListQuery,
): Promise<Page<ResponsePlan>> {
  const today = getToday(context);
  const page = await selectPlanPage(context.db, query);
  return { ...page, items: page.items.map(row => toResponsePlan(row, today)) };
}

export async function getResponsePlan(
  context: DepartmentContext,
  id: string,
): Promise<ResponsePlan> {
  const row = requireFound(await selectPlan(context.db, id), 'response plan', id);
  return toResponsePlan(row, getToday(context));
}

export async function createResponsePlan(
  context: MemberContext,
  { linkedBuildingIds = [], contacts = [], fileKeys = [], ...fields }: NewResponsePlan,
): Promise<ResponsePlan> {
  const row = { ...fields, fileKeys, contacts: JSON.stringify(contacts) };
  const { id } = await insertPlan(context.db, row);
  await replaceLinkedBuildings(context.db, id, linkedBuildingIds);
  await attachMedia(context, { recordType: 'response_plan', recordId: id, keys: fileKeys });
  return getResponsePlan(context, id);
}

export async function updateResponsePlan(
  context: MemberContext,
  id: string,
  { version, linkedBuildingIds, contacts, ...fields }: ResponsePlanChanges,
): Promise<ResponsePlan> {
  const stored = requireFound(await lockPlanRow(context.db, id), 'response plan', id);
  assertCurrentVersion(stored.version, version);
  await updatePlanRow(context.db, id, {
    ...fields,
    contacts: contacts && JSON.stringify(contacts),
    updatedAt: context.now,
  });
  if (linkedBuildingIds) await replaceLinkedBuildings(context.db, id, linkedBuildingIds);
  if (fields.fileKeys)
    await attachMedia(context, {
      recordType: 'response_plan',
      recordId: id,
      keys: fields.fileKeys,
    });
  return getResponsePlan(context, id);
}
