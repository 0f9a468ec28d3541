import type { Asset } from '../services/assets';
import type { Inspection } from '../services/inspections';
import type { PpeItem } from '../services/ppe';
import type { WaterPoint } from '../services/waterPoints';

// What the queued inspections will do to a record, so that their device shows it before they sync.

function listFailures(id: string, pending: Inspection[]): Inspection[] {
  return pending.filter(({ targetId, result }) => targetId === id && result === 'fail');
}

export function hasPendingFailure(id: string, pending: Inspection[]): boolean {
  return listFailures(id, pending).length > 0;
}

export function applyPendingToAsset(asset: Asset, pending: Inspection[]): Asset {
  return hasPendingFailure(asset.id, pending) ? { ...asset, status: 'out_of_service' } : asset;
}

export function applyPendingToPpeItem(item: PpeItem, pending: Inspection[]): PpeItem {
  const [failure] = listFailures(item.id, pending);
  if (!failure || item.status !== 'in_service') return item;
  return { ...item, status: 'repair', statusSince: failure.date };
}

export function applyPendingToWaterPoint(point: WaterPoint, pending: Inspection[]): WaterPoint {
  const failures = listFailures(point.id, pending);
  if (failures.length === 0 || point.status === 'out_of_service') return point;
  const isRestricted = failures.every(({ details }) => details.failureStatus === 'restricted');
  return { ...point, status: isRestricted ? 'restricted' : 'out_of_service' };
}
