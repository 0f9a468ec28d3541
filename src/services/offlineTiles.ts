import { getPlatform } from '../platform';
import type { Coordinates } from '../utils/coordinates';
import { getTileKey, getVisibleBounds, listTilesInBounds, type Tile } from '../utils/mercator';
import {
  deleteOutdatedTiles,
  downloadStreetTile,
  getStreetLayerId,
  STREET_ZOOMS,
} from './mapTiles';

const MAX_TILE_COUNT = 4000;
/** At each level, the area around a point that is kept on the device. */
const SURROUNDINGS = { width: 400, height: 400 };

/** Whole levels, from the lowest up to the last one that fits in MAX_TILE_COUNT. */
export function listTilesAround(points: Coordinates[]): Tile[] {
  const tiles: Tile[] = [];
  for (let zoom = STREET_ZOOMS.minZoom; zoom <= STREET_ZOOMS.maxNativeZoom; zoom += 1) {
    const levelTiles = new Map<string, Tile>();
    for (const { lat, lng } of points) {
      const bounds = getVisibleBounds({ lat, lng, zoom }, SURROUNDINGS);
      for (const tile of listTilesInBounds(bounds, zoom)) levelTiles.set(getTileKey(tile), tile);
    }
    if (tiles.length + levelTiles.size > MAX_TILE_COUNT) break;
    tiles.push(...levelTiles.values());
  }
  return tiles;
}

/** One tile at a time, which leaves the connection to the screen in use. */
export async function downloadTilesAround(
  streetMapId: string,
  points: Coordinates[],
  onProgress: (fraction: number) => void,
): Promise<void> {
  const layerId = getStreetLayerId(streetMapId);
  await deleteOutdatedTiles(layerId);
  const tiles = listTilesAround(points);
  for (const [index, tile] of tiles.entries()) {
    if (await getPlatform().tileStorage.hasTile(layerId, tile)) continue;
    onProgress(index / tiles.length);
    await downloadStreetTile(layerId, tile);
  }
}
