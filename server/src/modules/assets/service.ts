import type { DepartmentContext, MemberContext } from '../../context.ts';
import type { Page, PageQuery } from '../../db/pagination.ts';
import { requireFound } from '../../http/errors.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import { addDueStatus, getWarningHorizon } from '../../time/dueStatus.ts';
import { getToday } from '../../time/today.ts';
import { assertCanManageStation } from '../auth/permissions.ts';
import {
  lockAssetRow,
  selectAssetEventPage,
  selectAssetPage,
  selectAssets,
  type AssetRow,
  type DetailedAssetRow,
} from './queries.ts';
import type { Asset, AssetEvent, AssetFilter, AssetListQuery } from './schemas.ts';

function toAsset(row: DetailedAssetRow, today: CalendarDate): Asset {
  const schedules = row.scheduleRows.map(schedule => addDueStatus(schedule, today));
  const [earliest] = schedules;
  return {
    schedules,
    maintenanceIntervalDays: earliest?.intervalDays ?? null,
    lastMaintenance: earliest?.lastMaintenance ?? null,
    nextDue: earliest?.nextDue ?? null,
    dueStatus: earliest?.dueStatus ?? 'unscheduled',
    ...row,
  };
}

export async function listAssets(
  context: DepartmentContext,
  query: AssetListQuery,
): Promise<Page<Asset>> {
  const today = getToday(context);
  const page = await selectAssetPage(context.db, query, getWarningHorizon(today));
  return { ...page, items: page.items.map(row => toAsset(row, today)) };
}

/** Every asset that matches `filter`. Archived ones are left out unless it asks for them. */
export async function findAssets(
  context: DepartmentContext,
  filter: AssetFilter,
): Promise<Asset[]> {
  const today = getToday(context);
  const rows = await selectAssets(context.db, { archived: false, ...filter });
  return rows.map(row => toAsset(row, today));
}

export async function getAsset(context: DepartmentContext, id: string): Promise<Asset> {
  const [row] = await selectAssets(context.db, { ids: [id] });
  return toAsset(requireFound(row, 'asset', id), getToday(context));
}

export async function lockAsset({ db }: DepartmentContext, id: string): Promise<AssetRow> {
  return requireFound(await lockAssetRow(db, id), 'asset', id);
}

/** Throws unless the actor manages the asset's station. */
export async function lockManagedAsset(context: MemberContext, id: string): Promise<AssetRow> {
  const asset = await lockAsset(context, id);
  assertCanManageStation(context.actor, asset.stationId);
  return asset;
}

export async function listAssetEvents(
  context: DepartmentContext,
  assetId: string,
  page: PageQuery,
): Promise<Page<AssetEvent>> {
  const asset = await getAsset(context, assetId);
  return selectAssetEventPage(context.db, asset.id, page);
}
