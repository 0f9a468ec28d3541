import { z } from 'zod';
import type { RoadClass } from '../../db/schema.generated.ts';
import { isInCanada, type Coordinates } from '../../geo/coordinates.ts';
import { ApiError } from '../../http/errors.ts';
import { getRoadClass, getRoadName } from './roadProperties.ts';

export interface RoadSegment {
  name: string;
  roadClass: RoadClass;
  coordinates: Coordinates[];
}

const featureSchema = z.object({
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.object({ type: z.string(), coordinates: z.unknown().optional() }).nullish(),
});
const featureCollectionSchema = z.object({ features: z.array(featureSchema) });
const linesSchema = z.array(z.array(z.tuple([z.number(), z.number()], z.unknown())));

function decodeText(content: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw new ApiError(400, 'road_file_encoding', 'The file is not UTF-8, which GeoJSON requires');
  }
}

function parseFeatures(text: string): z.infer<typeof featureSchema>[] {
  try {
    return featureCollectionSchema.parse(JSON.parse(text)).features;
  } catch {
    throw new ApiError(400, 'road_file_invalid', 'The file is not a GeoJSON FeatureCollection');
  }
}

function assertRoadInCanada({ lat, lng }: Coordinates, featureNumber: number): void {
  if (isInCanada({ lat, lng })) return;
  const detail = `Feature ${featureNumber} has position [${lng}, ${lat}]`;
  if (Math.abs(lng) > 180 || Math.abs(lat) > 180) {
    throw new ApiError(400, 'road_file_projected', `${detail}; expected WGS 84 degrees`);
  }
  if (isInCanada({ lat: lng, lng: lat })) {
    throw new ApiError(400, 'road_file_swapped', `${detail}; expected longitude first`);
  }
  throw new ApiError(400, 'road_file_outside_canada', `${detail}, outside Canada`, {
    featureNumber,
  });
}

function readSegments(
  feature: z.infer<typeof featureSchema>,
  featureNumber: number,
): RoadSegment[] {
  const { type, coordinates } = feature.geometry ?? {};
  if (type !== 'LineString' && type !== 'MultiLineString') return [];
  const lines = linesSchema.safeParse(type === 'LineString' ? [coordinates] : coordinates);
  if (!lines.success) {
    const detail = `Feature ${featureNumber} has coordinates that are not lists of number pairs`;
    throw new ApiError(400, 'road_file_geometry', detail, { featureNumber });
  }
  for (const [lng, lat] of lines.data.flat()) assertRoadInCanada({ lat, lng }, featureNumber);

  const name = getRoadName(feature.properties ?? {});
  const roadClass = getRoadClass(feature.properties ?? {});
  return lines.data
    .filter(line => line.length >= 2)
    .map(line => ({ name, roadClass, coordinates: line.map(([lng, lat]) => ({ lat, lng })) }));
}

/** Reads the lines of a GeoJSON file, and ignores its other geometries. */
export function readRoadFile(content: Uint8Array): RoadSegment[] {
  const features = parseFeatures(decodeText(content));
  const segments = features.flatMap((feature, index) => readSegments(feature, index + 1));
  if (segments.length === 0) {
    throw new ApiError(400, 'road_file_empty', 'The file has no LineString or MultiLineString');
  }
  return segments;
}
