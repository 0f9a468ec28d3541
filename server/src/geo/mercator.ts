import { toRadians, type Coordinates } from './coordinates.ts';

/** A tile's width on screen, in density-independent pixels. */
export const TILE_SIZE = 256;

export type Point = [x: number, y: number];

export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** Web Mercator, from 0 to 1, with the origin at the north-west corner. */
export function projectCoordinates({ lat, lng }: Coordinates): Point {
  return [lng / 360 + 0.5, 0.5 - Math.atanh(Math.sin(toRadians(lat))) / (2 * Math.PI)];
}

export function toTilePixel([x, y]: Point, tile: Tile): Point {
  const tileCount = 2 ** tile.z;
  return [(x * tileCount - tile.x) * TILE_SIZE, (y * tileCount - tile.y) * TILE_SIZE];
}
