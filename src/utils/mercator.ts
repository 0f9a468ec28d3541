import type { Coordinates } from './coordinates';

const TILE_SIZE = 256;
const EQUATOR_LENGTH_METRES = 40_075_017;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface MapCamera extends Coordinates {
  zoom: number;
}

export interface MapSize {
  width: number;
  height: number;
}

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

interface Pixel {
  x: number;
  y: number;
}

function projectToPixel({ lat, lng }: Coordinates, zoom: number): Pixel {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    x: (lng / 360 + 0.5) * worldSize,
    y: (0.5 - Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI)) * worldSize,
  };
}

function unprojectPixel({ x, y }: Pixel, zoom: number): Coordinates {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    lat: Math.asin(Math.tanh((0.5 - y / worldSize) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x / worldSize - 0.5) * 360,
  };
}

export function getTileKey({ z, x, y }: Tile): string {
  return `${z}/${x}/${y}`;
}

export function getMetresPerPixel({ lat, zoom }: MapCamera): number {
  return (EQUATOR_LENGTH_METRES * Math.cos(lat * RADIANS_PER_DEGREE)) / (TILE_SIZE * 2 ** zoom);
}

export function getZoomForLongitudeSpan(longitudeSpan: number, width: number): number {
  return Math.log2((360 * width) / (TILE_SIZE * longitudeSpan));
}

export function getVisibleBounds(camera: MapCamera, { width, height }: MapSize): Bounds {
  const { x, y } = projectToPixel(camera, camera.zoom);
  const northWest = unprojectPixel({ x: x - width / 2, y: y - height / 2 }, camera.zoom);
  const southEast = unprojectPixel({ x: x + width / 2, y: y + height / 2 }, camera.zoom);
  return { west: northWest.lng, south: southEast.lat, east: southEast.lng, north: northWest.lat };
}

export function getTileAt(coordinates: Coordinates, z: number): Tile {
  const { x, y } = projectToPixel(coordinates, z);
  return { z, x: Math.floor(x / TILE_SIZE), y: Math.floor(y / TILE_SIZE) };
}

export function listTilesInBounds({ west, south, east, north }: Bounds, z: number): Tile[] {
  const first = getTileAt({ lat: north, lng: west }, z);
  const last = getTileAt({ lat: south, lng: east }, z);
  const tiles: Tile[] = [];
  for (let x = first.x; x <= last.x; x += 1) {
    for (let y = first.y; y <= last.y; y += 1) tiles.push({ z, x, y });
  }
  return tiles;
}

/** The camera at the highest whole zoom, up to `maxZoom`, that shows all of `points`. */
export function fitCamera(points: Coordinates[], size: MapSize, maxZoom: number): MapCamera {
  const min = { x: Infinity, y: Infinity };
  const max = { x: -Infinity, y: -Infinity };
  for (const point of points) {
    const { x, y } = projectToPixel(point, 0);
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
  }
  const scale = Math.min(size.width / (max.x - min.x), size.height / (max.y - min.y));
  return {
    ...unprojectPixel({ x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 }, 0),
    zoom: Math.min(maxZoom, Math.floor(Math.log2(scale))),
  };
}
