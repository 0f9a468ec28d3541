import type { Asset } from '../../services/assets';
import type { Inspection } from '../../services/inspections';

export function hasPendingFailure(asset: Asset, pendingInspections: Inspection[]): boolean {
  return pendingInspections.some(
    ({ targetId, result }) => targetId === asset.id && result === 'fail',
  );
}

/** A vehicle that failed offline must not still read "in service" on the inspector's device. */
export function applyPendingFailure(asset: Asset, pendingInspections: Inspection[]): Asset {
  return hasPendingFailure(asset, pendingInspections)
    ? { ...asset, status: 'out_of_service' }
    : asset;
}
