import type { MemberContext } from '../../context.ts';
import { ApiError, assertCurrentVersion } from '../../http/errors.ts';
import { getToday } from '../../time/today.ts';
import { resolveAlerts } from '../alerts/service.ts';
import { assertCanManageStation } from '../auth/permissions.ts';
import { resolveDeficiencies } from '../inspections/deficiencyService.ts';
import { attachMedia } from '../media/attachmentService.ts';
import { assetAlertKinds } from './alertKinds.ts';
import { FIRST_SCHEDULE_NAMES } from './messages.ts';
import { insertAsset, updateAssetRow } from './queries.ts';
import { createSchedule, updateSchedule } from './scheduleService.ts';
import type { Asset, AssetChanges, NewAsset } from './schemas.ts';
import { getAsset, lockManagedAsset } from './service.ts';
import { recordAssetEvent, setAssetStatus } from './statusService.ts';

/** The asset's own maintenance fields edit its earliest-due schedule, or create its first one. */
async function saveFirstSchedule(
  context: MemberContext,
  assetId: string,
  { maintenanceIntervalDays, lastMaintenance }: AssetChanges,
): Promise<void> {
  const intervalDays = maintenanceIntervalDays ?? undefined;
  if (intervalDays === undefined && lastMaintenance === undefined) return;
  const [schedule] = (await getAsset(context, assetId)).schedules;
  if (schedule) {
    await updateSchedule(context, schedule.id, { intervalDays, lastMaintenance });
  } else if (intervalDays) {
    const name = FIRST_SCHEDULE_NAMES[context.actor.language];
    await createSchedule(context, assetId, { name, intervalDays, lastMaintenance });
  } else if (lastMaintenance) {
    throw new ApiError(400, 'invalid_request', 'lastMaintenance requires maintenanceIntervalDays');
  }
}

async function attachPhoto(
  context: MemberContext,
  id: string,
  photoKey: string | null | undefined,
): Promise<void> {
  if (photoKey === undefined) return;
  await attachMedia(context, {
    recordType: 'asset',
    recordId: id,
    keys: photoKey ? [photoKey] : [],
  });
}

export async function createAsset(context: MemberContext, input: NewAsset): Promise<Asset> {
  const { maintenanceIntervalDays, lastMaintenance, ...fields } = input;
  assertCanManageStation(context.actor, fields.stationId);
  const { id } = await insertAsset(context.db, fields);
  await saveFirstSchedule(context, id, { maintenanceIntervalDays, lastMaintenance });
  await attachPhoto(context, id, fields.photoKey);
  return getAsset(context, id);
}

export async function updateAsset(
  context: MemberContext,
  id: string,
  { version, status, reason, resolvedDeficiencyIds = [], ...changes }: AssetChanges,
): Promise<Asset> {
  const { maintenanceIntervalDays, lastMaintenance, ...fields } = changes;
  const previous = await lockManagedAsset(context, id);
  assertCurrentVersion(previous.version, version);
  if (fields.stationId) assertCanManageStation(context.actor, fields.stationId);

  const asset = await updateAssetRow(context.db, id, fields);
  await saveFirstSchedule(context, id, { maintenanceIntervalDays, lastMaintenance });
  await attachPhoto(context, id, fields.photoKey);
  if (status) await setAssetStatus(context, asset, status, reason);
  if (asset.stationId !== previous.stationId) {
    await recordAssetEvent(context, asset, 'transferred', reason);
  }
  if (asset.archived !== previous.archived) {
    await recordAssetEvent(context, asset, asset.archived ? 'archived' : 'restored', reason);
  }
  if (asset.archived) await resolveAlerts(context, assetAlertKinds, { refId: id });
  await resolveDeficiencies(context, {
    targetType: 'asset',
    targetId: id,
    ids: resolvedDeficiencyIds,
    resolvedOn: getToday(context),
    resolution: reason,
  });
  return getAsset(context, id);
}
