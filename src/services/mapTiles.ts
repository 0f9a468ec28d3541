import { version } from '../../package.json';
import { MAP_ZOOM } from '../constants/map';
import { getPlatform } from '../platform';
import type { TileLayer } from '../platform/map';
import { getMembership } from '../store/sessionStore';
import { getTileKey, type Tile } from '../utils/mercator';
import { sendAuthenticatedRequest } from './apiClient';
import { ApiError } from './apiError';

declare function btoa(binary: string): string;

/** `maxZoom` exceeds MAP_ZOOM.max, which does not limit a pinch on iOS. */
export const STREET_ZOOMS = { minZoom: 9, maxNativeZoom: 17, maxZoom: 22 };

/** Past `maxZoom` its shorelines are too coarse to trust, so the map shows plain land. */
export const OVERVIEW_LAYER: TileLayer = {
  id: `overview_${version}`,
  minZoom: MAP_ZOOM.min,
  maxNativeZoom: 7,
  maxZoom: 10,
};

const OVERVIEW_IMPORTS_BY_ZOOM: Record<number, () => Promise<{ default: Record<string, string> }>> =
  {
    2: () => import('../assets/map/overviewTiles2.generated.json'),
    3: () => import('../assets/map/overviewTiles3.generated.json'),
    4: () => import('../assets/map/overviewTiles4.generated.json'),
    5: () => import('../assets/map/overviewTiles5.generated.json'),
    6: () => import('../assets/map/overviewTiles6.generated.json'),
    7: () => import('../assets/map/overviewTiles7.generated.json'),
  };

function getStreetLayerPrefix(): string {
  return `${getMembership()?.department.id}_`;
}

export function getStreetLayerId(streetMapId: string): string {
  return getStreetLayerPrefix() + streetMapId;
}

/** Deletes the tiles of the department's earlier road files. */
export function deleteOutdatedTiles(currentLayerId: string): Promise<void> {
  const prefix = getStreetLayerPrefix();
  return getPlatform().tileStorage.deleteLayers(
    id => id.startsWith(prefix) && id !== currentLayerId,
  );
}

export async function downloadStreetTile(layerId: string, tile: Tile): Promise<string> {
  const streetMapId = layerId.slice(getStreetLayerPrefix().length);
  const content = await sendAuthenticatedRequest<ArrayBuffer>({
    url: `/street-maps/${streetMapId}/tiles/${getTileKey(tile)}`,
    responseType: 'arraybuffer',
  });
  const image = btoa(
    Array.from(new Uint8Array(content), byte => String.fromCharCode(byte)).join(''),
  );
  await getPlatform().tileStorage.writeTile(layerId, tile, image);
  return image;
}

async function loadOverviewTile(tile: Tile): Promise<string | undefined> {
  const zoomLevel = await OVERVIEW_IMPORTS_BY_ZOOM[tile.z]?.();
  return zoomLevel?.default[getTileKey(tile)];
}

/** Never rejects: the map enlarges a lower level in place of an unavailable tile. */
export async function loadTile(
  layerId: string,
  tile: Tile,
  isOnline: boolean,
): Promise<string | undefined> {
  try {
    if (layerId === OVERVIEW_LAYER.id) return await loadOverviewTile(tile);
    const storedImage = await getPlatform().tileStorage.readTile(layerId, tile);
    return storedImage ?? (isOnline ? await downloadStreetTile(layerId, tile) : undefined);
  } catch (error) {
    if (!(error instanceof ApiError)) getPlatform().reportError(error);
    return undefined;
  }
}
