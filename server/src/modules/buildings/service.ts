import type { DepartmentContext } from '../../context.ts';
import type { Page } from '../../db/pagination.ts';
import { assertInCanada } from '../../geo/coordinates.ts';
import { ApiError, assertCurrentVersion, requireFound } from '../../http/errors.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import { getDueStatus, getWarningHorizon } from '../../time/dueStatus.ts';
import { getToday } from '../../time/today.ts';
import { assertPastDate } from './pastDate.ts';
import {
  insertBuilding,
  lockBuildingRow,
  refreshLastInspection,
  selectBuilding,
  selectBuildingPage,
  updateBuildingRow,
  type BuildingRow,
} from './queries.ts';
import type { Building, BuildingChanges, BuildingListQuery, NewBuilding } from './schemas.ts';

function toBuilding(row: BuildingRow, today: CalendarDate): Building {
  return { dueStatus: getDueStatus(row.nextInspection, today), ...row };
}

function assertValidLocation({ lat = null, lng = null }: BuildingChanges): void {
  if (lat === null && lng === null) return;
  if (lat === null || lng === null) {
    throw new ApiError(400, 'invalid_request', 'lat and lng must both be set or both be null');
  }
  assertInCanada({ lat, lng });
}

export function formatFullAddress({
  address,
  municipality,
}: Pick<Building, 'address' | 'municipality'>): string {
  return municipality ? `${address}, ${municipality}` : address;
}

export async function listBuildings(
  context: DepartmentContext,
  { due, ...query }: BuildingListQuery,
): Promise<Page<Building>> {
  const today = getToday(context);
  const dueBy = due ? getWarningHorizon(today) : undefined;
  const page = await selectBuildingPage(context.db, { ...query, dueBy });
  return { ...page, items: page.items.map(row => toBuilding(row, today)) };
}

export async function getBuilding(context: DepartmentContext, id: string): Promise<Building> {
  const row = await selectBuilding(context.db, id);
  return toBuilding(requireFound(row, 'building', id), getToday(context));
}

export async function lockBuilding(context: DepartmentContext, id: string): Promise<Building> {
  await lockBuildingRow(context.db, id);
  return getBuilding(context, id);
}

export async function createBuilding(
  context: DepartmentContext,
  { contacts = [], ...fields }: NewBuilding,
): Promise<Building> {
  assertValidLocation(fields);
  assertPastDate(context, fields.lastInspection);
  const { id } = await insertBuilding(context.db, {
    ...fields,
    contacts: JSON.stringify(contacts),
    initialInspection: fields.lastInspection,
  });
  return getBuilding(context, id);
}

export async function updateBuilding(
  context: DepartmentContext,
  id: string,
  { version, contacts, lastInspection, ...fields }: BuildingChanges,
): Promise<Building> {
  const building = await lockBuilding(context, id);
  assertCurrentVersion(building.version, version);
  assertValidLocation({ ...building, ...fields });
  const initialInspection = lastInspection === building.lastInspection ? undefined : lastInspection;
  assertPastDate(context, initialInspection);

  await updateBuildingRow(context.db, id, {
    ...fields,
    contacts: contacts && JSON.stringify(contacts),
    initialInspection,
  });
  await refreshLastInspection(context.db, id);
  return getBuilding(context, id);
}
