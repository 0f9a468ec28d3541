import type { Readable } from 'node:stream';
import sharp from 'sharp';
import type { DepartmentContext } from '../../context.ts';
import type { Tile } from '../../geo/mercator.ts';
import { requireFound } from '../../http/errors.ts';
import type { FileResponse } from '../../http/route.ts';
import { renderTileInChildProcess } from './mapProcessClient.ts';
import { selectRoadsJson } from './queries.ts';
import type { Extent } from './roadImport.ts';
import { getTileDirectory, listStreetMaps } from './service.ts';

/** In tiles. The stroke of a road just outside a tile reaches into it. */
const TILE_BUFFER = 0.05;

function getBufferedExtent({ z, x, y }: Tile): Extent {
  const tileCount = 2 ** z;
  return {
    minX: (x - TILE_BUFFER) / tileCount,
    minY: (y - TILE_BUFFER) / tileCount,
    maxX: (x + 1 + TILE_BUFFER) / tileCount,
    maxY: (y + 1 + TILE_BUFFER) / tileCount,
  };
}

function createBlankTile(): Promise<Buffer> {
  const create = { width: 1, height: 1, channels: 4, background: 'transparent' } as const;
  return sharp({ create }).png().toBuffer();
}

function createTileResponse(createContent: () => Promise<Buffer | Readable>): FileResponse {
  return { contentType: 'image/png', createContent };
}

export async function getStreetTile(
  context: DepartmentContext,
  streetMapId: string,
  tile: Tile,
): Promise<FileResponse> {
  const { mediaStorage } = context.services;
  const storagePath = `${getTileDirectory(context, streetMapId)}/${tile.z}/${tile.x}/${tile.y}.png`;
  const cachedTile = await mediaStorage.openFile(storagePath);
  if (cachedTile) return createTileResponse(() => Promise.resolve(cachedTile));

  const streetMap = (await listStreetMaps(context)).find(({ id }) => id === streetMapId);
  requireFound(streetMap, 'street map', streetMapId);
  const roadsJson = await selectRoadsJson(context.db, streetMapId, getBufferedExtent(tile));
  // Blank tiles are not stored, which bounds the cache by the extent of the roads.
  if (!roadsJson) return createTileResponse(createBlankTile);

  return createTileResponse(async () => {
    const image = await renderTileInChildProcess(roadsJson, tile);
    await mediaStorage.writeFile(storagePath, image);
    return image;
  });
}
