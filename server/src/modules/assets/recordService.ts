import type { DepartmentContext, MemberContext } from '../../context.ts';
import type { Page, PageQuery } from '../../db/pagination.ts';
import { ApiError, requireFound } from '../../http/errors.ts';
import { resolveDeficiencies } from '../inspections/deficiencyService.ts';
import { attachMedia } from '../media/attachmentService.ts';
import {
  deleteRecordRow,
  insertRecord,
  selectRecord,
  selectRecordPage,
} from './maintenanceQueries.ts';
import type { MaintenanceRecord, NewMaintenanceRecord } from './maintenanceSchemas.ts';
import { assertMaintenanceDate, getSchedule, refreshSchedule } from './scheduleService.ts';
import { getAsset, lockManagedAsset } from './service.ts';

export async function listMaintenanceRecords(
  context: DepartmentContext,
  assetId: string,
  page: PageQuery,
): Promise<Page<MaintenanceRecord>> {
  const asset = await getAsset(context, assetId);
  return selectRecordPage(context.db, asset.id, page);
}

export async function createMaintenanceRecord(
  context: MemberContext,
  assetId: string,
  { resolvedDeficiencyIds = [], ...fields }: NewMaintenanceRecord,
): Promise<MaintenanceRecord> {
  const { scheduleId, documentKey, date, title } = fields;
  await lockManagedAsset(context, assetId);
  assertMaintenanceDate(context, date);
  if (scheduleId && (await getSchedule(context, scheduleId)).assetId !== assetId) {
    throw new ApiError(404, 'not_found', `Asset ${assetId} has no schedule with id ${scheduleId}`);
  }

  const record = await insertRecord(context.db, { ...fields, assetId });
  if (scheduleId) await refreshSchedule(context, scheduleId);
  if (documentKey)
    await attachMedia(context, {
      recordType: 'maintenance_record',
      recordId: record.id,
      keys: [documentKey],
    });
  await resolveDeficiencies(context, {
    targetType: 'asset',
    targetId: assetId,
    ids: resolvedDeficiencyIds,
    resolvedOn: date,
    resolution: title,
  });
  return record;
}

export async function deleteMaintenanceRecord(context: MemberContext, id: string): Promise<void> {
  const record = requireFound(await selectRecord(context.db, id), 'maintenance record', id);
  await lockManagedAsset(context, record.assetId);
  await deleteRecordRow(context.db, id);
  await attachMedia(context, { recordType: 'maintenance_record', recordId: id, keys: [] });
  if (record.scheduleId) await refreshSchedule(context, record.scheduleId);
}
