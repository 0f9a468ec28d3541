import type { MemberContext } from '../../context.ts';
import { resolveAlerts } from '../alerts/service.ts';
import { ASSET_FAILED_ALERT } from './alertKinds.ts';
import { insertAssetEvent, updateAssetRow, type AssetRow } from './queries.ts';
import type { Asset, AssetEvent } from './schemas.ts';

export function recordAssetEvent(
  { db, actor }: MemberContext,
  { id: assetId, stationId }: AssetRow,
  type: AssetEvent['type'],
  reason: string | undefined,
): Promise<void> {
  return insertAssetEvent(db, { assetId, stationId, type, reason, memberId: actor.id });
}

export async function setAssetStatus(
  context: MemberContext,
  asset: AssetRow,
  status: Asset['status'],
  reason: string | undefined,
): Promise<void> {
  if (asset.status === status) return;
  const isReturn = status === 'in_service';
  await updateAssetRow(context.db, asset.id, {
    status,
    returnedToServiceAt: isReturn ? context.now : undefined,
  });
  await recordAssetEvent(context, asset, status, reason);
  if (isReturn) await resolveAlerts(context, [ASSET_FAILED_ALERT], { refId: asset.id });
}
