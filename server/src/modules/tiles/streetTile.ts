import type { SKRSContext2D } from '@napi-rs/canvas';
import { toTilePixel, type Point, type Tile } from '../../geo/mercator.ts';
import { findLabelPlacement } from './labelPlacement.ts';
import type { Road } from './roadImport.ts';
import { createTileContext, drawLabel, encodeTile, strokePath, traceLines } from './tileCanvas.ts';

const REFERENCE_ZOOM = 16;
const WIDTH_FACTOR_PER_ZOOM = 1.5;
const MIN_FILLED_WIDTH = 1.8;

/** In drawing order. `width` applies at REFERENCE_ZOOM. */
const ROAD_STYLES = [
  { roadClass: 'local', width: 8, fill: '#FFFFFF', casing: '#BDBBB4', minLabelZoom: 15 },
  { roadClass: 'collector', width: 10, fill: '#FFFFFF', casing: '#A8A59C', minLabelZoom: 13 },
  { roadClass: 'arterial', width: 12, fill: '#FDEFC3', casing: '#CDB069', minLabelZoom: 12 },
  { roadClass: 'highway', width: 14, fill: '#F9CF94', casing: '#C9914B', minLabelZoom: 11 },
];

function drawRoads(context: SKRSContext2D, roads: Road[], zoom: number): void {
  const layers = ROAD_STYLES.map(style => ({
    ...style,
    width: style.width * WIDTH_FACTOR_PER_ZOOM ** (zoom - REFERENCE_ZOOM),
    lines: roads.filter(road => road.roadClass === style.roadClass).map(road => road.points),
  }));
  // Every casing goes under every fill, so that intersections stay open.
  for (const { lines, width, casing } of layers) {
    traceLines(context, lines);
    strokePath(context, casing, width < MIN_FILLED_WIDTH ? width : width + 1.5);
  }
  for (const { lines, width, fill } of layers.filter(layer => layer.width >= MIN_FILLED_WIDTH)) {
    traceLines(context, lines);
    strokePath(context, fill, width);
  }
}

function drawStreetNames(context: SKRSContext2D, roads: Road[], zoom: number): void {
  const roadsByPriority = ROAD_STYLES.toReversed()
    .filter(style => zoom >= style.minLabelZoom)
    .flatMap(style => roads.filter(road => road.name && road.roadClass === style.roadClass));
  const drawnNames = new Set<string>();
  const occupiedPoints: Point[] = [];
  for (const { name, points } of roadsByPriority) {
    if (drawnNames.has(name)) continue;
    const placement = findLabelPlacement(points, context.measureText(name).width, occupiedPoints);
    if (!placement) continue;
    drawLabel(context, name, placement.center, placement.angle);
    drawnNames.add(name);
    occupiedPoints.push(...placement.samples);
  }
}

/** A PNG with a transparent background, which the map draws over the overview. */
export function renderStreetTile(roads: Road[], tile: Tile): Promise<Buffer> {
  const context = createTileContext();
  const pixelRoads = roads.map(road => ({
    ...road,
    points: road.points.map(point => toTilePixel(point, tile)),
  }));
  drawRoads(context, pixelRoads, tile.z);
  drawStreetNames(context, pixelRoads, tile.z);
  return encodeTile(context);
}
