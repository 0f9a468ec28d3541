import { ASSET_KINDS } from '../constants/assets';
import type { Asset, AssetQuery } from '../services/assets';
import { matchesSearch } from './text';

export function isMaintenanceDue({ dueStatus }: Pick<Asset, 'dueStatus'>): boolean {
  return dueStatus === 'due_soon' || dueStatus === 'overdue';
}

/** Applies the list's filters to the assets stored on the device. Vehicles come first. */
export function filterAssets(assets: Asset[], query: AssetQuery): Asset[] {
  const { search = '', stationId, kind, status, maintenanceDue, archived } = query;
  const matches = assets.filter(
    asset =>
      matchesSearch(`${asset.name} ${asset.serial} ${asset.model}`, search) &&
      (!stationId || asset.stationId === stationId) &&
      (!kind || asset.kind === kind) &&
      (!status || asset.status === status) &&
      (maintenanceDue !== 'true' || isMaintenanceDue(asset)) &&
      asset.archived === (archived === 'true'),
  );
  return ASSET_KINDS.flatMap(groupKind => matches.filter(asset => asset.kind === groupKind));
}
