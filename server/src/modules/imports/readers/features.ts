import { kml } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { z } from 'zod';
import { assertColumnCount, assertRowCount } from '../limits.ts';
import { parseCoordinate } from '../values/points.ts';
import { toCell, type Sheet } from './sheet.ts';

const GEOMETRY_COLUMN_NAME = 'geometry';

const featureSchema = z.object({
  type: z.literal('Feature'),
  id: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.unknown().optional(),
});
const featuresSchema = z.union([
  z.object({ features: z.array(featureSchema) }).transform(({ features }) => features),
  featureSchema.transform(feature => [feature]),
  z.array(featureSchema),
]);
const descriptionSchema = z
  .union([z.string(), z.object({ value: z.string() }).transform(({ value }) => value)])
  .catch('');

type Feature = z.infer<typeof featureSchema>;

/** The vertices of a geometry of any type and depth. */
function listVertices(node: unknown): { x: number; y: number }[] {
  if (!(node instanceof Object)) return [];
  if ('coordinates' in node) return listVertices(node.coordinates);
  if ('geometries' in node) return listVertices(node.geometries);
  if (!Array.isArray(node)) return [];
  if (node[0] instanceof Object) return node.flatMap(listVertices);
  const [x, y] = node.map(toCell).map(parseCoordinate);
  return x === undefined || y === undefined ? [] : [{ x, y }];
}

function getMidpoint(values: number[]): number {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return (min + max) / 2;
}

/** A footprint or a shoreline stands for the centre of its bounding box. */
function formatCentre(geometry: unknown): string {
  const vertices = listVertices(geometry);
  if (vertices.length === 0) return '';
  return `${getMidpoint(vertices.map(({ y }) => y))}, ${getMidpoint(vertices.map(({ x }) => x))}`;
}

function buildSheet(features: Feature[]): Sheet {
  assertRowCount(features.length);
  const records = features.map(({ id, properties, geometry }) => {
    const record = { ...properties, [GEOMETRY_COLUMN_NAME]: formatCentre(geometry) };
    return new Map<string, unknown>(Object.entries(id === undefined ? record : { id, ...record }));
  });
  const names = [...new Set(records.flatMap(record => [...record.keys()]))];
  assertColumnCount(names.length);
  const rows = records.map((record, index) => ({
    number: index + 1,
    cells: names.map(name => toCell(record.get(name))),
  }));
  return { name: '', rows: [{ number: 0, cells: names }, ...rows] };
}

export function readGeoJson(text: string): Sheet {
  return buildSheet(featuresSchema.parse(JSON.parse(text)));
}

function stripHtml(html: string): string {
  return html.replace(/<\/?[a-z][^<>]*>|&nbsp;/gi, ' ').replace(/\s+/g, ' ');
}

export function readKml(text: string): Sheet {
  const document = new DOMParser({ onError: onErrorStopParsing }).parseFromString(text, 'text/xml');
  const features = kml(document).features.map(({ properties, geometry }): Feature => {
    const description = stripHtml(descriptionSchema.parse(properties?.description));
    return { type: 'Feature', geometry, properties: { ...properties, description } };
  });
  return buildSheet(features);
}
