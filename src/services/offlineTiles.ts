import { getPlatform } from '../platform';
import type { Coordinates } from '../utils/coordinates';
import { getTileAt, getTileKey, type Tile } from '../utils/mercator';
import {
  deleteOutdatedTiles,
  downloadStreetTile,
  getStreetLayerId,
  STREET_ZOOMS,
} from './mapTiles';

const MAX_TILE_COUNT = 4000;
const NEIGHBOR_OFFSETS = [-1, 0, 1];

function deduplicateTiles(tiles: Tile[]): Tile[] {
  return [...new Map(tiles.map(tile => [getTileKey(tile), tile])).values()];
}

function listNeighborhood({ z, x, y }: Tile): Tile[] {
  return NEIGHBOR_OFFSETS.flatMap(dx => NEIGHBOR_OFFSETS.map(dy => ({ z, x: x + dx, y: y + dy })));
}

/** Whole levels, from the lowest up to the last one that fits in MAX_TILE_COUNT. */
function listTilesAround(points: Coordinates[]): Tile[] {
  const tiles: Tile[] = [];
  for (let z = STREET_ZOOMS.minZoom; z <= STREET_ZOOMS.maxNativeZoom; z += 1) {
    const occupiedTiles = deduplicateTiles(points.map(point => getTileAt(point, z)));
    const levelTiles = deduplicateTiles(occupiedTiles.flatMap(listNeighborhood));
    if (tiles.length + levelTiles.length > MAX_TILE_COUNT) break;
    tiles.push(...levelTiles);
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
