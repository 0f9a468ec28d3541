import { useEffect, useState } from 'react';
import {
  getVisibleBounds,
  listTilesInBounds,
  type MapCamera,
  type MapSize,
  type Tile,
} from '../../utils/mercator';
import { getPlatform } from '..';
import type { MapHandlers, MapViewProps, TileLayer } from '../map';
import { tileStorage } from './tileStorage';

/** MapKit picks its own level near the camera's zoom, and falls back on lower ones. */
const ZOOM_OFFSETS = [-2, -1, 0, 1];

function listVisibleTiles(layer: TileLayer, camera: MapCamera, size: MapSize): Tile[] {
  const zoom = Math.round(camera.zoom);
  if (zoom > layer.maxZoom + 1) return [];
  return ZOOM_OFFSETS.map(offset => Math.min(zoom, layer.maxNativeZoom) + offset)
    .filter(z => z >= layer.minZoom && z <= layer.maxNativeZoom)
    .flatMap(z => listTilesInBounds(getVisibleBounds(camera, size), z));
}

/** Resolves to true if the tile was missing and is now stored. */
async function storeTile(
  layerId: string,
  tile: Tile,
  loadTile: MapHandlers['loadTile'],
): Promise<boolean> {
  if (await tileStorage.hasTile(layerId, tile)) return false;
  const image = await loadTile(layerId, tile);
  if (image !== undefined) await tileStorage.writeTile(layerId, tile, image);
  return image !== undefined;
}

/** Stores the tiles that `camera` shows. The result increases whenever tiles were added. */
export function useStoredTiles(
  { scene: { layers }, size, loadTile }: MapViewProps,
  camera: MapCamera,
): number {
  const [revision, setRevision] = useState(0);
  useEffect(() => {
    const writes = layers.flatMap(layer =>
      listVisibleTiles(layer, camera, size).map(tile => storeTile(layer.id, tile, loadTile)),
    );
    Promise.all(writes)
      .then(results => {
        if (results.includes(true)) setRevision(current => current + 1);
      })
      .catch(getPlatform().reportError);
  }, [layers, camera, size, loadTile]);
  return revision;
}
