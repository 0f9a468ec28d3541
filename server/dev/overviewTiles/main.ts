// Renders the overview of Canada that the app bundles, as base64 PNG images keyed by `z/x/y`.
import { writeFile } from 'node:fs/promises';
import type { SKRSContext2D } from '@napi-rs/canvas';
import { CANADA_BOUNDS } from '../../src/geo/coordinates.ts';
import {
  projectCoordinates,
  TILE_SIZE,
  toTilePixel,
  type Point,
  type Tile,
} from '../../src/geo/mercator.ts';
import {
  createTileContext,
  drawLabel,
  encodeTile,
  LAND_COLOR,
  strokePath,
  traceLines,
} from '../../src/modules/tiles/tileCanvas.ts';
import { CITIES, listLabelledCities } from './cities.ts';
import { LAYERS } from './geography.ts';

const OUTPUT_DIRECTORY = new URL('../../../src/assets/map/', import.meta.url);
const MAX_FILE_BYTES = 800_000;
const COUNTRY_ZOOMS = [2, 3, 4, 5];
/** The map enlarges this level for closer views, where a label would be a blur. */
const UNLABELLED_ZOOM = 7;
const POPULATED_ZOOMS = [6, UNLABELLED_ZOOM];
const COLORS = {
  water: '#BFDBEA',
  provinceBorder: '#BDBBB4',
  countryBorder: '#85898E',
  city: '#5F6368',
};

function getTileAt([x, y]: Point, z: number): Tile {
  return { z, x: Math.floor(x * 2 ** z), y: Math.floor(y * 2 ** z) };
}

function listCountryTiles(z: number): Tile[] {
  const { west, south, east, north } = CANADA_BOUNDS;
  const first = getTileAt(projectCoordinates({ lat: north, lng: west }), z);
  const last = getTileAt(projectCoordinates({ lat: south, lng: east }), z);
  const tiles: Tile[] = [];
  // The extra column on each side and row below fill a view centred near the border.
  for (let x = Math.max(0, first.x - 1); x <= last.x + 1; x += 1) {
    for (let y = first.y; y <= last.y + 1; y += 1) tiles.push({ z, x, y });
  }
  return tiles;
}

function drawCities(context: SKRSContext2D, tile: Tile): void {
  for (const { name, point } of listLabelledCities(tile.z)) {
    const [x, y] = toTilePixel(point, tile);
    context.beginPath();
    context.arc(x, y, 2.5, 0, 2 * Math.PI);
    context.fillStyle = COLORS.city;
    context.fill();
    drawLabel(context, name, [x, y - 10]);
  }
}

function fillRings(context: SKRSContext2D, rings: Point[][], color: string): void {
  traceLines(context, rings);
  context.fillStyle = color;
  context.fill('evenodd');
}

function renderOverviewTile(tile: Tile): Promise<Buffer> {
  const context = createTileContext();
  context.fillStyle = COLORS.water;
  context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
  fillRings(context, LAYERS.land(tile), LAND_COLOR);
  fillRings(context, LAYERS.lakes(tile), COLORS.water);
  traceLines(context, LAYERS.rivers(tile));
  strokePath(context, COLORS.water, tile.z / 5);
  traceLines(context, LAYERS.provinceBorders(tile));
  strokePath(context, COLORS.provinceBorder, 0.6);
  traceLines(context, LAYERS.countryBorders(tile));
  strokePath(context, COLORS.countryBorder, 0.8);
  if (tile.z !== UNLABELLED_ZOOM) drawCities(context, tile);
  return encodeTile(context);
}

async function writeZoomLevel(zoom: number, tiles: Tile[]): Promise<void> {
  const imagesByKey: Record<string, string> = {};
  for (const tile of tiles) {
    const key = `${tile.z}/${tile.x}/${tile.y}`;
    imagesByKey[key] ??= (await renderOverviewTile(tile)).toString('base64');
  }

  const json = `${JSON.stringify(imagesByKey, null, 2)}\n`;
  if (json.length > MAX_FILE_BYTES) {
    throw new Error(`Zoom ${zoom} takes ${json.length} bytes, over the limit of ${MAX_FILE_BYTES}`);
  }
  await writeFile(new URL(`overviewTiles${zoom}.generated.json`, OUTPUT_DIRECTORY), json);
  console.log(`Wrote ${Object.keys(imagesByKey).length} tiles (${json.length} bytes)`);
}

for (const zoom of COUNTRY_ZOOMS) await writeZoomLevel(zoom, listCountryTiles(zoom));
for (const zoom of POPULATED_ZOOMS) {
  const cityTiles = CITIES.map(({ point }) => getTileAt(point, zoom));
  await writeZoomLevel(zoom, cityTiles);
}
